import { setTimeout as pause } from "node:timers/promises";
import {
  followReport,
  metresBetween,
  MINUTE_MS,
  minutesLeft,
  prepareRoute,
  type GuidedRoute,
  type MeasuredRoute,
  type Point,
  type RouteProgress,
  type TrackedRoute,
} from "@ride-cargo/core";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { DriverPosition, RoutedVehicle, Router, Stop } from "../../geo/types";
import { ETA_WAIT_MS } from "../../limits";
import type { Log } from "../../services/log";
import { digest } from "../../services/secrets";

const MAX_LEGS = 10_000;
/** A leg that nobody has polled for this long is over. */
const UNPOLLED_MS = 2 * MINUTE_MS;
/** After a restart every job needs its route. This many keep the router's background queue full. */
const ASKED_AT_ONCE = 8;
/** A search that finds no route is the router's slowest, so GPS drift must not repeat it. */
const RETRY_AFTER_M = 100;

type Position = DriverPosition & { recordedAt: number };

/** One provider's drive to one stop of an order. */
interface Leg {
  id: string;
  stop: Stop;
  vehicle: RoutedVehicle;
}

interface LegState {
  position: Position;
  /** From where the router was last asked, if it has answered. */
  askedFrom: Point | null;
  route: { measured: MeasuredRoute; shown: TrackedRoute } | null;
  /** Null while the position is not on the route. */
  progress: RouteProgress | null;
  /** Set until the router answers, and settled once that is no longer worth waiting for. */
  routing: Promise<void> | null;
}

/** Without the points and instructions, which are most of a route's memory and no part of its ETA. */
function slim(route: GuidedRoute, origin: Point): LegState["route"] {
  const { path, ...measured } = prepareRoute(route, origin);
  const { polyline } = route;
  const routeId = digest(polyline).slice(0, 8);
  return { measured: { ...measured, steps: [] }, shown: { routeId, polyline } };
}

const progressOf = ({ route, progress, position }: LegState) =>
  route && followReport(route.measured, progress, { ...position, at: position.recordedAt });

function needsRoute({ position, askedFrom, route, progress }: LegState) {
  if (route) return !progress;
  return !askedFrom || metresBetween(askedFrom, position) > RETRY_AFTER_M;
}

/** Minutes by road, asking the router only for a new leg or after a detour. */
export function createEtas(router: Pick<Router, "guidedRoute">, log: Log) {
  const legs = new LRUCache<string, LegState>({
    max: MAX_LEGS,
    ttl: UNPOLLED_MS,
    updateAgeOnGet: true,
  });
  const inTurn = pLimit(ASKED_AT_ONCE);

  function startLeg(id: string, position: Position) {
    const state = { position, askedFrom: null, route: null, progress: null, routing: null };
    legs.purgeStale();
    legs.set(id, state);
    return state;
  }

  /** From where the provider is when its turn comes, so a leg is in the queue only once. */
  async function findRoute({ stop, vehicle }: Leg, state: LegState) {
    const { recordedAt: at, ...from } = state.position;
    try {
      const route = await router.guidedRoute(from, stop, { vehicle, at, background: true });
      Object.assign(state, { askedFrom: from, route: route && slim(route, from), progress: null });
      state.progress = progressOf(state);
    } catch (err) {
      // A step that was saved must not look failed. The next poll asks again.
      log.error({ err }, "Routing for an ETA failed");
    }
    state.routing = null;
  }

  /** The minutes left and the route that they follow; both null while it is not known. */
  async function estimate(leg: Leg, position: Position) {
    const state: LegState = legs.get(leg.id) ?? startLeg(leg.id, position);
    if (position.lat !== state.position.lat || position.lng !== state.position.lng) {
      state.position = position;
      state.progress = progressOf(state);
    }
    if (needsRoute(state)) {
      state.routing ??= Promise.race([inTurn(findRoute, leg, state), pause(ETA_WAIT_MS)]);
      await state.routing;
    }
    const { route, progress } = state;
    return route && progress
      ? { etaMin: minutesLeft(progress), route: route.shown }
      : { etaMin: null, route: null };
  }

  return { estimate, dropQueued: () => inTurn.clearQueue() };
}
