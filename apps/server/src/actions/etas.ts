import { setImmediate as nextTurn } from "node:timers/promises";
import { progressOn, type Point, type Route } from "@ride-cargo/core";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Roads } from "../geo/types";
import type { Log } from "../services/log";

const MAX_LEGS = 10_000;
/** After a restart every job needs its route. A customer's own waits behind only this many. */
const ASKED_AT_ONCE = 4;
/** With more legs than this in the queue, an order is shown at once and its ETA comes later. */
const WORTH_WAITING_FOR = 20;

interface Estimate {
  leg: { route: Route; origin: Point } | null;
  etaMin: number | null;
}

const UNKNOWN: Estimate = { leg: null, etaMin: null };

/** Minutes by road, asking the router only for a new leg or after a detour. */
export function createEtas(roads: Roads, log: Log) {
  const latest = new LRUCache<string, { position: Point; estimate: Promise<Estimate> }>({
    max: MAX_LEGS,
  });
  const inTurn = pLimit(ASKED_AT_ONCE);

  async function estimateFrom(position: Point, target: Point, before?: Promise<Estimate>) {
    const leg = (await before)?.leg;
    if (leg) {
      const { detoured, etaMin } = progressOn(leg.route, leg.origin, position);
      if (!detoured) return { leg, etaMin };
    }
    const route = await inTurn(() => roads.route(position, target));
    if (!route) return UNKNOWN;
    const { etaMin } = progressOn(route, position, position);
    return { leg: { route, origin: position }, etaMin };
  }

  return async (legId: string, position: Point, target: Point) => {
    let entry = latest.get(legId);
    if (entry?.position.lat !== position.lat || entry.position.lng !== position.lng) {
      const estimate = estimateFrom(position, target, entry?.estimate).catch((err: unknown) => {
        // The order is still worth showing, and a step that was saved must not look failed.
        log.error({ err }, "Routing for an ETA failed");
        return UNKNOWN;
      });
      entry = { position, estimate };
      latest.set(legId, entry);
    }
    const { estimate } = entry;
    const isSwamped = inTurn.pendingCount > WORTH_WAITING_FOR;
    return (await (isSwamped ? Promise.race([estimate, nextTurn(UNKNOWN)]) : estimate)).etaMin;
  };
}
