/** Road minutes to the first pickups on the list. They cost the server much, so it is asked seldom. */
import { SECOND_MS, straightLineKm, toPointPair, toPointPairs } from "@ride-cargo/core";
import { reportFault } from "../../services/faults";
import { UNTRACKED } from "../api";
import { toFailure } from "../failures";
import { providerApi } from "../providerApi";
import type { RootState } from "../reducer";
import { selectLooking } from "../selectors";
import { roadTimesPaused, roadTimesReceived } from "../slices/openOrders";
import { after, canPoll, type Task } from "./task";

const TIMED_ORDERS = 10;
const MOVED_KM = 0.3;
const LEAST_PAUSE_MS = 15 * SECOND_MS;

/** The times that still hold, and the orders that lack one. */
function findUntimed({ openOrders: { listing, roadTimes }, position: { reported } }: RootState) {
  if (!listing || !reported) return null;
  const { point } = reported;
  const held =
    roadTimes && straightLineKm(roadTimes.from, point) < MOVED_KM
      ? roadTimes
      : { from: point, byOrderId: {} };
  const untimed = listing.orders.slice(0, TIMED_ORDERS).filter(({ id }) => !(id in held.byOrderId));
  return { point, held, untimed };
}

const askRoadTimes: Task = {
  when(state) {
    if (!canPoll(state) || !selectLooking(state) || state.openOrders.roadTimesPauseMs !== null)
      return false;
    const found = findUntimed(state);
    if (!found?.untimed.length) return false;
    return [toPointPair(found.held.from), ...found.untimed.map(({ id }) => id).sort()].join();
  },
  start(dispatch, getState) {
    let stopped = false;
    async function ask() {
      const found = findUntimed(getState());
      if (!found) return;
      const { point, held, untimed } = found;
      const query = {
        from: toPointPair(point),
        to: toPointPairs(untimed.map(({ pickup }) => pickup)),
      };
      const { data: times, error } = await dispatch(
        providerApi.endpoints.routeTimes.initiate({ query }, UNTRACKED),
      );
      if (stopped) return;
      const answered = times ? untimed.map(({ id }, i) => [id, times[i] ?? null] as const) : [];
      dispatch(
        roadTimesReceived({
          ...held,
          byOrderId: { ...held.byOrderId, ...Object.fromEntries(answered) },
        }),
      );
      if (error)
        dispatch(roadTimesPaused(Math.max(toFailure(error).retryAfterMs ?? 0, LEAST_PAUSE_MS)));
    }
    ask().catch(reportFault);
    return () => void (stopped = true);
  },
};

const endPause: Task = {
  when: (state) => state.openOrders.roadTimesPauseMs !== null,
  start: (dispatch, getState) =>
    dispatch(after(getState().openOrders.roadTimesPauseMs ?? 0, roadTimesPaused(null))),
};

export const roadTimeTasks = [askRoadTimes, endPause];
