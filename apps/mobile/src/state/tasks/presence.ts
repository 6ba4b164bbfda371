import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { checkAccess, locate, takeFix } from "../thunks/position";
import { isRetryable, toFailure } from "../failures";
import type { RootState } from "../reducer";
import { selectSharing, selectSignedIn, serverTime } from "../selectors";
import { positionErased } from "../slices/availability";
import { fixReported } from "../slices/position";
import { canCall, canPoll, every, type Task } from "./task";

/** A watcher falls silent when parked; past this age the phone is asked outright. */
const FRESH_FIX_MS = 5 * SECOND_MS;

const sharingInForeground = (state: RootState) =>
  selectSharing(state) && state.connection.isForeground;

const isSending = (state: RootState) => canPoll(state) && selectSharing(state);

/** The server ignores a report that seems older than the last, so one is redone if the clock was wrong. */
const clockOf = ({ connection }: RootState) => `clock ${connection.clockResets}`;

const findMe: Task = {
  when: (state) =>
    selectSignedIn(state) &&
    state.connection.isForeground &&
    `${state.position.access}:${state.phone.simulatedPoint !== null}`,
  start: every(30 * SECOND_MS, async (dispatch, getState) => {
    if ((await dispatch(checkAccess())) && !isSending(getState())) await dispatch(locate());
  }),
};

const watchPosition: Task = {
  when: (state) =>
    sharingInForeground(state) &&
    state.position.access === "granted" &&
    !state.phone.simulatedPoint &&
    // A watch opened while location was off never starts, so it is opened again afterwards.
    state.position.problem !== "switched_off",
  start: (dispatch, _, { location }) => location.watch((point) => dispatch(takeFix(point))),
};

const stayAwake: Task = {
  when: sharingInForeground,
  start: (_, __, { device }) => device.keepAwake(),
};

const sendPosition: Task = {
  when: (state) => isSending(state) && clockOf(state),
  start: every(TIMING.presenceMs, async (dispatch, getState) => {
    const held = getState().position.fix;
    const clock = clockOf(getState());
    const fresh = held && Math.abs(serverTime(getState()) - held.at) < FRESH_FIX_MS;
    const fix = fresh ? held : await dispatch(locate());
    if (!fix || !selectSharing(getState())) return;
    const body = {
      online: true as const,
      ...fix.point,
      recordedAt: new Date(fix.at).toISOString(),
    };
    const { error } = await dispatch(api.endpoints.reportPresence.initiate({ body }, UNTRACKED));
    if (!error && selectSharing(getState()) && clock === clockOf(getState()))
      dispatch(fixReported(fix));
  }),
};

const erasePosition: Task = {
  when: (state) =>
    canCall(state) && state.availability.positionGiven && !selectSharing(state) && clockOf(state),
  start: every(TIMING.pollMs, async (dispatch, getState) => {
    dispatch(fixReported(null));
    const clock = clockOf(getState());
    const body = {
      online: false as const,
      recordedAt: new Date(serverTime(getState())).toISOString(),
    };
    const { error } = await dispatch(api.endpoints.reportPresence.initiate({ body }, UNTRACKED));
    const settled = error ? !isRetryable(toFailure(error)) : clock === clockOf(getState());
    if (settled && !selectSharing(getState())) dispatch(positionErased());
  }),
};

export const presenceTasks = [findMe, watchPosition, stayAwake, sendPosition, erasePosition];
