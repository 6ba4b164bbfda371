/** Ends orders whose time is up. Whatever reads or changes an order comes through here first. */
import { idField } from "@ride-cargo/core";
import { noSuchOrder } from "../../refusal";
import { findOrderDetails, type OrderDetails } from "../../storage/orderDetails";
import { findActiveOrders, lockOrder, type OrderChange } from "../../storage/orders";
import type { Db, OrderRow } from "../../storage/tables";
import type { Context } from "../context";
import { moveOrder } from "./moveOrder";

const EXPIRED: OrderChange = { status: "expired" };
const ABANDONED: OrderChange = { status: "cancelled", cancelledBy: "system" };

const isOverdue = <T extends Pick<OrderRow, "dueAt">>(
  { clock }: Context,
  order: T,
): order is T & { dueAt: number } => order.dueAt !== null && order.dueAt <= clock.now();

/** Text that can't be an id is kept from the database, which may be unable to hold it. */
const couldExist = (id: string) => idField.safeParse(id).success;

/** Locks an order and gives it as it stands now. */
export async function lockCurrentOrder(context: Context, trx: Db, id: string): Promise<OrderRow> {
  const order = couldExist(id) && (await lockOrder(trx, id));
  if (!order) throw noSuchOrder();
  if (!isOverdue(context, order)) return order;
  return moveOrder(context, trx, order, order.status === "open" ? EXPIRED : ABANDONED, order.dueAt);
}

export const endIfOverdue = (context: Context, id: string) =>
  context.db.transaction().execute((trx) => lockCurrentOrder(context, trx, id));

export async function currentOrder(context: Context, id: string): Promise<OrderDetails> {
  const order = couldExist(id) && (await findOrderDetails(context.db, id));
  if (!order) throw noSuchOrder();
  if (!isOverdue(context, order)) return order;
  await endIfOverdue(context, id);
  return currentOrder(context, id);
}

/** The user's active order and job, once any that is overdue has freed its slot. */
export async function currentActiveOrders(context: Context, userId: string) {
  const activeOrders = await findActiveOrders(context.db, userId);
  const overdue = [activeOrders.order, activeOrders.job].flatMap((order) =>
    order && isOverdue(context, order) ? [order.id] : [],
  );
  if (overdue.length === 0) return activeOrders;
  for (const id of overdue) await endIfOverdue(context, id);
  return findActiveOrders(context.db, userId);
}
