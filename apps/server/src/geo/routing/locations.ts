// What choosing the road for a stop and for a driver have in common.
import type { Point } from "@ride-cargo/core";
import type { RoutedVehicle } from "../types";
import type { DayOfYear } from "./closures";
import { REACH } from "./config";
import type { Road } from "./findRoads";
import type { Queue } from "./queue";
import type { Location } from "./valhalla";
import { costingOf } from "./vehicles";

/** Who travels and when, and the queue that the router is asked through. */
export interface Search {
  vehicle: RoutedVehicle;
  day: DayOfYear;
  queue: Queue;
}

export const searchKey = ({ vehicle, day }: Search) =>
  `${day} ${JSON.stringify(costingOf(vehicle))}`;

/** Roads that the vehicle isn't too high or too heavy for. */
export const FITS = { exclude_restricted: true } as const;
/** `graphTags` marks every road where no vehicle may stop as a tunnel. */
export const CAN_STOP = { ...FITS, exclude_tunnel: true, exclude_ferry: true } as const;

/**
 * Whether a road can be both reached and left. Valhalla counts just one of the two for a two-way
 * street that ends at a bollard, so one is enough there, until a trip fails.
 */
export function isJoined({ reachIn, reachOut, twoWay }: Road, reach: number) {
  const oneIsEnough = twoWay && reach === REACH.usual;
  return (oneIsEnough ? Math.max : Math.min)(reachIn, reachOut) >= reach;
}

/** A point on a road that is already chosen. Checking its reach again would double some searches. */
export const exactly = (point: Point, filter: Location["search_filter"]): Location => ({
  ...point,
  minimum_reachability: 0,
  node_snap_tolerance: 1,
  search_filter: filter,
});
