import type { Me } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import { findAccountDetails } from "../../storage/accountDetails";
import { findVehicle } from "../../storage/vehicles";
import type { Context } from "../context";
import { countRecentWithdrawals } from "../matching/withdrawalLimit";
import { currentActiveOrders, isOutOfDate } from "../orders/currentOrder";
import { accountView } from "./accountViews";

export async function readAccount(context: Context, userId: string): Promise<Me> {
  const account = await findAccountDetails(context.db, userId);
  if (!account) throw new Refusal("unauthorized");
  const activeOrders = [
    { dueAt: account.orderDueAt, statusAt: account.orderStatusAt ?? 0 },
    { dueAt: account.jobDueAt, statusAt: account.jobStatusAt ?? 0 },
  ];
  if (activeOrders.some((order) => isOutOfDate(context, order))) {
    await currentActiveOrders(context, userId);
    return readAccount(context, userId);
  }

  const isUnrated = account.newestStatus === "completed" && account.newestStars === null;
  return Object.assign(accountView(account, await findVehicle(context.db, userId)), {
    activeOrderId: account.orderId,
    activeJobId: account.jobId,
    unratedOrderId: isUnrated ? account.newestId : null,
    recentWithdrawals: await countRecentWithdrawals(context, userId, account.lastWithdrawalAt),
  });
}
