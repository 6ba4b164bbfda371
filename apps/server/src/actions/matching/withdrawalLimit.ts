import { HOUR_MS, isInFuture, LIMITS } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import type { Db } from "../../storage/tables";
import { redateFutureWithdrawals, withdrawalsAfter } from "../../storage/withdrawals";
import type { DataContext } from "../context";
import { describeWait } from "../orders/describeWait";

/** Their times, newest first. One made while the clock ran fast counts for an hour from now. */
async function recentWithdrawals(db: Db, providerId: string, now: number) {
  const rows = await withdrawalsAfter(db, providerId, now - HOUR_MS);
  const times = rows.map(({ withdrawnAt }) => withdrawnAt);
  if (isInFuture(times[0] ?? now, now)) await redateFutureWithdrawals(db, providerId, now);
  return times.map((time) => Math.min(time, now));
}

/** `lastAt`, the time of their last, saves most providers the query. */
export async function countRecentWithdrawals(
  { db, clock }: DataContext,
  providerId: string,
  lastAt: number | null,
) {
  if (lastAt === null || lastAt <= clock.now() - HOUR_MS) return 0;
  return (await recentWithdrawals(db, providerId, clock.now())).length;
}

/** The refusal for a provider who has withdrawn too often, or null. */
export async function withdrawalLimitRefusal(context: DataContext, trx: Db, providerId: string) {
  if (!context.settings.rateLimits) return null;
  const now = context.clock.now();
  const times = await recentWithdrawals(trx, providerId, now);
  const oldestCounted = times[LIMITS.withdrawalsAnHour - 1];
  if (oldestCounted === undefined) return null;
  const retryAfterMs = oldestCounted + HOUR_MS - now;
  const cause = `You have cancelled ${times.length} jobs within an hour`;
  const message = `${cause}. You can accept again in ${describeWait(retryAfterMs)}`;
  return new Refusal("rate_limited", { message, retryAfterMs });
}
