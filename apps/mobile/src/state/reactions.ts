/** What follows from a change of state, whichever screen is showing. */
import { isActive, isJob, type Order } from "@ride-cargo/core";
import { createListenerMiddleware, isAnyOf, type Dispatch } from "@reduxjs/toolkit";
import type { Services } from "../services/types";
import { customerNews, providerNews } from "../wording/statusNews";
import { api } from "./api";
import { orderReceived, sessionExpired, signedOut } from "./events";
import type { RootState } from "./reducer";
import { selectJob } from "./selectors";
import { orderPlaced, tripFinished } from "./slices/drafts";
import { onlineSet } from "./slices/duty";
import { noticeRead } from "./slices/notices";
import { modeChosen } from "./slices/session";
import { orderClosed } from "./slices/trips";

const { order, pollOrder, placeOrder, acceptOrder, changeStatus } = api.endpoints;
const { rateTrip, changeMe, submitVehicle } = api.endpoints;

const heldAnOrder = isAnyOf(
  order.matchFulfilled,
  pollOrder.matchFulfilled,
  placeOrder.matchFulfilled,
  acceptOrder.matchFulfilled,
  changeStatus.matchFulfilled,
);

const hasNews = (before: Order | null, after: Order) =>
  before?.id !== after.id ||
  before.status !== after.status ||
  before.reopenedAt !== after.reopenedAt;

function followOrder(before: Order | null, after: Order, dispatch: Dispatch, { push }: Services) {
  if (after.status === "completed") dispatch(tripFinished());
  if (before?.id !== after.id) {
    if (isActive(after.status)) dispatch(orderPlaced());
    return;
  }
  const ownCancel = after.cancelledBy === "customer";
  if (ownCancel) dispatch(orderClosed(after.id));
  const lasting = after.status === "expired" || (after.status === "cancelled" && !ownCancel);
  push.deliver({ topic: after.id, lasting, ...customerNews(after) });
}

function followJob(before: Order | null, after: Order, dispatch: Dispatch, { push }: Services) {
  if (before?.id !== after.id && isJob(after.status)) {
    dispatch(modeChosen("provider"));
    dispatch(onlineSet(true));
  }
  const news = providerNews(after);
  const lasting = after.status === "cancelled" && after.cancelledBy !== "provider";
  if (news) push.deliver({ topic: after.id, lasting, ...news });
}

export function createReactions(services: Services) {
  const { middleware, startListening } = createListenerMiddleware<RootState>();

  startListening({
    matcher: heldAnOrder,
    effect(action, { dispatch, getState }) {
      const userId = getState().session.me?.id;
      if (userId && heldAnOrder(action)) dispatch(orderReceived({ order: action.payload, userId }));
    },
  });

  startListening({
    actionCreator: orderReceived,
    effect(_, { dispatch, getState, getOriginalState }) {
      const before = getOriginalState().trips.latest;
      const after = getState().trips.latest;
      for (const [role, follow] of [
        ["customer", followOrder],
        ["provider", followJob],
      ] as const) {
        const trip = after[role];
        if (!trip || !hasNews(before[role], trip)) continue;
        follow(before[role], trip, dispatch, services);
        dispatch(api.util.invalidateTags(["Trips"]));
      }
    },
  });

  startListening({
    matcher: isAnyOf(changeMe.matchFulfilled, submitVehicle.matchFulfilled),
    // An answer still on its way would put back what was just changed.
    effect: (_, { dispatch }) => dispatch(api.util.getRunningQueryThunk("me", {}))?.abort(),
  });

  // Only a job keeps a driver online in customer mode.
  startListening({
    predicate: (_, state) =>
      state.duty.online && state.session.mode === "customer" && !selectJob(state),
    effect: (_, { dispatch }) => void dispatch(onlineSet(false)),
  });

  startListening({
    matcher: rateTrip.matchFulfilled,
    effect: (_, { dispatch }) => void dispatch(api.util.invalidateTags(["Trips"])),
  });

  startListening({
    actionCreator: orderClosed,
    effect: ({ payload: id }, { dispatch }) => void dispatch(noticeRead(id)),
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: (_, { dispatch }) => void dispatch(api.util.resetApiState()),
  });

  return middleware;
}
