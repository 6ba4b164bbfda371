/** Choosing among the places where a route passes near a position. */
import type { Point } from "../schemas/place";
import { type Line, type Projection, projectOnLine } from "./line";
import { angleBetween } from "./path";

/** No drift explains a precise fix this far from the road. */
const SEARCH_RADIUS_M = 100;
/** Each of these costs a candidate one point, as does being `spreadM` from where it is expected. */
const COST_UNIT = { awayM: 15, degrees: 30 };

export interface Search {
  fromM: number;
  toM: number;
  expectedM: number;
  spreadM: number;
  heading: number | null;
}

/** How far the vehicle's heading is from the road's; 0 if it is unknown. */
export const headingError = (road: { heading: number }, heading: number | null) =>
  heading === null ? 0 : angleBetween(road.heading, heading);

/** The nearest point is not enough: at a crossing or a hairpin it is often on the wrong pass. */
export function bestMatch(line: Line, point: Point, search: Search): Projection | null {
  const { fromM, toM, expectedM, spreadM, heading } = search;
  let [best, lowest]: [Projection | null, number] = [null, Infinity];
  for (const candidate of projectOnLine(line, point, { fromM, toM, radiusM: SEARCH_RADIUS_M })) {
    const cost =
      (candidate.awayM / COST_UNIT.awayM) ** 2 +
      headingError(candidate, heading) / COST_UNIT.degrees +
      Math.abs(candidate.alongM - expectedM) / spreadM;
    if (cost < lowest) [best, lowest] = [candidate, cost];
  }
  return best;
}
