import { currencyDecimals, DELETED_USER_NAME, fromCents } from "@ride-cargo/core";
import type { DataContext } from "../actions/context";
import { currentOrder } from "../actions/orders/currentOrder";
import { cancelBySystem } from "../actions/orders/endBySystem";
import { toTimestamp, toTimestampOrNull } from "../services/clock";
import { findOrderIdByReference } from "../storage/orderReferences";
import { stopsOf } from "../storage/orders";
import { findAccount } from "../storage/users";
import { listWithdrawalsFrom } from "../storage/withdrawals";
import { databaseCommand, twoColumns } from "./command";

async function orderOf(context: DataContext, reference: string) {
  const id = await findOrderIdByReference(context.db, reference);
  if (!id) throw new Error(`No order has the reference ${reference}.`);
  return currentOrder(context, id);
}

/** The name comes last, where it can't pass for an address or a number. */
async function describeParty({ db }: DataContext, userId: string) {
  const account = await findAccount(db, userId);
  return account ? `${account.email}  ${account.phone}  ${account.name}` : DELETED_USER_NAME;
}

export const showOrder = databaseCommand(async (context, reference) => {
  const order = await orderOf(context, reference);
  const stops = stopsOf(order);
  const price = fromCents(order.offeredCents).toFixed(currencyDecimals(order.currency));
  const withdrawals = (await listWithdrawalsFrom(context.db, order.id)).map(
    async ({ providerId, withdrawnAt }) =>
      [
        "Withdrew",
        `${toTimestamp(withdrawnAt)}  ${await describeParty(context, providerId)}`,
      ] as const,
  );
  return twoColumns([
    ["Order", order.reference],
    ["Status", order.cancelledBy ? `${order.status} by ${order.cancelledBy}` : order.status],
    ["Since", toTimestamp(order.statusAt)],
    ["Reason", order.cancelReason],
    ["Placed", toTimestamp(order.createdAt)],
    ["Booked for", toTimestampOrNull(order.scheduledAt)],
    ["Arrived", toTimestampOrNull(order.arrivedAt)],
    ["Kind", order.kind],
    ["Price", `${price} ${order.currency}`],
    ["From", stops?.pickup.label ?? null],
    ["To", stops?.dropoff.label ?? null],
    ["Cargo", order.cargoDescription],
    ["Comment", order.comment],
    ["Customer", await describeParty(context, order.customerId)],
    ["Provider", order.providerId && (await describeParty(context, order.providerId))],
    ...(await Promise.all(withdrawals)),
  ]);
});

export const cancelOrder = databaseCommand(async (context, typed) => {
  const { id, reference } = await orderOf(context, typed);
  await cancelBySystem(context, id);
  return [`Order ${reference} is cancelled.`];
});
