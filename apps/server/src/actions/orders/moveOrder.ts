import { abandonmentTime, expiryTime, isJob, type OrderStatus } from "@ride-cargo/core";
import { updateOrder, type OrderChange } from "../../storage/orders";
import type { Db, OrderRow } from "../../storage/tables";
import type { Context } from "../context";

/** When an order that takes `status` now will expire or count as abandoned. */
export function dueTime(
  { settings }: Context,
  { scheduledAt, durationMin }: Pick<OrderRow, "scheduledAt" | "durationMin">,
  status: OrderStatus,
  now: number,
) {
  if (status === "open") return expiryTime(now, scheduledAt, settings.orderExpiryMs);
  return isJob(status) ? abandonmentTime(now, scheduledAt, durationMin) : null;
}

/** Gives a locked order its next status, and the deadline that goes with it. */
export const moveOrder = (
  context: Context,
  trx: Db,
  order: OrderRow,
  change: OrderChange,
  at: number,
) =>
  updateOrder(trx, order, {
    ...change,
    updatedAt: at,
    dueAt: dueTime(context, order, change.status, at),
  });
