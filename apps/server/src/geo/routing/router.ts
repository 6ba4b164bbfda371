import { roundKm, toPointPair, type Point, type Route } from "@ride-cargo/core";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Router, VehicleRouteOptions } from "../types";
import { findTrip, type Trip } from "./engine";
import { toSteps } from "./steps";
import { costingOf } from "./vehicles";

const CACHE_BYTES = 16 * 2 ** 20;
const BYTES_BESIDE_POLYLINE = 300;

// Routing shares Node's thread pool with password hashing, photos and compression: it gets half.
const poolThreads = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const inTurn = pLimit(Math.max(1, Math.floor(poolThreads / 2)));

export function createRouter(graphDir: string, trafficFactor: number): Router {
  const toRoute = ({ metres, seconds, polyline }: Trip): Route => ({
    distanceKm: roundKm(metres / 1000),
    durationMin: Math.max(1, Math.round((seconds * trafficFactor) / 60)),
    polyline,
  });

  // `fetch` shares a search that is under way, and keeps no failure.
  const trips = new LRUCache<string, { trip: Trip | null }, [Point, Point]>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ trip }) => BYTES_BESIDE_POLYLINE + (trip?.polyline.length ?? 0),
    // A search whose entry is pushed out meanwhile must still answer its callers.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => ({
      trip: await inTurn(findTrip, graphDir, ...context),
    }),
  });

  async function guidedRoute(from: Point, to: Point, { vehicle }: VehicleRouteOptions) {
    const trip = await inTurn(findTrip, graphDir, from, to, costingOf(vehicle));
    return trip && { ...toRoute(trip), steps: toSteps(trip.steps, trafficFactor) };
  }

  return {
    async route(from, to) {
      const key = `${toPointPair(from)} ${toPointPair(to)}`;
      const { trip } = await trips.forceFetch(key, { context: [from, to] });
      return trip && toRoute(trip);
    },
    guidedRoute,
    async routeTimes(from, stops, options) {
      const routes = await Promise.all(stops.map((stop) => guidedRoute(from, stop, options)));
      return routes.map(
        (route) => route && { distanceKm: route.distanceKm, durationMin: route.durationMin },
      );
    },
    hasRoadNear: async (point) => (await inTurn(findTrip, graphDir, point, point)) !== null,
  };
}
