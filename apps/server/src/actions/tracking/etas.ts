import { setTimeout as pause } from "node:timers/promises";
import { progressOn, type Point, type Route } from "@ride-cargo/core";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Roads } from "../../geo/types";
import { ETA_WAIT_MS } from "../../limits";
import type { Log } from "../../services/log";

const MAX_LEGS = 10_000;
/** After a restart every job needs its route. A customer's own waits behind only this many. */
const ASKED_AT_ONCE = 4;

interface Estimate {
  position: Point;
  etaMin: number | null;
  needsRoute: boolean;
}

interface Leg {
  /** What the router last said, and from where. */
  found: { route: Route | null; origin: Point } | null;
  latest: Estimate;
  /** Set until the router answers, and settled once that is no longer worth waiting for. */
  routing: Promise<void> | null;
}

const isSame = (a: Point, b: Point) => a.lat === b.lat && a.lng === b.lng;

function estimateAt(position: Point, found: Leg["found"]): Estimate {
  if (!found?.route) {
    return { position, etaMin: null, needsRoute: !found || !isSame(found.origin, position) };
  }
  const { etaMin, detoured } = progressOn(found.route, found.origin, position);
  return { position, etaMin: detoured ? null : etaMin, needsRoute: detoured };
}

/** Minutes by road, asking the router only for a new leg or after a detour. */
export function createEtas(roads: Roads, log: Log) {
  const legs = new LRUCache<string, Leg>({ max: MAX_LEGS });
  const inTurn = pLimit(ASKED_AT_ONCE);

  /** From where the provider is when its turn comes, so a leg is in the queue only once. */
  async function findRoute(leg: Leg, target: Point) {
    const origin = leg.latest.position;
    try {
      leg.found = { route: await roads.route(origin, target), origin };
    } catch (err) {
      // A step that was saved must not look failed. The next poll asks again.
      log.error({ err }, "Routing for an ETA failed");
    }
    leg.latest = estimateAt(leg.latest.position, leg.found);
    leg.routing = null;
  }

  async function minutesLeft(legId: string, position: Point, target: Point) {
    const leg = legs.get(legId) ?? {
      found: null,
      latest: estimateAt(position, null),
      routing: null,
    };
    legs.set(legId, leg);
    if (!isSame(leg.latest.position, position)) leg.latest = estimateAt(position, leg.found);
    if (leg.latest.needsRoute) {
      leg.routing ??= Promise.race([inTurn(findRoute, leg, target), pause(ETA_WAIT_MS)]);
      await leg.routing;
    }
    return leg.latest.etaMin;
  }

  return { minutesLeft, dropQueued: () => inTurn.clearQueue() };
}
