import type { RootState } from "../reducer";
import { selectOutsideRegion } from "./position";
import { selectMode, selectOffline } from "./session";
import { selectActiveJob, selectBooking, selectJob } from "./trips";

/** Online, and free to take an order. */
export const selectLooking = (state: RootState) =>
  state.availability.online && selectMode(state) === "provider" && !selectJob(state);

/** Whether the position should be going to the server. A job decides alone, whatever the mode. */
export const selectSharing = (state: RootState) =>
  selectActiveJob(state) !== null || selectLooking(state);

/** Why the position isn't reaching the server, if it isn't. */
export function selectSharingProblem(state: RootState) {
  const { access, problem, reportFailed } = state.position;
  if (problem || access === "unasked") return "location";
  if (selectOffline(state)) return "connection";
  return reportFailed ? "report" : null;
}

/** What is true of a provider between jobs, whatever the online switch is set to. */
export function selectProviderStatus(state: RootState) {
  if (selectBooking(state)) return "booked";
  if (!state.availability.online) return "offline";
  if (selectSharingProblem(state)) return "paused";
  return selectOutsideRegion(state) && !state.openOrders.listing?.orders.length
    ? "outside"
    : "online";
}

export type ProviderStatus = ReturnType<typeof selectProviderStatus>;
