import { isActive, isJob, isWaiting, type JobStatus, type RoutedOrder } from "@ride-cargo/core";
import type { RootState } from "../reducer";
import { awaitsRating } from "../slices/trips";
import { selectSignedIn, serverTime } from "./session";

export type Job = RoutedOrder & { status: JobStatus };
export type Booking = Job & { scheduledAt: string };

const isLiveJob = (order: RoutedOrder | null): order is Job =>
  order !== null && isJob(order.status);

const isBooking = (job: Job | null): job is Booking => Boolean(job?.scheduledAt);

/** The provider's one job: under way, or a booking that waits. */
export function selectJob(state: RootState): Job | null {
  const job = state.trips.latest.provider;
  return selectSignedIn(state) && isLiveJob(job) ? job : null;
}

export function selectBooking(state: RootState): Booking | null {
  const job = selectJob(state);
  return isBooking(job) && isWaiting(job.status, Date.parse(job.scheduledAt), serverTime(state))
    ? job
    : null;
}

export const selectActiveJob = (state: RootState) =>
  selectBooking(state) ? null : selectJob(state);

export function selectActiveOrder(state: RootState) {
  const order = state.trips.latest.customer;
  return selectSignedIn(state) && order && isActive(order.status) ? order : null;
}

/** The order that the customer's Home tab is about: active, or ended and not yet closed. */
export function selectShownOrder({ trips }: RootState) {
  const order = trips.latest.customer;
  if (!order || order.id === trips.closedOrderId) return null;
  return order.status !== "completed" || awaitsRating(order) ? order : null;
}
