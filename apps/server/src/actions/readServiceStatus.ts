import { DAY_MS, JOB_STATUSES, type OrderStatus } from "@ride-cargo/core";
import { countOrdersByStatus, countProvidersOnline } from "../storage/counts";
import type { DataContext } from "./context";
import { bringOrdersUpToDate } from "./sweep";

/** What goes on now, and how the last 24 hours' orders ended. */
export async function readServiceStatus(context: DataContext) {
  const { db } = context;
  await bringOrdersUpToDate(context);
  const now = context.clock.now();
  const orders = await countOrdersByStatus(db, now - DAY_MS);
  const total = (...statuses: OrderStatus[]) =>
    orders.reduce((sum, row) => sum + (statuses.includes(row.status) ? row.count : 0), 0);
  return {
    providersOnline: await countProvidersOnline(db, now),
    open: total("open"),
    underWay: total(...JOB_STATUSES),
    completed: total("completed"),
    cancelled: total("cancelled"),
    expired: total("expired"),
  };
}
