import { isJob, roleSchema, type Order } from "@ride-cargo/core";
import { isAnyOf } from "@reduxjs/toolkit";
import { customerNews, providerNews } from "../../wording/statusNews";
import { api } from "../api";
import { orderChanged, orderReceived } from "../events";
import { selectJob } from "../selectors";
import { onlineSet } from "../slices/availability";
import { noticeRead } from "../slices/notices";
import { modeChosen } from "../slices/session";
import { orderClosed } from "../slices/trips";
import type { StartListening } from "./types";

const { order, pollOrder, placeOrder, acceptOrder, changeStatus } = api.endpoints;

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

export function addTripListeners(startListening: StartListening) {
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
      const held = getOriginalState().trips.latest;
      for (const role of roleSchema.options) {
        const [before, after] = [held[role], getState().trips.latest[role]];
        if (after && hasNews(before, after)) dispatch(orderChanged({ role, before, after }));
      }
    },
  });

  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, before, after } }, { dispatch, extra: { push } }) {
      if (role !== "customer" || before?.id !== after.id) return;
      const ownCancel = after.cancelledBy === "customer";
      if (ownCancel) dispatch(orderClosed(after.id));
      const lasting = after.status === "expired" || (after.status === "cancelled" && !ownCancel);
      push.deliver({ topic: after.id, lasting, ...customerNews(after) });
    },
  });

  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, before, after } }, { dispatch, extra: { push } }) {
      if (role !== "provider") return;
      if (before?.id !== after.id && isJob(after.status)) {
        dispatch(modeChosen("provider"));
        dispatch(onlineSet(true));
      }
      const news = providerNews(after);
      const lasting = after.status === "cancelled" && after.cancelledBy !== "provider";
      if (news) push.deliver({ topic: after.id, lasting, ...news });
    },
  });

  // Only a job keeps a driver online in customer mode.
  startListening({
    predicate: (_, state) =>
      state.availability.online && state.session.mode === "customer" && !selectJob(state),
    effect: (_, { dispatch }) => void dispatch(onlineSet(false)),
  });

  startListening({
    actionCreator: orderClosed,
    effect: ({ payload: id }, { dispatch }) => void dispatch(noticeRead(id)),
  });
}
