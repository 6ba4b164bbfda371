import {
  abandonmentTime,
  canMove,
  expiryTime,
  isJob,
  type Actor,
  type OrderStatus,
} from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import { updateOrder, type OrderChange } from "../../storage/orders";
import type { Db, OrderRow } from "../../storage/tables";
import type { DataContext } from "../context";

/** When an order that takes `status` now will expire or count as abandoned. */
export function dueTime(
  { settings }: DataContext,
  { scheduledAt, durationMin }: Pick<OrderRow, "scheduledAt" | "durationMin">,
  status: OrderStatus,
  now: number,
) {
  if (status === "open") return expiryTime(now, scheduledAt, settings.orderExpiryMs);
  return isJob(status) ? abandonmentTime(now, scheduledAt, durationMin) : null;
}

const timesFor = (context: DataContext, order: OrderRow, status: OrderStatus, at: number) => ({
  statusAt: at,
  // Clients tell the newer of two answers by it, so it rises even if the clock has been set back.
  updatedAt: Math.max(at, order.updatedAt + 1),
  dueAt: dueTime(context, order, status, at),
});

/** Gives a locked order its next status and deadline, if the transition table has that move. */
export async function moveOrder(
  context: DataContext,
  trx: Db,
  order: OrderRow,
  by: Actor,
  change: OrderChange,
  at: number,
) {
  const { status } = change;
  if (!canMove(by, order.status, status)) throw new Refusal("bad_transition");
  return updateOrder(trx, order, {
    ...change,
    ...timesFor(context, order, status, at),
    cancelledBy: status === "cancelled" ? by : null,
  });
}

/** For a locked order that took its status while the clock ran fast: its waits count from now. */
export function restartTimers(context: DataContext, trx: Db, order: OrderRow) {
  const { status, arrivedAt } = order;
  const now = context.clock.now();
  return updateOrder(trx, order, {
    status,
    ...timesFor(context, order, status, now),
    arrivedAt: arrivedAt === null ? null : Math.min(arrivedAt, now),
  });
}
