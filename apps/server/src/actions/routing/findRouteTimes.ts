import { randomInt } from "node:crypto";
import { SECOND_MS, type RouteTimesQuery } from "@ride-cargo/core";
import { noVehicle, Refusal } from "../../refusal";
import { findVehicle } from "../../storage/vehicles";
import type { Context } from "../context";

/** Long, or refusals would be a load of their own, and spread, or all would come back at once. */
const retryAfterMs = () => randomInt(30, 91) * SECOND_MS;

export async function findRouteTimes(
  { db, geo, clock }: Context,
  userId: string,
  { from, to }: RouteTimesQuery,
) {
  const vehicle = await findVehicle(db, userId);
  if (!vehicle) throw noVehicle();
  const times = await geo.routeTimes(from, to, { vehicle, at: clock.now() });
  if (times !== "busy") return times;
  throw new Refusal("rate_limited", {
    message: "The server is too busy for road times. Try again shortly",
    retryAfterMs: retryAfterMs(),
  });
}
