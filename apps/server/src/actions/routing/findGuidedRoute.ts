import { CAR } from "../../geo/routing/vehicles";
import type { DriverPosition, RouteOptions, Stop } from "../../geo/types";
import { Refusal } from "../../refusal";
import { findVehicle } from "../../storage/vehicles";
import type { Context } from "../context";

/** Steps for the account's own vehicle, or for a car if it has none. */
export async function findGuidedRoute(
  { db, geo, clock }: Context,
  userId: string,
  from: DriverPosition | Stop,
  to: Stop,
  { at = clock.now() }: RouteOptions,
) {
  const vehicle = (await findVehicle(db, userId)) ?? CAR;
  const route = await geo.guidedRoute(from, to, { vehicle, at });
  if (route) return route;

  const tooBig = vehicle.type !== "car" && (await geo.guidedRoute(from, to, { vehicle: CAR, at }));
  if (!tooBig) throw new Refusal("no_route");
  throw new Refusal("no_route", {
    message: `No way through for your ${vehicle.type}: the roads there have a height, weight or access limit`,
  });
}
