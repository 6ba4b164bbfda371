import { MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { isRetryable, toFailure } from "../failures";
import { selectOffline } from "../selectors";
import { connectionLost, foregroundChanged } from "../slices/connection";
import { samplesReported } from "../slices/diagnostics";
import type { AppThunk } from "../store";
import { every, type Task } from "./task";

const PROBE_MS = 3 * SECOND_MS;

const probe: AppThunk<Promise<unknown>> = (dispatch) =>
  dispatch(api.endpoints.health.initiate({}, UNTRACKED));

const watchNetwork: Task = {
  when: () => true,
  start: (dispatch, getState, { device }) =>
    device.onNetworkChange((connected) => {
      if (!connected) dispatch(connectionLost());
      else if (selectOffline(getState())) void dispatch(probe);
    }),
};

const watchForeground: Task = {
  when: () => true,
  start: (dispatch, _, { device }) =>
    device.onForegroundChange((isForeground) => {
      dispatch(foregroundChanged(isForeground));
      dispatch(isForeground ? api.internalActions.onFocus() : api.internalActions.onFocusLost());
    }),
};

const probeWhileInDoubt: Task = {
  when: ({ connection }) => connection.link !== "online" && connection.isForeground,
  start: every(PROBE_MS, probe),
};

const refetchAfterOutage: Task = {
  when: selectOffline,
  start(dispatch) {
    dispatch(api.internalActions.onOffline());
    return () => dispatch(api.internalActions.onOnline());
  },
};

const loadRegion: Task = {
  // Often until there is one; then now and again, as the operator may change it.
  when: (state) =>
    !selectOffline(state) &&
    state.connection.isForeground &&
    (state.phone.region ? "known" : "unknown"),
  start: (dispatch, getState) =>
    dispatch(
      every(getState().phone.region ? 10 * MINUTE_MS : PROBE_MS, () =>
        dispatch(api.endpoints.region.initiate({}, UNTRACKED)),
      ),
    ),
};

const reportPerformance: Task = {
  when: (state) => state.connection.isForeground && state.diagnostics.length > 0,
  start(dispatch, getState, { device: { platform } }) {
    async function send() {
      const samples = getState().diagnostics;
      const { error } = await dispatch(
        api.endpoints.reportPerformance.initiate({ body: { platform, samples } }, UNTRACKED),
      );
      if (!error || !isRetryable(toFailure(error))) dispatch(samplesReported(samples.length));
    }
    // Not at once: samples gather, and a struggling connection is left to the calls that matter.
    const timer = setInterval(() => void send(), 20 * SECOND_MS);
    return () => clearInterval(timer);
  },
};

export const connectionTasks = [
  watchNetwork,
  watchForeground,
  probeWhileInDoubt,
  refetchAfterOutage,
  loadRegion,
  reportPerformance,
];
