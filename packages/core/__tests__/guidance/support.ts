// Routes and drives, laid out in metres east and north of the origin.
import { bearing, encodePath, followRoute, metresBetween, prepareRoute } from "../../src";
import { pointAt } from "../support";

export const at = (east, north) => pointAt(north / 1000, east / 1000);

export const turn = (modifier, street, more = {}) => ({
  type: "turn",
  modifier,
  street,
  text: `Turn ${modifier} onto ${street}`,
  ...more,
});

/** Each corner is `[east, north]`, with a third entry if it is a step. Roads take 10 m/s, or `mps`. */
export function routeOf(corners, origin = at(...corners[0])) {
  const path = corners.map((corner) => at(...corner));
  const ends = {
    0: { type: "depart", text: "Drive north on First Street" },
    [corners.length - 1]: { type: "arrive", text: "You have arrived" },
  };
  const steps = [];
  corners.forEach(([, , step], i) => {
    const blank = { modifier: null, exit: null, street: null, distanceM: 0, mps: 10 };
    if (step || ends[i]) steps.push({ ...blank, ...path[i], ...ends[i], ...step });
    steps.at(-1).distanceM += metresBetween(path[i], path[i + 1] ?? path[i]);
  });
  const timed = steps.map(({ mps, ...step }) => ({ ...step, durationSec: step.distanceM / mps }));
  return prepareRoute({ polyline: encodePath(path), steps: timed }, origin);
}

export const fixAt = (east, north, second, more = {}) => ({
  ...at(east, north),
  at: second * 1000,
  accuracyM: 5,
  speedMps: 10,
  heading: 0,
  ...more,
});

/** An exact fix every second, from corner to corner. */
export function drive(corners, speedMps = 10) {
  const spots = corners.slice(1).flatMap(([east, north], i) => {
    const [fromEast, fromNorth] = corners[i];
    const heading = bearing(at(fromEast, fromNorth), at(east, north));
    const seconds = Math.ceil(Math.hypot(east - fromEast, north - fromNorth) / speedMps);
    return Array.from({ length: seconds + 1 }, (_, second) => ({
      east: fromEast + ((east - fromEast) * second) / seconds,
      north: fromNorth + ((north - fromNorth) * second) / seconds,
      heading,
    })).slice(i === 0 ? 0 : 1);
  });
  return spots.map(({ east, north, heading }, i) => fixAt(east, north, i, { heading, speedMps }));
}

/** Five minutes of standing still, while the fix circles the spot and its heading spins. */
export const drift = (east, north, radiusM, fromSecond = 0) =>
  Array.from({ length: 300 }, (_, i) => {
    const awayM = Math.min(i, radiusM);
    const spot = [east + awayM * Math.sin(i / 20), north + awayM * Math.cos(i / 20)];
    return fixAt(...spot, fromSecond + i, { speedMps: 0.3, heading: (i * 77) % 360 });
  });

const without = (more) => (fix) => ({ ...fix, accuracyM: null, speedMps: null, ...more });

export const SOURCES = [
  ["a phone", (fixes) => fixes],
  ["a browser", (fixes) => fixes.map(without({ heading: null }))],
  ["the server", (fixes) => fixes.filter((fix) => fix.at % 10_000 === 0).map(without({}))],
];

/** The progress after each fix. */
export const follow = (route, fixes, last = null) =>
  fixes.map((fix) => (last = followRoute(route, last, fix)));

export const said = (progress) => progress.flatMap(({ speech }) => speech ?? []);

/** The values that a field takes, in order and without repeats. */
export const valuesOf = (progress, field) =>
  progress.map((each) => each[field]).filter((value, i, all) => i === 0 || value !== all[i - 1]);

export const about = (value) => expect.closeTo(value, -1);

export const TOWN = [
  [0, 0],
  [0, 1500, turn("right", "Mill Road")],
  [600, 1500, turn("left", "Short Lane")],
  [600, 1530, turn("right", "Weir Street")],
  [1100, 1530],
];
