import { updateAccess } from "../../storage/users";
import type { DataContext } from "../context";
import { releaseOrdersOf } from "../orders/endBySystem";
import { withActiveOrders } from "../orders/withActiveOrders";
import { signOutEverywhere } from "./sessions";

/** Gives the order and the job that the account had. */
export const blockAccount = (context: DataContext, userId: string) =>
  withActiveOrders(context, userId, async (trx, activeOrders) => {
    const now = context.clock.now();
    await updateAccess(trx, userId, { blockedAt: now }, now);
    await releaseOrdersOf(context, trx, activeOrders);
    await signOutEverywhere(trx, userId, context.clock.now());
    return activeOrders;
  });

export const unblockAccount = ({ db, clock }: DataContext, userId: string) =>
  updateAccess(db, userId, { blockedAt: null }, clock.now());
