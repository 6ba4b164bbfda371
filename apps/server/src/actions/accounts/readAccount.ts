import type { Me } from "@ride-cargo/core";
import { findNewestOrder } from "../../storage/orders";
import { getAccount } from "../../storage/users";
import { findVehicle } from "../../storage/vehicles";
import { accountView } from "./accountViews";
import type { Context } from "../context";
import { countRecentWithdrawals } from "../matching/withdrawalLimit";
import { currentActiveOrders } from "../orders/currentOrder";

export async function readAccount(context: Context, userId: string): Promise<Me> {
  const { db } = context;
  const { order, job } = await currentActiveOrders(context, userId);
  const newest = await findNewestOrder(db, userId);
  return {
    ...accountView(await getAccount(db, userId), await findVehicle(db, userId)),
    activeOrderId: order?.id ?? null,
    activeJobId: job?.id ?? null,
    unratedOrderId: newest?.status === "completed" && newest.stars === null ? newest.id : null,
    recentWithdrawals: await countRecentWithdrawals(context, userId),
  };
}
