import { isPrecise, SECOND_MS, TIMING, type Fix } from "@ride-cargo/core";
import type { RootState } from "../reducer";
import { ageOf, selectActiveJob } from "../selectors";
import { onlineSet } from "../slices/availability";
import { accessChecked, fixFailed, fixTaken, goingOnlineSet } from "../slices/position";
import type { AppThunk, AsyncThunk } from "../store";

/** A watcher may fall silent when parked; past this age the phone is asked outright. */
export const FRESH_FIX_MS = 5 * SECOND_MS;

/** A mast's position, as in a tunnel, will do for finding orders but would mislead a customer. */
const ROUGH_FIX_M = 150;

const isUsable = (state: RootState, fix: Fix) =>
  ageOf(state, fix) <= TIMING.staleAfterMs &&
  ((fix.accuracyM ?? 0) < ROUGH_FIX_M || !selectActiveJob(state));

/** A phone may hand over a cached fix after a newer one, or a rough one between two good ones. */
function outranks(state: RootState, held: Fix, fix: Fix) {
  if (ageOf(state, held) < ageOf(state, fix)) return true;
  return isPrecise(held) && !isPrecise(fix) && ageOf(state, held) < FRESH_FIX_MS;
}

export const takeFix =
  (fix: Fix): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const held = state.position.fix;
    if (isUsable(state, fix)) dispatch(fixTaken(held && outranks(state, held, fix) ? held : fix));
  };

/** The best fix to be had, or null with the reason left in the state. It never prompts. */
export const locate =
  (): AsyncThunk<Fix | null> =>
  async (dispatch, getState, { location }) => {
    const before = getState().position.fix;
    const found = await location.locate();
    if ("fix" in found && isUsable(getState(), found.fix)) {
      dispatch(takeFix(found.fix));
      return getState().position.fix;
    }
    const problem = "problem" in found ? found.problem : "no_signal";
    // The watcher may have found what this request could not.
    const { fix } = getState().position;
    if (problem === "no_signal" && fix && fix !== before) return fix;
    dispatch(fixFailed(problem));
    return null;
  };

export const freshFix = (): AsyncThunk<Fix | null> => async (dispatch, getState) => {
  const { fix } = getState().position;
  return fix && ageOf(getState(), fix) < FRESH_FIX_MS ? fix : dispatch(locate());
};

/** Resolves to whether there is any point in locating, if only to learn why it fails. */
export const checkAccess =
  (): AsyncThunk<boolean> =>
  async (dispatch, _, { location }) =>
    dispatch(accessChecked(await location.access())).payload !== "unasked";

/** Raises the phone's own prompt, so it comes only after the explainer. */
export const askForLocation =
  (): AsyncThunk =>
  async (dispatch, _, { location }) => {
    dispatch(accessChecked(await location.ask()));
  };

/** Online only with a position in hand; otherwise `position.problem` says why not. */
export const switchOnline = (): AsyncThunk => async (dispatch, getState) => {
  dispatch(goingOnlineSet(true));
  const fix = await dispatch(locate()).finally(() => dispatch(goingOnlineSet(false)));
  if (fix && getState().session.mode === "provider") dispatch(onlineSet(true));
};
