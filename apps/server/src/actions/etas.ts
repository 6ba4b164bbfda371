import { progressOn, type Point, type Route } from "@ride-cargo/core";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Roads } from "../geo/types";
import type { Log } from "../services/log";

const MAX_LEGS = 10_000;
/** After a restart every job needs its route. A customer's own waits behind only this many. */
const ASKED_AT_ONCE = 4;
/** With more legs than this in the queue, a poll is answered at once with what is known. */
const WORTH_WAITING_FOR = 20;

interface Estimate {
  position: Point;
  etaMin: number | null;
  needsRoute: boolean;
}

interface Leg {
  /** What the router last said, and from where. */
  found: { route: Route | null; origin: Point } | null;
  latest: Estimate;
  routing: Promise<void> | null;
}

const isSame = (a: Point, b: Point) => a.lat === b.lat && a.lng === b.lng;

function estimateAt(position: Point, found: Leg["found"]): Estimate {
  if (!found?.route) {
    return { position, etaMin: null, needsRoute: !found || !isSame(found.origin, position) };
  }
  const { etaMin, detoured } = progressOn(found.route, found.origin, position);
  return { position, etaMin, needsRoute: detoured };
}

/** Minutes by road, asking the router only for a new leg or after a detour. */
export function createEtas(roads: Roads, log: Log) {
  const legs = new LRUCache<string, Leg>({ max: MAX_LEGS });
  const inTurn = pLimit(ASKED_AT_ONCE);

  /** From where the provider is when its turn comes, so a leg is in the queue only once. */
  async function findRoute(leg: Leg, target: Point) {
    const origin = leg.latest.position;
    const route = await roads.route(origin, target).catch((err: unknown) => {
      // The order is still worth showing, and a step that was saved must not look failed.
      log.error({ err }, "Routing for an ETA failed");
      return null;
    });
    leg.routing = null;
    leg.found = { route, origin };
    leg.latest = estimateAt(leg.latest.position, leg.found);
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
      leg.routing ??= inTurn(findRoute, leg, target);
      if (inTurn.pendingCount <= WORTH_WAITING_FOR) await leg.routing;
    }
    return leg.latest.etaMin;
  }

  return { minutesLeft, dropQueued: () => inTurn.clearQueue() };
}
