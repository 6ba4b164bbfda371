import { isAvailable, matchOrders, roundKm, type OpenOrdersQuery } from "@ride-cargo/core";
import { noVehicle, Refusal } from "../refusal";
import { findSighting } from "../storage/presence";
import type { Context } from "./context";
import type { Listing } from "./openList";
import type { Caller } from "./sessions";

/** The provider's `OpenOrder`s as JSON, joined from text that every reader shares. */
export async function listOpenOrders(context: Context, caller: Caller, query: OpenOrdersQuery) {
  if (!caller.vehicle) throw noVehicle();
  const sighting = await findSighting(context.db, caller.id);
  const now = context.clock.now();
  if (!sighting || !isAvailable(sighting, now)) throw new Refusal("offline");

  const offered: Listing[] = [];
  for (const listing of await context.openListAt(sighting.listRevision)) {
    if (listing.dueAt > now && !listing.hiddenFrom.includes(caller.id)) offered.push(listing);
  }
  const items = matchOrders(offered, caller.vehicle, sighting, query).map(
    ({ order, pickupDistanceKm }) => `${order.jsonHead}${roundKm(pickupDistanceKm)}}`,
  );
  return `[${items.join(",")}]`;
}
