/** Applies the passing of time. Whatever reads or changes an order comes through here first. */
import { idField, isInFuture } from "@ride-cargo/core";
import { noSuchOrder } from "../../refusal";
import { findOrderDetails, type OrderDetails } from "../../storage/orderDetails";
import { findActiveOrders, lockOrder, type OrderChange } from "../../storage/orders";
import type { Db, OrderRow } from "../../storage/tables";
import type { DataContext } from "../context";
import { moveOrder, restartTimers } from "./moveOrder";

export const isOutOfDate = ({ clock }: DataContext, order: Pick<OrderRow, "dueAt" | "statusAt">) =>
  order.dueAt !== null && (order.dueAt <= clock.now() || isInFuture(order.statusAt, clock.now()));

/** Text that can't be an id is kept from the database, which may be unable to hold it. */
const couldExist = (id: string) => idField.safeParse(id).success;

/** Locks an order and gives it as it stands now. */
export async function lockCurrentOrder(
  context: DataContext,
  trx: Db,
  id: string,
): Promise<OrderRow> {
  const order = couldExist(id) && (await lockOrder(trx, id));
  if (!order) throw noSuchOrder();
  if (order.dueAt === null || !isOutOfDate(context, order)) return order;
  if (order.dueAt > context.clock.now()) return restartTimers(context, trx, order);
  const end: OrderChange = { status: order.status === "open" ? "expired" : "cancelled" };
  return moveOrder(context, trx, order, "system", end, order.dueAt);
}

export const bringUpToDate = (context: DataContext, id: string) =>
  context.db.transaction().execute((trx) => lockCurrentOrder(context, trx, id));

export async function currentOrder(context: DataContext, id: string): Promise<OrderDetails> {
  const order = couldExist(id) && (await findOrderDetails(context.db, id));
  if (!order) throw noSuchOrder();
  if (!isOutOfDate(context, order)) return order;
  await bringUpToDate(context, id);
  return currentOrder(context, id);
}

/** The user's active order and job, once any whose time is up has ended. */
export async function currentActiveOrders(context: DataContext, userId: string) {
  const activeOrders = await findActiveOrders(context.db, userId);
  const outOfDate = [activeOrders.order, activeOrders.job].flatMap((order) =>
    order && isOutOfDate(context, order) ? [order.id] : [],
  );
  if (outOfDate.length === 0) return activeOrders;
  for (const id of outOfDate) await bringUpToDate(context, id);
  return findActiveOrders(context.db, userId);
}
