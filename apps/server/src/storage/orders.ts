import {
  ACTIVE_STATUSES,
  JOB_STATUSES,
  TIMING,
  type OrderStatus,
  type Place,
} from "@ride-cargo/core";
import { sql } from "kysely";
import { findOrderIdByReference, newIdAndReference } from "./orderReferences";
import { preparedQuery } from "./prepared";
import type { Db, OrderRow, Tables } from "./tables";

export interface Stops {
  pickup: Place;
  dropoff: Place;
}

/** Null once the customer's data is erased. */
export const stopsOf = ({ stops }: OrderRow) => (stops ? (JSON.parse(stops) as Stops) : null);

/** The row stays locked until the commit, so revisions become visible in their order. */
async function nextListRevision(trx: Db) {
  const { revision } = await trx
    .updateTable("openList")
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .returning("revision")
    .executeTakeFirstOrThrow();
  return revision;
}

/** Gives the order's id. */
export async function insertOrder(
  trx: Db,
  order: Omit<Tables["orders"], "id" | "reference" | "listRevision">,
) {
  const listRevision = await nextListRevision(trx);
  // The revision's lock keeps any other order from taking the reference meanwhile.
  let names = newIdAndReference();
  while (await findOrderIdByReference(trx, names.reference)) names = newIdAndReference();
  await trx
    .insertInto("orders")
    .values({ ...order, ...names, listRevision })
    .execute();
  return names.id;
}

export const findOrder = (db: Db, id: string) =>
  db.selectFrom("orders").selectAll().where("id", "=", id).executeTakeFirst();

/** As `lockAccount`, for an order. */
export const lockOrder = (trx: Db, id: string) =>
  trx
    .updateTable("orders")
    .set((eb) => ({ kind: eb.ref("kind") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();

export type OrderChange = Partial<OrderRow> & { status: OrderStatus };

/** Every change of status is this one update, conditional on the status that was read. */
export async function updateOrder(trx: Db, order: OrderRow, change: OrderChange) {
  const changesList = order.status === "open" || change.status === "open";
  const listRevision = changesList ? await nextListRevision(trx) : undefined;
  return trx
    .updateTable("orders")
    .set({ ...change, listRevision })
    .where("id", "=", order.id)
    .where("status", "=", order.status)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const findOrderByKey = (db: Db, customerId: string, key: string) =>
  db
    .selectFrom("orders")
    .select(["id", "requestHash"])
    .where("customerId", "=", customerId)
    .where("idempotencyKey", "=", key)
    .executeTakeFirst();

/** Written into the statement, where the planner can match them with a partial index. */
export const statusIn = (statuses: readonly OrderStatus[], table = "orders") =>
  sql<boolean>`${sql.id(table)}.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;

const activeOrdersOf = preparedQuery((db, userId: string) => {
  const orders = db
    .selectFrom("orders")
    .select(["id", "customerId", "providerId", "statusAt", "dueAt"]);
  return orders
    .where("customerId", "=", userId)
    .where(statusIn(ACTIVE_STATUSES))
    .unionAll(orders.where("providerId", "=", userId).where(statusIn(JOB_STATUSES)));
});

/** The user's active order and active job. */
export async function findActiveOrders(db: Db, userId: string) {
  const rows = await activeOrdersOf(db, userId);
  return {
    order: rows.find((row) => row.customerId === userId),
    job: rows.find((row) => row.customerId !== userId),
  };
}

/** Active orders whose time is up, or whose status is dated in the future. */
export const outOfDateOrders = (db: Db, now: number) =>
  db
    .selectFrom("orders")
    .select("id")
    .where("dueAt", "is not", null)
    .where((eb) => eb("dueAt", "<=", now).or("statusAt", ">", now + TIMING.clockSkewMs))
    .execute();

export const newestOrderOf = (db: Db, customerId: string) =>
  db
    .selectFrom("orders")
    .where("customerId", "=", customerId)
    .orderBy("createdAt", "desc")
    .limit(sql.lit(1));

export const findNewestOrder = (db: Db, customerId: string) =>
  newestOrderOf(db, customerId).select("createdAt").executeTakeFirst();
