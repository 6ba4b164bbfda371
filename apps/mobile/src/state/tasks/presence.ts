import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { checkAccess, freshFix, locate, takeFix } from "../thunks/position";
import { isRetryable, toFailure } from "../failures";
import type { RootState } from "../reducer";
import {
  ageOf,
  selectActiveJob,
  selectHeading,
  selectSharing,
  selectSignedIn,
  serverTime,
} from "../selectors";
import { positionErased } from "../slices/availability";
import { fixReported, reportFailed } from "../slices/position";
import { canCall, canPoll, every, type Task } from "./task";

const sharingInForeground = (state: RootState) =>
  selectSharing(state) && state.connection.isForeground;

const isSending = (state: RootState) => canPoll(state) && selectSharing(state);

/** The server ignores a report that seems older than the last, so one is redone if the clock was wrong. */
const clockOf = ({ connection }: RootState) => `clock ${connection.clockResets}`;

const findPosition: Task = {
  when: (state) =>
    selectSignedIn(state) && state.connection.isForeground && `${state.position.access}`,
  start: every(30 * SECOND_MS, async (dispatch, getState) => {
    if (!(await dispatch(checkAccess()))) return;
    if (!isSending(getState()) || !getState().position.fix) await dispatch(locate());
  }),
};

const purposeOf = (state: RootState) => (selectActiveJob(state) ? "guidance" : "presence");

const watchPosition: Task = {
  when: (state) =>
    sharingInForeground(state) &&
    state.position.access === "granted" &&
    // A watch opened while location was off never starts, so it is opened again afterwards.
    state.position.problem !== "switched_off" &&
    purposeOf(state),
  start: (dispatch, getState, { location }) =>
    location.watch((fix) => dispatch(takeFix(fix)), purposeOf(getState())),
};

const stayAwake: Task = {
  when: sharingInForeground,
  start: (_, __, { device }) => device.keepAwake(),
};

const sendPosition: Task = {
  when: (state) => isSending(state) && clockOf(state),
  start: every(TIMING.presenceMs, async (dispatch, getState) => {
    const clock = clockOf(getState());
    const fix = await dispatch(freshFix());
    const state = getState();
    if (!fix || !selectSharing(state)) return;
    const point = { lat: fix.lat, lng: fix.lng };
    const at = serverTime(state) - ageOf(state, fix);
    const heading = selectHeading(state);
    const body = {
      online: true as const,
      ...point,
      heading,
      recordedAt: new Date(at).toISOString(),
    };
    const { error } = await dispatch(api.endpoints.reportPresence.initiate({ body }, UNTRACKED));
    if (!selectSharing(getState()) || clock !== clockOf(getState())) return;
    if (!error) dispatch(fixReported({ point, at }));
    // Unless a later one has got through meanwhile.
    else if (getState().position.reported === state.position.reported) dispatch(reportFailed());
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

export const presenceTasks = [findPosition, watchPosition, stayAwake, sendPosition, erasePosition];
