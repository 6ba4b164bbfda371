import type { Db } from "./tables";

/** An order comes once for each provider who withdrew from it, and at least once. */
const selectListed = (db: Db) =>
  db
    .selectFrom("orders")
    .leftJoin("withdrawals", "withdrawals.orderId", "orders.id")
    .selectAll("orders")
    .select("withdrawals.providerId as withdrawnBy");

export const allOpenOrders = (db: Db) =>
  // Every active order is due some time, and that column has the index.
  selectListed(db).where("dueAt", "is not", null).where("status", "=", "open").execute();

/** The orders that have joined or left the open list since a revision. */
export const listChangesSince = (db: Db, revision: number) =>
  selectListed(db).where("listRevision", ">", revision).execute();
