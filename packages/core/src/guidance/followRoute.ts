/** The driver's guidance and the customer's ETA both come from `followRoute`. */
import type { Point } from "../schemas/place";
import { type Fix, isMoving, isPrecise, type Motion, motionAt } from "./fix";
import { countUpTo, positionAlong } from "./line";
import { AT_START, locate, type Location } from "./locate";
import { metresBetween } from "./path";
import { type MeasuredRoute, secondsLeftAt } from "./prepareRoute";
import { closeStepAfter, NOTHING_SPOKEN, speak, type Spoken } from "./speech";

const ARRIVED_WITHIN_M = 15;
/** A driver who has stopped may have found no nearer place to park. */
const PULLED_UP_WITHIN_M = 40;

/** A fix this much older than the last is not a late one: the clock was set back. */
const CLOCK_CHANGE_MS = 60_000;

/** Plain JSON, so that it can be saved and carried on from. */
export interface RouteProgress extends Location {
  /** The time of the last fix that was used. */
  at: number;
  /** What the map shows: on the road while on the route, the vehicle's own otherwise. */
  point: Point;
  heading: number;
  /** The index in the path of the last point that was passed. */
  segment: number;
  /** The next manoeuvre. */
  stepIndex: number;
  toStepM: number;
  /** A second manoeuvre close behind it. */
  thenIndex: number | null;
  leftM: number;
  leftSec: number;
  arrived: boolean;
  /** To be said now. No later progress repeats it. */
  speech: string | null;
  spoken: Spoken;
  motion: Motion;
}

const restamped = (last: RouteProgress, at: number): RouteProgress => ({
  ...last,
  at,
  strayedAt: last.offRoute ? at : null,
  matched: last.matched && { ...last.matched, at },
  motion: { ...last.motion, since: { ...last.motion.since, at } },
  spoken: { ...last.spoken, endsAt: at },
});

/** While `offRoute`, the steps and the figures stay as they were where the route was left. */
export function followRoute(
  route: MeasuredRoute,
  last: RouteProgress | null,
  fix: Fix,
): RouteProgress {
  if (last && last.at - fix.at > CLOCK_CHANGE_MS)
    return followRoute(route, restamped(last, fix.at - CLOCK_CHANGE_MS), fix);
  if (last && (fix.at <= last.at || !isPrecise(fix)))
    return last.speech === null ? last : { ...last, speech: null };

  const motion = motionAt(last?.motion ?? null, fix);
  const { speedMps } = motion;
  const location = isPrecise(fix) ? locate(route, last ?? AT_START, fix, motion) : AT_START;
  const { alongM, offRoute, strayedAt, matched } = location;
  const onRoad = matched !== null && !offRoute;
  const road = positionAlong(route, alongM);
  const toRoadM = matched ? 0 : metresBetween(fix, road.point);
  const stepIndex = countUpTo(route.stepPassedM, alongM);
  const leftM = toRoadM + route.lengthM - alongM;
  const atStop = leftM <= (isMoving(speedMps) ? ARRIVED_WITHIN_M : PULLED_UP_WITHIN_M);
  const arrived = onRoad && (atStop || last?.arrived === true);
  // Slowing for the first turn must not take the second off the card.
  const shownThen = last?.stepIndex === stepIndex ? last.thenIndex : null;

  // A driver who rejoins the route needs its next turn again.
  const spoken = last && !last.offRoute ? last.spoken : NOTHING_SPOKEN;
  const situation = { at: fix.at, alongM: alongM - toRoadM, stepIndex, speedMps, arrived };
  const certain = strayedAt === null && isPrecise(fix);
  const voice = certain ? speak(route, spoken, situation) : { speech: null, spoken };

  return {
    at: fix.at,
    point: onRoad ? road.point : { lat: fix.lat, lng: fix.lng },
    heading: onRoad ? road.heading : (motion.heading ?? road.heading),
    alongM,
    segment: road.segment,
    stepIndex,
    toStepM: Math.max(0, toRoadM + (route.stepAtM[stepIndex] ?? 0) - alongM),
    thenIndex: shownThen ?? closeStepAfter(route, stepIndex, speedMps),
    leftM,
    leftSec: secondsLeftAt(route, alongM),
    offRoute,
    arrived,
    strayedAt,
    matched,
    motion,
    ...voice,
  };
}

/** Never 0: a driver who is not there yet is a minute away. */
export const minutesLeft = ({ leftSec }: Pick<RouteProgress, "leftSec">) =>
  Math.max(1, Math.round(leftSec / 60));
