/** Rules that depend on the time. All times are epoch milliseconds. */
import { DAY_MS, LIMITS, MINUTE_MS, TIMING } from "../limits";
import type { OrderStatus } from "../schemas/order";
import type { When } from "../schemas/orderRequests";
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

/** From when the customer may close a trip that its provider started and never completed. */
export const overdueTime = (startedAt: number, durationMin: number) =>
  startedAt + 2 * durationMin * MINUTE_MS + TIMING.overdueAfterMs;

/** From when a booking is treated like an order for now. */
export const bookingStart = (scheduledAt: number) => scheduledAt - TIMING.shareAheadMs;

export const whenDue = (scheduledAt: number | null, now: number): When =>
  scheduledAt !== null && now < bookingStart(scheduledAt) ? "later" : "now";

/** An accepted booking before its hour: it shares no position, and refuses Arrived. */
export const isWaiting = (status: OrderStatus, scheduledAt: number | null, now: number) =>
  status === "accepted" && whenDue(scheduledAt, now) === "later";

/** Whether the provider's position is shared for this order. */
export const isUnderWay = (status: OrderStatus, scheduledAt: number | null, now: number) =>
  isJob(status) && !isWaiting(status, scheduledAt, now);

/** The start of the timer at the pickup. A customer isn't late before the time that they booked. */
export const waitingSince = (arrivedAt: number, scheduledAt: number | null) =>
  Math.max(arrivedAt, scheduledAt ?? 0);

/** A time that has not come yet was taken from a wrong clock, so it says nothing of age or order. */
export const isInFuture = (time: number, now: number) => time > now + TIMING.clockSkewMs;

export const isStale = (recordedAt: number, now: number) =>
  now - recordedAt > TIMING.staleAfterMs || isInFuture(recordedAt, now);

/** The end of the order that the provider is driving to, if they are driving. */
export function legTarget(status: OrderStatus): "pickup" | "dropoff" | null {
  if (status === "accepted") return "pickup";
  return status === "in_progress" ? "dropoff" : null;
}
