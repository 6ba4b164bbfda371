import { MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import { api, REFETCH, UNTRACKED } from "../api";
import { isPassing, toFailure } from "../failures";
import { selectOffline } from "../selectors";
import { connectionLost, foregroundChanged } from "../slices/connection";
import { samplesReported } from "../slices/diagnostics";
import type { AppThunk } from "../store";
import { every, type Rhythm } from "./rhythm";

const PROBE_MS = 3 * SECOND_MS;

const probe: AppThunk<Promise<unknown>> = (dispatch) =>
  dispatch(api.endpoints.health.initiate({}, UNTRACKED));

const watchNetwork: Rhythm = {
  when: () => true,
  start: (dispatch, getState, { device }) =>
    device.onNetworkChange((connected) => {
      if (!connected) dispatch(connectionLost());
      else if (selectOffline(getState())) void dispatch(probe);
    }),
};

const watchForeground: Rhythm = {
  when: () => true,
  start: (dispatch, _, { device }) =>
    device.onForegroundChange((inFront) => {
      dispatch(foregroundChanged(inFront));
      dispatch(inFront ? api.internalActions.onFocus() : api.internalActions.onFocusLost());
    }),
};

const probeWhileInDoubt: Rhythm = {
  when: ({ connection }) => connection.link !== "online" && connection.inFront,
  start: every(PROBE_MS, probe),
};

const refetchAfterOutage: Rhythm = {
  when: selectOffline,
  start(dispatch) {
    dispatch(api.internalActions.onOffline());
    return () => dispatch(api.internalActions.onOnline());
  },
};

const loadRegion: Rhythm = {
  // Often until there is one; then now and again, as the operator may change it.
  when: (state) =>
    !selectOffline(state) && state.connection.inFront && (state.phone.region ? "known" : "unknown"),
  start: (dispatch, getState) =>
    dispatch(
      every(getState().phone.region ? 10 * MINUTE_MS : PROBE_MS, () =>
        dispatch(api.endpoints.region.initiate({}, REFETCH)),
      ),
    ),
};

const reportPerformance: Rhythm = {
  when: (state) => state.connection.inFront && state.diagnostics.length > 0,
  start(dispatch, getState, { device: { platform } }) {
    async function send() {
      const samples = getState().diagnostics;
      const { error } = await dispatch(
        api.endpoints.reportPerformance.initiate({ body: { platform, samples } }, UNTRACKED),
      );
      if (!error || !isPassing(toFailure(error))) dispatch(samplesReported(samples.length));
    }
    // Not at once: samples gather, and a struggling connection is left to the calls that matter.
    const timer = setInterval(() => void send(), 20 * SECOND_MS);
    return () => clearInterval(timer);
  },
};

export const connectionRhythms = [
  watchNetwork,
  watchForeground,
  probeWhileInDoubt,
  refetchAfterOutage,
  loadRegion,
  reportPerformance,
];
