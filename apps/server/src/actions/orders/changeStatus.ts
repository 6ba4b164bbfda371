import { decideStep, type OrderStatus, type Role, type StatusChange } from "@ride-cargo/core";
import { invalidField, noSuchOrder, Refusal } from "../../refusal";
import type { OrderChange } from "../../storage/orders";
import type { Db } from "../../storage/tables";
import { findWithdrawal, insertWithdrawal } from "../../storage/withdrawals";
import type { Context } from "../context";
import { lockCurrentOrder } from "./expire";
import { moveOrder } from "./moveOrder";
import { roleIn } from "./orderViews";

function changeTo(
  status: OrderStatus,
  role: Role,
  reason: string | null,
  now: number,
): OrderChange {
  switch (status) {
    case "arrived":
      return { status, arrivedAt: now };
    case "cancelled":
      return { status, cancelledBy: role, cancelReason: reason };
    case "open":
      return {
        status,
        providerId: null,
        vehicleId: null,
        vehicleCard: null,
        arrivedAt: null,
        reopenedAt: now,
      };
    default:
      return { status };
  }
}

/** A former provider may repeat their cancel, which changes nothing. */
async function checkFormerProvider(trx: Db, userId: string, orderId: string, step: StatusChange) {
  if (!(await findWithdrawal(trx, userId, orderId))) throw noSuchOrder();
  if (step.status !== "cancelled") throw new Refusal("bad_transition");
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

    const decision = decideStep(role, order.status, step.status);
    if (decision.outcome === "refuse") throw new Refusal(decision.code);
    if (decision.outcome === "repeat") return;

    const now = context.clock.now();
    const { reason } = step;
    if (decision.to === "open") {
      if (!reason) throw invalidField("reason", "Say why you are cancelling");
      const { createdAt, arrivedAt, reopenedAt } = order;
      const asItStood = { orderId, createdAt, arrivedAt, reopenedAt };
      await insertWithdrawal(trx, { ...asItStood, providerId: userId, reason, withdrawnAt: now });
    }
    await moveOrder(context, trx, order, changeTo(decision.to, role, reason, now), now);
  });
