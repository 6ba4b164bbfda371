import { bookingStart, decideStep, isWaiting, type StatusChange } from "@ride-cargo/core";
import { invalidField, noSuchOrder, Refusal } from "../../refusal";
import type { OrderChange } from "../../storage/orders";
import type { Db } from "../../storage/tables";
import { findWithdrawal } from "../../storage/withdrawals";
import type { Context } from "../context";
import { lockCurrentOrder } from "./currentOrder";
import { describeWait } from "./describeWait";
import { moveOrder } from "./moveOrder";
import { overdueTimeOf, roleIn } from "./orderViews";
import { withdraw } from "./withdraw";

/** A former provider may repeat their cancel, which changes nothing. */
async function checkFormerProvider(trx: Db, userId: string, orderId: string, step: StatusChange) {
  if (!(await findWithdrawal(trx, userId, orderId))) throw noSuchOrder();
  if (step.status !== "cancelled") throw new Refusal("bad_transition");
}

function tooEarly(scheduledAt: number, now: number) {
  const wait = describeWait(bookingStart(scheduledAt) - now);
  const message = `Arrived opens an hour before the pickup time, in ${wait}`;
  return new Refusal("bad_transition", { message });
}

export const changeStatus = (
  context: Context,
  userId: string,
  orderId: string,
  step: StatusChange,
) =>
  context.db.transaction().execute(async (trx) => {
    const order = await lockCurrentOrder(context, trx, orderId);
    const role = roleIn(order, userId);
    if (!role) return checkFormerProvider(trx, userId, orderId, step);

    const { status, scheduledAt } = order;
    const now = context.clock.now();
    const overdue = now >= (overdueTimeOf(order) ?? Infinity);
    const decision = decideStep(role, status, step.status, overdue);
    if (decision.outcome === "refuse") throw new Refusal(decision.code);
    if (decision.outcome === "repeat") return;

    if (decision.to === "open") {
      if (!step.reason) throw invalidField("reason", "Say why you are cancelling");
      return withdraw(context, trx, order, userId, step.reason);
    }
    const change: OrderChange = { status: decision.to };
    if (decision.to === "cancelled") change.cancelReason = step.reason;
    if (decision.to === "arrived") {
      if (scheduledAt && isWaiting(status, scheduledAt, now)) throw tooEarly(scheduledAt, now);
      change.arrivedAt = now;
    }
    await moveOrder(context, trx, order, decision.by, change, now);
  });
