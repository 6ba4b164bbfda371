import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { MINUTE_MS, type Endpoint } from "@ride-cargo/core";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import { Refusal } from "../../refusal";
import type { Clock } from "../../services/clock";

const MAX_COUNTERS = 20_000;

/** The plugin's own store reads the system's clock. */
const storeOn = (clock: Clock) =>
  class Store {
    private readonly windows = new LRUCache<string, { current: number; endsAt: number }>({
      // With `max`, each route would take the memory for all of them at the start.
      maxSize: MAX_COUNTERS,
      sizeCalculation: () => 1,
    });

    incr(key: string, done: (error: null, result: { current: number; ttl: number }) => void) {
      const now = clock.now();
      let window = this.windows.get(key);
      // A window that ends further off was begun before the clock was set back.
      if (!window || window.endsAt <= now || window.endsAt > now + MINUTE_MS) {
        window = { current: 0, endsAt: now + MINUTE_MS };
        this.windows.set(key, window);
      }
      done(null, { current: ++window.current, ttl: window.endsAt - now });
    }

    child() {
      return new Store();
    }
  };

export const enableRateLimits = (app: FastifyInstance, clock: Clock) =>
  app.register(rateLimit, {
    global: false,
    store: storeOn(clock),
    errorResponseBuilder: (_request, { ttl }) => new Refusal("rate_limited", { retryAfterMs: ttl }),
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
  });

/** A client that has already hung up has no address left to read. */
export const addressOf = ({ ip }: FastifyRequest) => (ip ? normalizeIP(ip) : "gone");

/** A route's setting for the plugin, whose hook runs after the route's own has found the caller. */
export function rateOf({ rate }: Endpoint) {
  if (!rate) return false;
  const userOf = (request: FastifyRequest) => (rate.user ? request.caller?.id : undefined);
  return {
    keyGenerator: (request: FastifyRequest) => userOf(request) ?? addressOf(request),
    max: (request: FastifyRequest) => (userOf(request) ? rate.user : rate.address) ?? 0,
  };
}
