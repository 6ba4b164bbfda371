import { updateUser } from "../../storage/users";
import type { DataContext } from "../context";
import { releaseOrdersOf } from "../orders/endBySystem";
import { withActiveOrders } from "../orders/withActiveOrders";
import { signOutEverywhere } from "./sessions";

/** Gives the order and the job that the account had. */
export const blockAccount = (context: DataContext, userId: string) =>
  withActiveOrders(context, userId, async (trx, activeOrders) => {
    await updateUser(trx, userId, { blockedAt: context.clock.now() });
    await releaseOrdersOf(context, trx, activeOrders);
    await signOutEverywhere(trx, userId, context.clock.now());
    return activeOrders;
  });

export const unblockAccount = ({ db }: DataContext, userId: string) =>
  updateUser(db, userId, { blockedAt: null });
