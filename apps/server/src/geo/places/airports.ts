import { isInside, type Point } from "@ride-cargo/core";
import { encloses } from "./shapes";
import type { Store } from "./store";

/** A car park or freight shed this close to a public road is meant for itself. */
const LANDSIDE_KM = 0.15;

/** The airport, at its terminal, on whose field a point lies. */
export function airportAround(point: Point, { airports, roads, entry }: Store) {
  const airport = airports.find(
    ({ bounds, outline }) => isInside(point, bounds) && encloses(outline, point),
  );
  return airport && !roads.nearestStop(point, LANDSIDE_KM) ? entry(airport.entryId) : undefined;
}
