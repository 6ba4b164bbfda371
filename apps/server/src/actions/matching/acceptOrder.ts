import { acceptRefusal, vehicleCardSchema, whyGone } from "@ride-cargo/core";
import { noVehicle, Refusal } from "../../refusal";
import { stopsOf } from "../../storage/orders";
import { findPresence } from "../../storage/presence";
import { findVehicle } from "../../storage/vehicles";
import { findWithdrawal } from "../../storage/withdrawals";
import type { Context } from "../context";
import { lockCurrentOrder } from "../orders/currentOrder";
import { moveOrder } from "../orders/moveOrder";
import { withActiveOrders } from "../orders/withActiveOrders";
import { withdrawalLimitRefusal } from "./withdrawalLimit";

export async function acceptOrder(context: Context, providerId: string, orderId: string) {
  const overLimit = await withActiveOrders(context, providerId, async (trx, { job }) => {
    const vehicle = await findVehicle(trx, providerId);
    if (!vehicle) throw noVehicle();
    const presence = await findPresence(trx, providerId);
    const order = await lockCurrentOrder(context, trx, orderId);
    if (order.customerId === providerId) {
      throw new Refusal("forbidden", { message: "You can't accept your own order" });
    }
    const alreadyWon = order.providerId === providerId && order.status !== "cancelled";
    if (alreadyWon) return null;

    const withdrew =
      order.reopenedAt !== null && !!(await findWithdrawal(trx, providerId, orderId));
    const pickup = stopsOf(order)?.pickup;
    // Only an order that has ended can have lost its addresses.
    if (!pickup) throw new Refusal(withdrew ? "withdrawn" : (whyGone(order.status) ?? "not_found"));

    const now = context.clock.now();
    const attempt = { vehicle, presence, withdrew, hasJob: !!job, now };
    const refusal = acceptRefusal({ ...attempt, order: { ...order, pickup } });
    if (refusal) throw new Refusal(refusal);
    // Thrown after the commit, which keeps any dates that counting has corrected.
    const tooMany = await withdrawalLimitRefusal(context, trx, providerId);
    if (tooMany) return tooMany;

    const vehicleCard = JSON.stringify(vehicleCardSchema.parse(vehicle));
    const change = { status: "accepted", providerId, vehicleId: vehicle.id, vehicleCard } as const;
    await moveOrder(context, trx, order, "provider", change, now);
    return null;
  });
  if (overLimit) throw overLimit;
}
