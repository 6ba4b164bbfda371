import { metresBetween } from "@ride-cargo/core";
import type { DriverPosition, Stop } from "../types";
import { ONE_SEARCH_METRES, REACH } from "./config";
import { findTrip, findTripTimes, type TripTime } from "./engine";
import { locateDriver } from "./locateDriver";
import type { LocateStop } from "./locateStop";
import type { Search } from "./locations";
import type { Location } from "./valhalla";
import { CAR } from "./vehicles";

export type TripRequest = [
  from: DriverPosition | Stop,
  to: Stop,
  search: Search & { withSteps?: boolean },
];

const AT_STOP_METRES = 20;

/** Roads seldom wind more than this, and with no bound one cut-off stop searches the region. */
const roadMetresFor = (straightMetres: number) => 2 * straightMetres + 2000;

export function createTrips(graphDir: string, locateStop: LocateStop) {
  const locate = (end: DriverPosition | Stop, search: Search, reach: number) =>
    "heading" in end ? locateDriver(graphDir, end, search, reach) : locateStop(end, search, reach);

  async function withReach(reach: number, ...[from, to, search]: TripRequest) {
    const [start, end] = await Promise.all([
      locate(from, search, reach),
      locateStop(to, search, reach),
    ]);
    if (!start || !end) return null;
    // A driver who is already there isn't sent round the block for facing away.
    const heading = metresBetween(start, end) < AT_STOP_METRES ? undefined : start.heading;
    return search.queue(() => findTrip(graphDir, { ...start, heading }, end, search));
  }

  async function between(...[from, to, search]: TripRequest) {
    const trip = await withReach(REACH.usual, from, to, search);
    if (trip) return trip;
    // Where a car gets through, the stops are right and the vehicle is too big.
    const asCar = { ...search, vehicle: CAR, withSteps: false };
    if (search.vehicle.type !== "car" && (await withReach(REACH.usual, from, to, asCar)))
      return null;
    // A point may lie in a big gated estate or port. Looking past one is too slow to do every time.
    return withReach(REACH.thorough, from, to, search);
  }

  async function timesInOneSearch(start: Location, ends: (Location | null)[], search: Search) {
    const metresTo = (end: Location) => metresBetween(start, end);
    const near = ends.flatMap((end) => (end && metresTo(end) < ONE_SEARCH_METRES ? end : []));
    if (near.length === 0) return new Map<Location, TripTime>();
    const withinMetres = roadMetresFor(Math.max(...near.map(metresTo)));
    const times = await search.queue(() =>
      findTripTimes(graphDir, start, near, { ...search, withinMetres }),
    );
    return new Map(near.map((end, i) => [end, times[i]]));
  }

  /** A stop that the one search doesn't reach gets its own, so null always means no route. */
  async function timesFrom(from: DriverPosition, stops: Stop[], search: Search) {
    const [start, ...ends] = await Promise.all(
      [from, ...stops].map((end) => locate(end, search, REACH.usual)),
    );
    if (!start) return stops.map(() => null);
    const found = await timesInOneSearch(start, ends, search);
    const times: (TripTime | null)[] = [];
    // One at a time, so that an ETA waits behind no more than one of them.
    for (const [i, stop] of stops.entries()) {
      const end = ends[i];
      times.push(end ? (found.get(end) ?? (await between(from, stop, search))) : null);
    }
    return times;
  }

  return { between, timesFrom };
}
