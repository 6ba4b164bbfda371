import type { RoutedVehicle } from "../types";

export const CAR: RoutedVehicle = { type: "car", capacityKg: 0 };

const LIGHTEST_TRUCK_TONNES = 7.5;
const HEAVIEST_AXLE_TONNES = 10;

/** A vehicle as Valhalla sees it, in metres and tonnes. */
export function costingOf({ type, capacityKg }: RoutedVehicle) {
  switch (type) {
    case "car":
      // Valhalla's own car is 1.6 m high, lower than a people carrier.
      return { costing: "auto", costing_options: { auto: { height: 1.9, weight: 1.5 } } };
    case "van":
      return { costing: "auto", costing_options: { auto: { height: 3, weight: 3.5 } } };
    case "truck": {
      const weight = Math.max(LIGHTEST_TRUCK_TONNES, (2 * capacityKg) / 1000);
      // Left alone, length and axle load would be a 22 m articulated lorry's.
      const body = { length: 10, axle_load: Math.min(HEAVIEST_AXLE_TONNES, weight / 2) };
      return { costing: "truck", costing_options: { truck: { height: 4, weight, ...body } } };
    }
  }
}
