import { REFUSALS } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import { toTimestamp } from "../../services/clock";
import { rememberDeletedTokens } from "../../storage/sessions";
import type { Db } from "../../storage/tables";
import { updateAccess } from "../../storage/users";
import type { DataContext } from "../context";
import { withActiveOrders } from "../orders/withActiveOrders";
import { signOutEverywhere } from "./sessions";

const NO_ACCESS = {
  email: null,
  passwordHash: null,
  passwordRequestHash: null,
  pushToken: null,
  blockedAt: null,
};

/** Ends all access and frees the e-mail address at once. The sweep erases the rest. */
async function close(trx: Db, userId: string, now: number) {
  await updateAccess(trx, userId, { ...NO_ACCESS, deletionRequestedAt: now }, now);
  await rememberDeletedTokens(trx, userId);
  await signOutEverywhere(trx, userId, now);
  return { deletionRequestedAt: toTimestamp(now) };
}

export const closeAccount = (context: DataContext, userId: string) =>
  withActiveOrders(context, userId, async (trx, { order, job }) => {
    if (order) throw new Refusal("active_order");
    if (job) throw new Refusal("active_order", { message: REFUSALS.active_job[1] });
    return close(trx, userId, context.clock.now());
  });

/** A blocked account has no active order, and can't get one. */
export const closeBlockedAccount = ({ db, clock }: DataContext, userId: string) =>
  db.transaction().execute((trx) => close(trx, userId, clock.now()));
