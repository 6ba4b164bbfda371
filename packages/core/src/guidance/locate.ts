/** How far along its route a vehicle is, or that it has left it. docs/guidance.md has the reasons. */
import type { Point } from "../schemas/place";
import {
  type Fix,
  headingOf,
  isMoving,
  type Motion,
  type TimedPoint,
  timedPoint,
  TOP_ACCELERATION,
} from "./fix";
import { positionAlong, type Projection } from "./line";
import { bestMatch, headingError, type Search } from "./matching";
import { metresBetween } from "./path";
import type { MeasuredRoute } from "./prepareRoute";

const OFF_ROUTE_M = 50;
/** Nearer than this a fix is on the route whichever way it heads, and near enough to rejoin it. */
const ON_ROAD_M = 30;
const SAME_WAY_DEGREES = 35;
const CONFIRM_MS = 2000;
/** How far drift moves a fix. */
const DRIFT_M = 30;
/** Searching further back would mistake the way out of a hairpin for the way in. */
const BEHIND_M = 10;
const TOP_SPEED_MPS = 60;

export interface Location {
  alongM: number;
  /** Confirmed, so a new route is due. */
  offRoute: boolean;
  /** The time since which no fix has been on the route. */
  strayedAt: number | null;
  /** The last fix that was on the route; null until the vehicle has reached it. */
  matched: TimedPoint | null;
}

export const AT_START: Location = { alongM: 0, offRoute: false, strayedAt: null, matched: null };

/** A yard or a car park may be far from the road on which the route starts. */
function isNearOrigin(route: MeasuredRoute, fix: Fix) {
  const start = positionAlong(route, 0).point;
  return metresBetween(fix, start) <= metresBetween(route.origin, start) + OFF_ROUTE_M;
}

/** The stretch that the vehicle can have reached since it was last on the route. */
function searchAhead(route: MeasuredRoute, { alongM, matched }: Location, fix: Fix): Search {
  const heading = headingOf(null, fix);
  const movedM = metresBetween(matched ?? route.origin, fix);
  if (!matched) {
    const toM = DRIFT_M + 2 * movedM;
    return { fromM: 0, toM, expectedM: 0, spreadM: toM, heading };
  }
  const seconds = (fix.at - matched.at) / 1000;
  const fastestMps = (fix.speedMps ?? Infinity) + TOP_ACCELERATION * seconds;
  return {
    fromM: alongM - BEHIND_M,
    toM: alongM + DRIFT_M + Math.min(fastestMps, TOP_SPEED_MPS) * seconds,
    expectedM: alongM + movedM,
    // Bends and gaps make the straight line a poorer guide to the distance driven.
    spreadM: 10 + movedM / 4 + 3 * seconds,
    heading,
  };
}

const isSameWay = (road: { heading: number }, heading: number | null) =>
  headingError(road, heading) <= SAME_WAY_DEGREES;

function isOnRoute(match: Projection, fix: Fix) {
  const sameWay = isSameWay(match, headingOf(null, fix));
  return match.awayM <= Math.max(sameWay ? OFF_ROUTE_M : ON_ROAD_M, 2 * (fix.accuracyM ?? 0));
}

const isStillAt = (road: { point: Point; heading: number }, fix: Fix) =>
  metresBetween(fix, road.point) <= DRIFT_M && isSameWay(road, headingOf(null, fix));

const onRouteAt = (alongM: number, fix: Fix): Location => ({
  alongM,
  offRoute: false,
  strayedAt: null,
  matched: timedPoint(fix),
});

/** Anywhere on the route, but only going its way: crossing it is not rejoining it. */
function rejoin(route: MeasuredRoute, last: Location, fix: Fix, { heading }: Motion) {
  const search = { fromM: 0, toM: Infinity, expectedM: last.alongM, heading };
  const match = bestMatch(route, fix, { ...search, spreadM: route.lengthM + DRIFT_M });
  if (!match || match.awayM > ON_ROAD_M) return null;
  const atStop = route.lengthM - match.alongM + match.awayM <= ON_ROAD_M;
  return atStop || isSameWay(match, heading) ? onRouteAt(match.alongM, fix) : null;
}

function stray(last: Location, fix: Fix, convincing: boolean): Location {
  const strayedAt = last.strayedAt ?? fix.at;
  return { ...last, strayedAt, offRoute: convincing && fix.at - strayedAt >= CONFIRM_MS };
}

export function locate(route: MeasuredRoute, last: Location, fix: Fix, motion: Motion): Location {
  if (last.offRoute) return rejoin(route, last, fix, motion) ?? last;

  if (!last.matched && !isNearOrigin(route, fix))
    return rejoin(route, last, fix, motion) ?? stray(last, fix, true);

  const moving = isMoving(motion.speedMps);
  const match = bestMatch(route, fix, searchAhead(route, last, fix));
  if (match && isOnRoute(match, fix)) {
    const parked = !moving && isStillAt(positionAlong(route, last.alongM), fix);
    return onRouteAt(parked ? last.alongM : Math.max(last.alongM, match.alongM), fix);
  }
  // Drift can take a parked vehicle past the limit, but not out of the search.
  return last.matched ? stray(last, fix, moving || !match) : AT_START;
}
