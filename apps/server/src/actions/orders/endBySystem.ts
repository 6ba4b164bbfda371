/** What the operator does to orders. */
import { canCancel, isActive, isJob } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import type { Db, OrderRow } from "../../storage/tables";
import type { DataContext } from "../context";
import { lockCurrentOrder } from "./currentOrder";
import { moveOrder } from "./moveOrder";
import type { ActiveOrders } from "./withActiveOrders";
import { withdraw } from "./withdraw";

const cancel = (context: DataContext, trx: Db, order: OrderRow) =>
  moveOrder(context, trx, order, "system", { status: "cancelled" }, context.clock.now());

export const cancelBySystem = (context: DataContext, orderId: string) =>
  context.db.transaction().execute(async (trx) => {
    const order = await lockCurrentOrder(context, trx, orderId);
    if (isActive(order.status)) return cancel(context, trx, order);
    throw new Refusal("bad_transition", { message: `This order is already ${order.status}` });
  });

/**
 * Within `withActiveOrders`, for an account that can no longer act. Its order is cancelled, and its
 * job reopens or, once started, is cancelled.
 */
export async function releaseOrdersOf(context: DataContext, trx: Db, active: ActiveOrders) {
  // Both are locked before either moves, and in one order, so that no two transactions deadlock.
  const ids = [active.order, active.job].flatMap((order) => order?.id ?? []).sort();
  const locked: OrderRow[] = [];
  for (const id of ids) locked.push(await lockCurrentOrder(context, trx, id));

  // Either may have moved on before it was locked.
  const order = locked.find(({ id }) => id === active.order?.id);
  if (order && isActive(order.status)) await cancel(context, trx, order);
  const job = locked.find(({ providerId }) => providerId === active.job?.providerId);
  if (!job?.providerId || !isJob(job.status)) return;
  if (canCancel("provider", job.status)) await withdraw(context, trx, job, job.providerId, null);
  else await cancel(context, trx, job);
}
