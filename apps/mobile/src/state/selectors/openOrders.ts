import { whenDue, type OpenOrder } from "@ride-cargo/core";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { RootState } from "../reducer";
import type { RoadTime } from "../slices/openOrders";
import { serverTime } from "./session";

/** Undefined until the server has given one. */
export const selectRoadTime = (state: RootState, { id }: OpenOrder) =>
  state.openOrders.roadTimes?.byOrderId[id];

/** How many of the listed orders are for now. The server puts later bookings after them. */
function selectCountForNow(state: RootState) {
  const now = serverTime(state);
  const orders = state.openOrders.listing?.orders ?? [];
  return orders.filter(
    ({ scheduledAt }) => !scheduledAt || whenDue(Date.parse(scheduledAt), now) === "now",
  ).length;
}

/** The quickest first, then those with no road time yet, and last those out of the vehicle's reach. */
function compareByRoad(a: RoadTime | undefined, b: RoadTime | undefined) {
  if (a && b) return a.durationMin - b.durationMin || a.distanceKm - b.distanceKm;
  const rank = (time: typeof a) => (time ? 0 : time === undefined ? 1 : 2);
  return rank(a) - rank(b);
}

export const selectOpenOrders = createSelector(
  [
    (state: RootState) => state.openOrders.listing?.orders,
    ({ availability, openOrders }: RootState) =>
      availability.sort === "nearest" && openOrders.roadTimes?.byOrderId,
    selectCountForNow,
  ],
  (orders, times, forNow) => {
    if (!orders) return undefined;
    return [orders.slice(0, forNow), orders.slice(forNow)].flatMap((part) =>
      times ? part.sort((a, b) => compareByRoad(times[a.id], times[b.id])) : part,
    );
  },
  // The same orders in the same order render nothing.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
