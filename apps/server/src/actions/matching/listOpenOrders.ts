import { isAvailable, roundKm, type Match, type OpenOrdersQuery } from "@ride-cargo/core";
import { noVehicle, Refusal } from "../../refusal";
import { findPresence } from "../../storage/presence";
import type { Context } from "../context";
import type { Listing } from "./openList";
import type { Caller } from "../accounts/sessions";

/** Room for a distance half way round the globe, and the punctuation after it. */
const TAIL_BYTES = "20015.11},".length;

function toJson(matches: Match<Listing>[]) {
  const room = matches.reduce((sum, { order }) => sum + order.jsonHead.length + TAIL_BYTES, 2);
  const json = Buffer.allocUnsafeSlow(room);
  let end = json.write("[");
  for (const { order, pickupDistanceKm } of matches) {
    json.set(order.jsonHead, end);
    end += order.jsonHead.length;
    end += json.write(`${roundKm(pickupDistanceKm)}},`, end, "latin1");
  }
  // In place of the last comma.
  if (matches.length > 0) end--;
  return json.subarray(0, end + json.write("]", end));
}

function versionOf(matches: Match<Listing>[]) {
  const numbers = new Float64Array(2 * matches.length);
  matches.forEach(({ order, pickupDistanceKm }, index) => {
    numbers[2 * index] = order.version;
    numbers[2 * index + 1] = roundKm(pickupDistanceKm);
  });
  return numbers;
}

/** The provider's `OpenOrder`s as JSON, joined only when needed, from bytes that all readers share. */
export async function listOpenOrders(context: Context, caller: Caller, query: OpenOrdersQuery) {
  if (!caller.vehicle) throw noVehicle();
  const presence = await findPresence(context.db, caller.id);
  const now = context.clock.now();
  if (!presence || !isAvailable(presence, now)) throw new Refusal("offline");

  const listings = await context.openListAt(presence.listRevision, now);
  const isOffered = ({ dueAt, hiddenFrom }: Listing) =>
    dueAt > now && !hiddenFrom.includes(caller.id);
  const matches = listings.match(isOffered, caller.vehicle, presence, query);
  return { version: versionOf(matches), json: () => toJson(matches) };
}
