import type { RouteTimesQuery } from "@ride-cargo/core";
import { noVehicle, Refusal } from "../../refusal";
import { findVehicle } from "../../storage/vehicles";
import type { Context } from "../context";

export async function findRouteTimes(
  { db, geo, clock }: Context,
  userId: string,
  { from, to }: RouteTimesQuery,
) {
  const vehicle = await findVehicle(db, userId);
  if (!vehicle) throw noVehicle();
  const times = await geo.routeTimes(from, to, { vehicle, at: clock.now() });
  if (times !== "busy") return times;
  throw new Refusal("rate_limited", { message: "Road times are busy. Try again shortly" });
}
