import type { RoutedVehicle } from "../types";

const LIGHTEST_TRUCK_TONNES = 7.5;

export const CAR_COSTING = { costing: "auto" };

/** A vehicle as Valhalla sees it, in metres and tonnes. A truck weighs about twice what it carries. */
export function costingOf({ type, capacityKg }: RoutedVehicle) {
  switch (type) {
    case "car":
      return CAR_COSTING;
    case "van":
      return { costing: "auto", costing_options: { auto: { height: 3, weight: 3.5 } } };
    case "truck": {
      const weight = Math.max(LIGHTEST_TRUCK_TONNES, (2 * capacityKg) / 1000);
      return { costing: "truck", costing_options: { truck: { height: 4, weight } } };
    }
  }
}

export type Costing = ReturnType<typeof costingOf>;
