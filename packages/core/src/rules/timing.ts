/** Rules that depend on the time. All times are epoch milliseconds. */
import { DAY_MS, LIMITS, MINUTE_MS, TIMING } from "../limits";
import type { OrderStatus } from "../schemas/order";
import { isJob } from "./transitions";

export function scheduleProblem(scheduledAt: number, now: number): string | null {
  if (scheduledAt < now) return "The pickup time is in the past";
  if (scheduledAt > now + LIMITS.scheduleAheadMs)
    return `The pickup time is more than ${LIMITS.scheduleAheadMs / DAY_MS} days ahead`;
  return null;
}

export const expiryTime = (openedAt: number, scheduledAt: number | null, waitMs: number) =>
  Math.max(openedAt, scheduledAt ?? 0) + waitMs;

/** When a job with no further step is cancelled, so that neither side stays locked out. */
export const abandonmentTime = (
  lastStepAt: number,
  scheduledAt: number | null,
  durationMin: number,
) => Math.max(lastStepAt, scheduledAt ?? 0) + durationMin * MINUTE_MS + TIMING.abandonedAfterMs;

/** Whether the provider's position is shared for this order. */
export function isUnderWay(status: OrderStatus, scheduledAt: number | null, now: number): boolean {
  if (status === "accepted" && scheduledAt !== null)
    return now >= scheduledAt - TIMING.shareAheadMs;
  return isJob(status);
}

export const isStale = (recordedAt: number, now: number) => now - recordedAt > TIMING.staleAfterMs;

/** The end of the order that the provider is driving to, if they are driving. */
export function legTarget(status: OrderStatus): "pickup" | "dropoff" | null {
  if (status === "accepted") return "pickup";
  return status === "in_progress" ? "dropoff" : null;
}
