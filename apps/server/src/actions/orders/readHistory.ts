import type { HistoryQuery, OrderPage } from "@ride-cargo/core";
import { HISTORY_PAGE } from "../../limits";
import { invalidField } from "../../refusal";
import { historyKeys, type HistoryKey } from "../../storage/history";
import { listOrderDetails } from "../../storage/orderDetails";
import { listWithdrawals } from "../../storage/withdrawals";
import type { Context } from "../context";
import { currentActiveOrders } from "./currentOrder";
import { withdrawnView } from "./orderViews";
import { trackedView } from "../tracking/trackedView";

const toCursor = ({ createdAt, id }: HistoryKey) => `${createdAt}.${id}`;

function fromCursor(cursor: string): HistoryKey {
  const [, createdAt, id] = /^(\d{1,15})\.([\w-]+)$/.exec(cursor) ?? [];
  if (!id) throw invalidField("cursor", "That cursor is not one that this server gave");
  return { createdAt: Number(createdAt), id };
}

export async function readHistory(
  context: Context,
  userId: string,
  query: HistoryQuery,
): Promise<OrderPage> {
  const { db } = context;
  const after = query.cursor ? fromCursor(query.cursor) : null;
  await currentActiveOrders(context, userId);
  const keys = await historyKeys(db, userId, query, after, HISTORY_PAGE + 1);
  const page = keys.slice(0, HISTORY_PAGE);
  const last = page.at(-1);
  if (!last) return { items: [], nextCursor: null };

  const ids = page.map(({ id }) => id);
  const orders = await listOrderDetails(db, ids);
  // Read after the orders, so that a job given up meanwhile never shows its next provider.
  const withdrawals = await listWithdrawals(db, userId, ids);
  const items = orders.map((order) => {
    const withdrawal = withdrawals.find(({ orderId }) => orderId === order.id);
    return withdrawal ? withdrawnView(order, withdrawal) : trackedView(context, order, userId);
  });
  return {
    items: await Promise.all(items),
    nextCursor: keys.length > HISTORY_PAGE ? toCursor(last) : null,
  };
}
