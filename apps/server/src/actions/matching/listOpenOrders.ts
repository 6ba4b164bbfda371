import { isAvailable, type OpenOrdersQuery } from "@ride-cargo/core";
import { noVehicle, Refusal } from "../../refusal";
import type { Accepted } from "../../services/encodeJson";
import { findPresence } from "../../storage/presence";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";

/** The provider's `OpenOrder`s, ready to send. */
export async function listOpenOrders(
  context: Context,
  { id: providerId, vehicle }: Caller,
  query: OpenOrdersQuery,
  accepted: Accepted,
) {
  if (!vehicle) throw noVehicle();
  const presence = await findPresence(context.db, providerId);
  const now = context.clock.now();
  if (!presence || !isAvailable(presence, now)) throw new Refusal("offline");

  const { lat, lng, listRevision: revision } = presence;
  const position = { lat, lng };
  return context.pollOpenList({ providerId, vehicle, position, query, now, accepted, revision });
}
