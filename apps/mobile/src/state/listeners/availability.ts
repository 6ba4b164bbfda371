/** When the app itself puts a provider in Drive mode, online or offline. */
import { HOUR_MS, MINUTE_MS } from "@ride-cargo/core";
import { bookingBegan, orderChanged, orderReceived } from "../events";
import type { RootState } from "../reducer";
import { selectActiveJob } from "../selectors";
import { activitySeen, onlineSet } from "../slices/availability";
import { listed } from "../slices/openOrders";
import { modeChosen } from "../slices/session";
import type { StartListening } from "./types";

const AWAY_MS = HOUR_MS;

const idleMs = (state: RootState) => Math.abs(Date.now() - state.availability.activeAt);

export function addAvailabilityListeners(startListening: StartListening) {
  startListening({
    actionCreator: orderChanged,
    effect({ payload: { before, after } }, { dispatch, getState }) {
      if (before?.id === after.id || selectActiveJob(getState())?.id !== after.id) return;
      dispatch(modeChosen("provider"));
      dispatch(onlineSet(true));
    },
  });

  startListening({
    actionCreator: bookingBegan,
    effect: (_, { dispatch }) => void dispatch(modeChosen("provider")),
  });

  // Only the server's word counts as work: a saved job may have ended overnight.
  startListening({
    predicate: (action, state) =>
      (listed.match(action) ||
        (orderReceived.match(action) && action.payload.order.id === selectActiveJob(state)?.id)) &&
      idleMs(state) > MINUTE_MS,
    effect: (_, { dispatch }) => void dispatch(activitySeen(Date.now())),
  });

  // Only a job under way keeps a driver online in customer mode, or after a long time away.
  startListening({
    predicate: (_, state) =>
      state.availability.online &&
      (state.session.mode === "customer" || idleMs(state) > AWAY_MS) &&
      !selectActiveJob(state),
    effect: (_, { dispatch }) => void dispatch(onlineSet(false)),
  });
}
