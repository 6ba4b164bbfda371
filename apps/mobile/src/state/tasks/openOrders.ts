import { isAvailable, LIMITS, MINUTE_MS, TIMING, type OpenOrder } from "@ride-cargo/core";
import type { PushMessage } from "../../services/push";
import { fare, kindAndLoad } from "../../wording/orders";
import { api, UNTRACKED } from "../api";
import { toFailure } from "../failures";
import type { RootState } from "../reducer";
import { selectLooking, serverTime } from "../selectors";
import { openOrdersCleared, listed, refreshFailed, seenIdOf } from "../slices/openOrders";
import { reportFailed } from "../slices/position";
import { canPoll, every, type Task } from "./task";

const FILTERS = {
  all: {},
  passenger: { kind: "passenger" },
  cargo: { kind: "cargo" },
  later: { when: "later" },
} as const;

const choiceOf = ({ availability }: RootState) => `${availability.filter}:${availability.sort}`;

/** The position that the server matches on, if it is still fresh enough to be matched. */
function matchedPoint(state: RootState) {
  const { reported } = state.position;
  if (!reported) return null;
  return isAvailable(
    { online: true, ...reported.point, recordedAt: reported.at },
    serverTime(state),
  )
    ? reported.point
    : null;
}

const newOrdersMessage = (first: OpenOrder, count: number): PushMessage => ({
  topic: "new-order",
  title: count === 1 ? "New order" : `${count} new orders`,
  body: `${fare(first)} · ${kindAndLoad(first)}`,
  lasting: false,
  sound: "newOrder",
  offer: first,
});

const refreshOpenOrders: Task = {
  when: (state) =>
    canPoll(state) && selectLooking(state) && matchedPoint(state) !== null && choiceOf(state),
  start: every(TIMING.pollMs, async (dispatch, getState, { push }) => {
    const asked = getState();
    const point = matchedPoint(asked);
    if (!point) return;
    const { filter, sort } = asked.availability;
    const query = { ...point, sort, ...FILTERS[filter] };
    const askedAt = performance.now();
    const { data: orders, error } = await dispatch(
      api.endpoints.openOrders.initiate({ query }, UNTRACKED),
    );

    const { listing, seenIds } = getState().openOrders;
    const choice = choiceOf(asked);
    const overtaken = choice !== choiceOf(getState()) || askedAt < (listing?.askedAt ?? 0);
    if (overtaken || !selectLooking(getState())) return;
    if (error && toFailure(error).code === "offline") dispatch(reportFailed());
    if (!orders) return dispatch(refreshFailed());
    dispatch(listed({ orders, choice, askedAt }));

    // The first answer, and the first under a new filter, hold nothing that just arrived.
    if (listing?.choice !== choice) return;
    // On a full list, an old order also moves up whenever another is taken.
    const since =
      listing.orders.length < LIMITS.openOrdersListed ? 0 : serverTime(getState()) - MINUTE_MS;
    const arrivals = orders.filter(
      (order) =>
        !seenIds.includes(seenIdOf(order)) &&
        Date.parse(order.reopenedAt ?? order.createdAt) > since,
    );
    if (arrivals[0]) push.deliver(newOrdersMessage(arrivals[0], arrivals.length));
  }),
};

/** A list outlasts a lost connection, but not a lost position: nothing on it could be accepted. */
const clearOpenOrdersAfterwards: Task = {
  when: (state) =>
    selectLooking(state) && (state.position.problem === null || matchedPoint(state) !== null),
  start: (dispatch) => () => dispatch(openOrdersCleared()),
};

export const openOrderTasks = [refreshOpenOrders, clearOpenOrdersAfterwards];
