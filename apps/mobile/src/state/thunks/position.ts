import type { Point } from "@ride-cargo/core";
import { selectRegion, serverTime } from "../selectors";
import { onlineSet } from "../slices/availability";
import { simulatedPointSet } from "../slices/phone";
import {
  accessChecked,
  fixFailed,
  fixForgotten,
  fixTaken,
  goingOnlineSet,
  type Fix,
} from "../slices/position";
import type { AppThunk } from "../store";

export const takeFix =
  (point: Point): AppThunk<Fix> =>
  (dispatch, getState) =>
    dispatch(fixTaken({ point, at: serverTime(getState()) })).payload;

/** A new fix, or null with the reason left in the state. It never prompts. */
export const locate =
  (): AppThunk<Promise<Fix | null>> =>
  async (dispatch, getState, { location }) => {
    const held = getState().position.fix;
    const found = getState().phone.simulatedPoint ? null : await location.locate();
    // Read again, as the simulation may have been switched on while the phone searched.
    const point =
      getState().phone.simulatedPoint ?? (found && "point" in found ? found.point : null);
    if (point) return dispatch(takeFix(point));
    if (!found || !("problem" in found)) return null;
    // The watcher may have found what this request could not.
    const { fix } = getState().position;
    if (found.problem === "no_signal" && fix && fix !== held) return fix;
    dispatch(fixFailed(found.problem));
    return null;
  };

/** Resolves to whether there is any point in locating, if only to learn why it fails. */
export const checkAccess =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { location }) => {
    const access = dispatch(accessChecked(await location.access())).payload;
    return access !== "unasked" || getState().phone.simulatedPoint !== null;
  };

/** Raises the phone's own prompt, so it comes only after the explainer. */
export const askForLocation =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { location }) => {
    dispatch(accessChecked(await location.ask()));
  };

/** Online only with a position in hand; otherwise `position.problem` says why not. */
export const switchOnline = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(goingOnlineSet(true));
  const fix = await dispatch(locate()).finally(() => dispatch(goingOnlineSet(false)));
  if (fix && getState().session.mode === "provider") dispatch(onlineSet(true));
};

export const simulatePosition =
  (on: boolean): AppThunk =>
  (dispatch, getState) => {
    dispatch(simulatedPointSet(on ? (selectRegion(getState())?.center ?? null) : null));
    dispatch(fixForgotten());
    const point = getState().phone.simulatedPoint;
    if (point) dispatch(takeFix(point));
  };
