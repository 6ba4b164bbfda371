import type { Point } from "../schemas/place";
import { bearing, metresBetween, wholeDegrees } from "./path";

/** A position, and the epoch milliseconds at which it was measured. */
export interface TimedPoint extends Point {
  at: number;
}

export interface Fix extends TimedPoint {
  accuracyM: number | null;
  speedMps: number | null;
  heading: number | null;
}

/** The vehicle's own speed and heading: as measured, or else worked out from its positions. */
export interface Motion {
  speedMps: number;
  heading: number | null;
  since: TimedPoint;
}

/** A vaguer fix can't tell one street from the next. */
const PRECISE_M = 50;
/** Below walking pace a receiver's heading is noise. */
const MOVING_MPS = 1.5;
/** Drift seldom carries a position this far in this time, and a moving vehicle does. */
const BASELINE = { metres: 25, seconds: 8 };
/** In m/s². What would take more is a bad fix. */
export const TOP_ACCELERATION = 4;

export const isPrecise = ({ accuracyM }: Fix) => (accuracyM ?? 0) <= PRECISE_M;

export const isMoving = (speedMps: number) => speedMps >= MOVING_MPS;

export const timedPoint = ({ lat, lng, at }: Fix): TimedPoint => ({ lat, lng, at });

/** The way that the vehicle faces: the fix's heading if it can be trusted, or else the last. */
export function headingOf(last: number | null, { heading, speedMps }: Fix): number | null {
  const trusted = heading !== null && heading >= 0 && (speedMps === null || isMoving(speedMps));
  return trusted ? wholeDegrees(heading) : last;
}

function motionFromPositions(last: Motion, fix: Fix): Motion {
  const metres = metresBetween(last.since, fix);
  const seconds = (fix.at - last.since.at) / 1000;
  const since = timedPoint(fix);
  if (metres >= BASELINE.metres) {
    const speedMps = Math.min(metres / seconds, last.speedMps + TOP_ACCELERATION * seconds);
    return { speedMps, heading: bearing(last.since, fix), since };
  }
  return seconds >= BASELINE.seconds ? { ...last, speedMps: 0, since } : last;
}

export function motionAt(last: Motion | null, fix: Fix): Motion {
  const { speedMps, heading, since } = last
    ? motionFromPositions(last, fix)
    : { speedMps: 0, heading: null, since: timedPoint(fix) };
  const speed = fix.speedMps ?? speedMps;
  const assumedHeading = isMoving(speed) ? heading : (last?.heading ?? null);
  return { speedMps: speed, heading: headingOf(assumedHeading, fix), since };
}
