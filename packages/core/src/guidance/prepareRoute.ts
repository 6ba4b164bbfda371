import type { Point } from "../schemas/place";
import type { GuidedRoute, RouteStep } from "../schemas/route";
import { countUpTo, type Line, measureLine } from "./line";
import { bestMatch } from "./matching";
import { decodePath, metresBetween } from "./path";

/** A manoeuvre stays on the card this far past its point, as the fix may be ahead of the vehicle. */
const PASSED_AFTER_M = 10;

/** All that following a route needs. The three arrays have an entry for each step. */
export interface MeasuredRoute extends Line {
  /** Where the driver was on asking for the route, which may be far from a road. */
  origin: Point;
  steps: RouteStep[];
  stepAtM: number[];
  stepPassedM: number[];
  stepLeftSec: number[];
}

export interface PreparedRoute extends MeasuredRoute {
  path: Point[];
}

/** By its point and its distance together, as a route may pass one junction twice. */
function locateSteps(line: Line, steps: RouteStep[]): number[] {
  let atM = 0;
  return steps.map((step, index) => {
    const before = steps[index - 1];
    if (!before) return 0;
    if (index === steps.length - 1) return line.lengthM;
    const expectedM = Math.min(atM + before.distanceM, line.lengthM);
    const spreadM = 100 + before.distanceM;
    const search = { fromM: atM, toM: expectedM + spreadM, expectedM, spreadM, heading: null };
    return (atM = bestMatch(line, step, search)?.alongM ?? expectedM);
  });
}

/** Does once the work that grows with a route's length. */
export function prepareRoute({ polyline, steps }: GuidedRoute, origin: Point): PreparedRoute {
  // A repeated point would make a segment with no heading.
  const path = decodePath(polyline).filter((point, index, all) => {
    const before = all[index - 1];
    return !before || metresBetween(before, point) > 0;
  });
  const line = measureLine(path);
  const stepAtM = locateSteps(line, steps);
  const stepPassedM = stepAtM.map((atM, index) => {
    const nextM = stepAtM[index + 1];
    if (nextM === undefined) return Infinity;
    return index === 0 ? 0 : atM + Math.min(PASSED_AFTER_M, (nextM - atM) / 5);
  });
  let leftSec = 0;
  const stepLeftSec = [...steps]
    .reverse()
    .map(({ durationSec }) => (leftSec += durationSec))
    .reverse();
  const { lat, lng } = origin;
  return { ...line, path, origin: { lat, lng }, steps, stepAtM, stepPassedM, stepLeftSec };
}

/** The rest of the step being driven, and all of the later ones. */
export function secondsLeftAt({ stepAtM, stepLeftSec }: MeasuredRoute, alongM: number): number {
  const next = countUpTo(stepAtM, alongM);
  const [startM = 0, endM] = [stepAtM[next - 1], stepAtM[next]];
  const [startSec = 0, endSec = 0] = [stepLeftSec[next - 1], stepLeftSec[next]];
  if (endM === undefined) return 0;
  return endSec + ((startSec - endSec) * (endM - alongM)) / (endM - startM);
}
