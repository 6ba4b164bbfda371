import { decodePath } from "@ride-cargo/core";

export const CAR = { vehicle: { type: "car", capacityKg: 100 } };
export const VAN = { vehicle: { type: "van", capacityKg: 900 } };
export const truck = (capacityKg) => ({ vehicle: { type: "truck", capacityKg } });

/** A driver's position. With null for `degrees`, one who isn't moving. */
export const heading = (degrees, point) => ({ ...point, heading: degrees });

export const startOf = (route) => decodePath(route.polyline)[0];
export const endOf = (route) => decodePath(route.polyline).at(-1);
