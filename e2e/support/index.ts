export { denyLocation } from "./location";
export * from "./network";
export type { Phone } from "./phone";
export { restingPoint } from "./motion";
export { test } from "./scenes";
export * from "./test";

export const NEW_ACCOUNT = {
  "E-mail": "new.customer@example.com",
  Password: "test password 1",
  Name: "New Customer",
  Phone: "+46701740605",
};
