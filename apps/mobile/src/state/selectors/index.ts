export * from "./availability";
export * from "./guidance";
export * from "./openOrders";
export * from "./position";
export * from "./session";
export * from "./trips";
