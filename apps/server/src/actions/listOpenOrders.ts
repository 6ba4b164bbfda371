import { isAvailable, roundKm, type Match, type OpenOrdersQuery } from "@ride-cargo/core";
import { noVehicle, Refusal } from "../refusal";
import { findSighting } from "../storage/presence";
import type { Context } from "./context";
import type { Listing } from "./openList";
import type { Caller } from "./sessions";

const START = Buffer.from("[");
const END = Buffer.from("]");

function toJson(matches: Match<Listing>[]) {
  const parts: Uint8Array[] = [START];
  for (const [index, { order, pickupDistanceKm }] of matches.entries()) {
    const comma = index < matches.length - 1 ? "," : "";
    parts.push(order.jsonHead, Buffer.from(`${roundKm(pickupDistanceKm)}}${comma}`, "latin1"));
  }
  return Buffer.concat([...parts, END]);
}

/** The provider's `OpenOrder`s as JSON, joined only when needed, from bytes that all readers share. */
export async function listOpenOrders(context: Context, caller: Caller, query: OpenOrdersQuery) {
  if (!caller.vehicle) throw noVehicle();
  const sighting = await findSighting(context.db, caller.id);
  const now = context.clock.now();
  if (!sighting || !isAvailable(sighting, now)) throw new Refusal("offline");

  const listings = await context.openListAt(sighting.listRevision);
  const isOffered = ({ dueAt, hiddenFrom }: Listing) =>
    dueAt > now && !hiddenFrom.includes(caller.id);
  const matches = listings.match(isOffered, caller.vehicle, sighting, query);
  const version = matches
    .map(({ order, pickupDistanceKm }) => `${order.version}${roundKm(pickupDistanceKm)}`)
    .join();
  return { version, json: () => toJson(matches) };
}
