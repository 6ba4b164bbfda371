import { randomInt } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { SECOND_MS, type RouteTimesQuery } from "@ride-cargo/core";
import { ROAD_TIMES_WAIT_MS } from "../../limits";
import { noVehicle, Refusal } from "../../refusal";
import { findVehicle } from "../../storage/vehicles";
import type { Context } from "../context";

/** Long, or refusals would be a load of their own, and spread, or all would come back at once. */
const retryAfterMs = () => randomInt(30, 91) * SECOND_MS;

export async function findRouteTimes(
  { db, geo, clock, background }: Context,
  userId: string,
  { from, to }: RouteTimesQuery,
) {
  const vehicle = await findVehicle(db, userId);
  if (!vehicle) throw noVehicle();
  const search = geo.routeTimes(from, to, { vehicle, at: clock.now() });
  const tooSlow = pause(ROAD_TIMES_WAIT_MS, "too slow" as const, { ref: false });
  const times = await Promise.race([search, tooSlow]);
  if (Array.isArray(times)) return times;
  if (times === "too slow") background.run("A search for road times", search);
  throw new Refusal("rate_limited", {
    message: "The server is too busy for road times. Try again shortly",
    retryAfterMs: retryAfterMs(),
  });
}
