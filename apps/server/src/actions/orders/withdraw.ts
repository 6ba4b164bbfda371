import { WITHDRAWAL_REASONS } from "@ride-cargo/core";
import type { OrderChange } from "../../storage/orders";
import type { Db, OrderRow } from "../../storage/tables";
import { insertWithdrawal } from "../../storage/withdrawals";
import type { DataContext } from "../context";
import { moveOrder } from "./moveOrder";

/** Takes the provider off a locked order and opens it again. They keep it as it stood. */
export async function withdraw(
  context: DataContext,
  trx: Db,
  order: OrderRow,
  providerId: string,
  reason: string | null,
) {
  const now = context.clock.now();
  const change: OrderChange = {
    status: "open",
    providerId: null,
    vehicleId: null,
    vehicleCard: null,
    arrivedAt: null,
    reopenedAt: now,
    reopenReason: WITHDRAWAL_REASONS.find((fixed) => fixed === reason) ?? null,
  };
  const { updatedAt } = await moveOrder(context, trx, order, "provider", change, now);
  const { id: orderId, createdAt, arrivedAt, reopenedAt } = order;
  const asItStood = { orderId, createdAt, updatedAt, arrivedAt, reopenedAt };
  await insertWithdrawal(trx, { ...asItStood, providerId, reason, withdrawnAt: now });
}
