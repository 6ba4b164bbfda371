import { bookingStart, isRouted, whenDue, type Candidate } from "@ride-cargo/core";
import { digest } from "../../services/secrets";
import { allOpenOrders, listChangesSince } from "../../storage/openOrders";
import type { Db, OrderRow } from "../../storage/tables";
import { MatchIndex } from "./matchIndex";
import { anonymousView } from "../orders/orderViews";

export interface Listing extends Candidate {
  scheduledAt: number | null;
  dueAt: number;
  /** Its customer, and the providers who withdrew. */
  hiddenFrom: string[];
  /** The order as JSON, up to where the reader's own distance goes. */
  jsonHead: Uint8Array;
  /** Changes whenever `jsonHead` does. */
  version: number;
}

// Unlike Buffer.from, it gives bytes that don't keep a whole pooled block alive.
const utf8 = new TextEncoder();

function toListing(order: OrderRow, now: number): Listing | null {
  const view = anonymousView(order);
  if (order.status !== "open" || order.dueAt === null || !isRouted(view)) return null;
  const { id, kind, passengers, cargoWeightKg, pickup, offeredPrice } = view;
  const jsonHead = `${JSON.stringify(view).slice(0, -1)},"pickupDistanceKm":`;
  return {
    id,
    kind,
    passengers,
    cargoWeightKg,
    pickup,
    offeredPrice,
    when: whenDue(order.scheduledAt, now),
    scheduledAt: order.scheduledAt,
    dueAt: order.dueAt,
    hiddenFrom: [order.customerId],
    jsonHead: utf8.encode(jsonHead),
    version: Buffer.from(digest(jsonHead), "base64url").readUIntBE(0, 6),
  };
}

/**
 * The open orders, in memory. A reader brings the revision it has just read from the database, and
 * the list first catches up with it, so it is right whichever process made the change.
 */
export function createOpenList(db: Db) {
  const listings = new MatchIndex<Listing>();
  let known = -1;
  let catchingUp: Promise<void> | null = null;
  /** No booking passes between "later" and "now" in this time. */
  let ranked = { from: 0, until: 0 };

  function rankBookings(now: number) {
    ranked = { from: 0, until: Infinity };
    for (const listing of listings.values()) {
      if (listing.scheduledAt === null) continue;
      const [when, start] = [whenDue(listing.scheduledAt, now), bookingStart(listing.scheduledAt)];
      if (when !== listing.when) listings.set({ ...listing, when });
      if (when === "now") ranked.from = Math.max(ranked.from, start);
      else ranked.until = Math.min(ranked.until, start);
    }
  }

  async function catchUp(revision: number, now: number) {
    const rows = await (known < 0 ? allOpenOrders(db) : listChangesSince(db, known));
    for (const order of rows) {
      const listing = toListing(order, now);
      if (listing) listings.set(listing);
      else listings.delete(order.id);
    }
    for (const { id, withdrawnBy } of rows) {
      if (withdrawnBy) listings.get(id)?.hiddenFrom.push(withdrawnBy);
    }
    if (rows.some(({ scheduledAt }) => scheduledAt !== null)) rankBookings(now);
    known = revision;
  }

  return async (revision: number, now: number): Promise<Pick<MatchIndex<Listing>, "match">> => {
    while (known < revision) {
      catchingUp ??= catchUp(revision, now).finally(() => (catchingUp = null));
      await catchingUp;
    }
    if (now < ranked.from || now >= ranked.until) rankBookings(now);
    return listings;
  };
}
