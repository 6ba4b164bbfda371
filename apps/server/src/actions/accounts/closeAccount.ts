import { REFUSALS } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import { toTimestamp } from "../../services/clock";
import { deleteResetCodesOf } from "../../storage/resetCodes";
import { deleteSessionsOf, rememberDeletedTokens } from "../../storage/sessions";
import { updateUser } from "../../storage/users";
import type { Context } from "../context";
import { markOffline } from "../tracking/reportPresence";
import { withActiveOrders } from "../orders/withActiveOrders";

/** Ends all access and frees the e-mail address at once. The sweep erases the rest. */
export const closeAccount = (context: Context, userId: string) =>
  withActiveOrders(context, userId, async (trx, { order, job }) => {
    if (order) throw new Refusal("active_order");
    if (job) throw new Refusal("active_order", { message: REFUSALS.active_job[1] });
    const now = context.clock.now();
    await updateUser(trx, userId, {
      deletionRequestedAt: now,
      email: null,
      passwordHash: null,
      pushToken: null,
    });
    await rememberDeletedTokens(trx, userId);
    await deleteSessionsOf(trx, userId);
    await deleteResetCodesOf(trx, userId);
    await markOffline(trx, userId, now);
    return { deletionRequestedAt: toTimestamp(now) };
  });
