import { isRouted, type Candidate, type Place } from "@ride-cargo/core";
import { digest } from "../../services/secrets";
import type { OrderRow } from "../../storage/tables";
import { anonymousView } from "../orders/orderViews";

/** An open order, as the open list holds it. */
export interface Listing extends Omit<Candidate, "when"> {
  scheduledAt: number | null;
  dueAt: number;
  /** Its customer, and the providers who withdrew. */
  hiddenFrom: string[];
  /** The order as JSON, up to where the reader's own distance goes. */
  jsonHead: Uint8Array;
  /** Changes whenever `jsonHead` does. */
  version: number;
}

/** By order id. Null takes one off the list. */
export type Changes = Map<string, Listing | null>;

// Unlike Buffer.from, it gives bytes that don't keep a whole pooled block alive.
const utf8 = new TextEncoder();

/** A pin has ten more decimals, which don't compress and which every driver would be sent at every poll. */
const toMetre = (place: Place) => ({
  ...place,
  lat: Number(place.lat.toFixed(5)),
  lng: Number(place.lng.toFixed(5)),
});

function toListing(order: OrderRow): Listing | null {
  const view = anonymousView(order);
  if (order.status !== "open" || order.dueAt === null || !isRouted(view)) return null;
  const { id, kind, passengers, cargoWeightKg, pickup, offeredPrice } = view;
  const listed = { ...view, pickup: toMetre(pickup), dropoff: toMetre(view.dropoff) };
  const jsonHead = `${JSON.stringify(listed).slice(0, -1)},"pickupDistanceKm":`;
  return {
    id,
    kind,
    passengers,
    cargoWeightKg,
    pickup,
    offeredPrice,
    scheduledAt: order.scheduledAt,
    dueAt: order.dueAt,
    hiddenFrom: [order.customerId],
    jsonHead: utf8.encode(jsonHead),
    version: Buffer.from(digest(jsonHead), "base64url").readUIntBE(0, 6),
  };
}

export function toChanges(rows: (OrderRow & { withdrawnBy: string | null })[]): Changes {
  const changes: Changes = new Map(rows.map((order) => [order.id, toListing(order)]));
  for (const { id, withdrawnBy } of rows) {
    if (withdrawnBy) changes.get(id)?.hiddenFrom.push(withdrawnBy);
  }
  return changes;
}
