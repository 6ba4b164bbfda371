import { isRouted, type Candidate } from "@ride-cargo/core";
import { digest } from "../../services/secrets";
import { allOpenOrders, listChangesSince } from "../../storage/openOrders";
import type { Db, OrderRow } from "../../storage/tables";
import { MatchIndex } from "./matchIndex";
import { anonymousView } from "../orders/orderViews";

export interface Listing extends Candidate {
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

function toListing(order: OrderRow): Listing | null {
  const view = anonymousView(order);
  if (order.status !== "open" || order.dueAt === null || !isRouted(view)) return null;
  const { id, kind, passengers, cargoWeightKg, pickup, offeredPrice, scheduledAt } = view;
  const jsonHead = `${JSON.stringify(view).slice(0, -1)},"pickupDistanceKm":`;
  return {
    id,
    kind,
    passengers,
    cargoWeightKg,
    pickup,
    offeredPrice,
    scheduledAt,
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

  async function catchUp(revision: number) {
    const rows = await (known < 0 ? allOpenOrders(db) : listChangesSince(db, known));
    for (const order of rows) {
      const listing = toListing(order);
      if (listing) listings.set(listing);
      else listings.delete(order.id);
    }
    for (const { id, withdrawnBy } of rows) {
      if (withdrawnBy) listings.get(id)?.hiddenFrom.push(withdrawnBy);
    }
    known = revision;
  }

  return async (revision: number): Promise<Pick<MatchIndex<Listing>, "match">> => {
    while (known < revision) {
      catchingUp ??= catchUp(revision).finally(() => (catchingUp = null));
      await catchingUp;
    }
    return listings;
  };
}
