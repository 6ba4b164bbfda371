import { roundKm, toPointPair, type GuidedRoute, type Point } from "@ride-cargo/core";
import { LRUCache } from "lru-cache";
import type { PlaceIndex } from "../places/types";
import type { Router, VehicleRouteOptions } from "../types";
import { dayAt } from "./closures";
import { REACH } from "./config";
import type { TripTime } from "./engine";
import { createLocateStop } from "./locateStop";
import { searchKey, type Search } from "./locations";
import { background, foreground, isSearchWaiting, type Queue } from "./queue";
import { toSteps } from "./steps";
import { createTrips, type TripRequest } from "./trips";
import { CAR } from "./vehicles";

const CACHE_BYTES = 16 * 2 ** 20;
const BYTES_AN_OBJECT = 300;

/** Calls for road times that are taken at once: enough to keep a thread busy, too few to wait long. */
const TIMES_AT_ONCE = 3;

const searchFrom = (
  from: Point,
  { vehicle, at = Date.now() }: VehicleRouteOptions,
  queue: Queue,
): Search => ({ vehicle, day: dayAt(at, from), queue });

export function createRouter(
  graphDir: string,
  places: Pick<PlaceIndex, "accessPoints">,
  trafficFactor: number,
): Router {
  const locateStop = createLocateStop(graphDir, places);
  const trips = createTrips(graphDir, locateStop);
  let timesUnderWay = 0;

  const toRouteTime = ({ metres, seconds }: TripTime) => ({
    distanceKm: roundKm(metres / 1000),
    durationMin: Math.max(1, Math.round((seconds * trafficFactor) / 60)),
  });

  async function findRoute(...request: TripRequest): Promise<GuidedRoute | null> {
    const trip = await trips.between(...request);
    if (!trip) return null;
    const steps = toSteps(trip.steps, trafficFactor);
    return { ...toRouteTime(trip), polyline: trip.polyline, steps };
  }

  // `fetch` shares a search that is under way, and keeps no failure.
  const routes = new LRUCache<string, { route: GuidedRoute | null }, TripRequest>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ route }) =>
      BYTES_AN_OBJECT * (1 + (route?.steps.length ?? 0)) + (route?.polyline.length ?? 0),
    // A search whose entry is pushed out meanwhile must still answer its callers.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => ({ route: await findRoute(...context) }),
  });

  async function cachedRoute(...request: TripRequest) {
    const [from, to, search] = request;
    const start = "heading" in from ? `heading ${from.heading}` : "stop";
    const key = [toPointPair(from), start, toPointPair(to), searchKey(search), search.withSteps];
    return (await routes.forceFetch(key.join(" "), { context: request })).route;
  }

  return {
    async route(from, to, { at } = {}) {
      const search = searchFrom(from, { vehicle: CAR, at }, foreground);
      const stop = { lat: from.lat, lng: from.lng };
      const route = await cachedRoute(stop, to, { ...search, withSteps: false });
      if (!route) return null;
      const { distanceKm, durationMin, polyline } = route;
      return { distanceKm, durationMin, polyline };
    },

    async guidedRoute(from, to, options) {
      // Sharing a background search would make the foreground wait in the background's queue.
      const [find, queue] = options.background
        ? [findRoute, background]
        : [cachedRoute, foreground];
      return find(from, to, { ...searchFrom(from, options, queue), withSteps: true });
    },

    async routeTimes(from, stops, options) {
      if (timesUnderWay >= TIMES_AT_ONCE || isSearchWaiting()) return "busy";
      timesUnderWay++;
      try {
        const search = searchFrom(from, options, background);
        const times = await trips.timesFrom({ ...from, heading: null }, stops, search);
        return times.map((time) => time && toRouteTime(time));
      } finally {
        timesUnderWay--;
      }
    },

    async hasRoadNear(point) {
      const search = searchFrom(point, { vehicle: CAR }, foreground);
      return (await locateStop(point, search, REACH.usual)) !== null;
    },
  };
}
