import {
  isActive,
  isInside,
  isJob,
  isUnderWay,
  legTarget,
  progressOn,
  type JobStatus,
  type Order,
  type Role,
  type RoutedOrder,
} from "@ride-cargo/core";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "./reducer";
import { awaitsRating } from "./slices/trips";

export type Job = RoutedOrder & { status: JobStatus };

/** The time by the server's clock, whatever the phone's says. */
export const serverTime = (state: RootState) => Date.now() + state.connection.clockSkewMs;

export const selectOffline = (state: RootState) => state.connection.link === "offline";
export const selectSignedIn = (state: RootState) => state.session.token !== null;
export const selectMe = ({ session }: RootState) => (session.token ? session.me : null);
export const selectRegion = (state: RootState) => state.phone.region;
export const selectPoint = (state: RootState) => state.position.fix?.point ?? null;

export const selectCanProvide = (state: RootState) => selectMe(state)?.vehicle?.status === "active";
export const selectMode = (state: RootState): Role =>
  selectCanProvide(state) ? state.session.mode : "customer";

export function selectOutsideRegion(state: RootState): boolean {
  const [point, region] = [selectPoint(state), selectRegion(state)];
  return point !== null && region !== null && !isInside(point, region.bounds);
}

/** The user's position, if it is still known and one that the service covers. */
export const selectPointInRegion = (state: RootState) =>
  state.position.problem || selectOutsideRegion(state) ? null : selectPoint(state);

const isLiveJob = (order: RoutedOrder | null): order is Job =>
  order !== null && isJob(order.status);

export function selectJob(state: RootState): Job | null {
  const job = state.trips.latest.provider;
  return selectSignedIn(state) && isLiveJob(job) ? job : null;
}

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

const isUnderWayAt = ({ status, scheduledAt }: Order, now: number) =>
  isUnderWay(status, scheduledAt === null ? null : Date.parse(scheduledAt), now);

/** Online, and free to take an order. */
export const selectLooking = (state: RootState) =>
  state.availability.online && selectMode(state) === "provider" && !selectJob(state);

/** Whether the position should be going to the server. A job decides alone, whatever the mode. */
export function selectSharing(state: RootState): boolean {
  const job = selectJob(state);
  return job ? isUnderWayAt(job, serverTime(state)) : selectLooking(state);
}

/** Names the stretch being driven, or null when there is none. */
export function selectLegKey(state: RootState): string | null {
  const job = selectJob(state);
  const target = job && selectSharing(state) && legTarget(job.status);
  return target ? `${job.id}:${target}` : null;
}

export const selectLeg = (state: RootState) =>
  state.trips.leg?.key === selectLegKey(state) ? state.trips.leg : null;

export const selectLegProgress = createSelector([selectLeg, selectPoint], (leg, point) =>
  leg?.route ? progressOn(leg.route, leg.origin, point ?? leg.origin) : null,
);
