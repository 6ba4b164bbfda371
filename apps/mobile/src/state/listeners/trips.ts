import { roleSchema, type Order } from "@ride-cargo/core";
import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../api";
import { orderChanged, orderReceived } from "../events";
import { serverTime } from "../selectors";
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
      if (userId && heldAnOrder(action))
        dispatch(orderReceived({ order: action.payload, userId, now: serverTime(getState()) }));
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
}
