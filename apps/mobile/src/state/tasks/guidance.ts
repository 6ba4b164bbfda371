import { isPrecise, SECOND_MS, straightLineKm, TIMING, toPointPair } from "@ride-cargo/core";
import { UNTRACKED } from "../api";
import { isRetryable, toFailure } from "../failures";
import { providerApi } from "../providerApi";
import type { RootState } from "../reducer";
import {
  nextStopOf,
  selectActiveJob,
  selectGuidanceStatus,
  selectHeading,
  selectLeg,
  selectLegKey,
  selectPoint,
} from "../selectors";
import { gpsLostSet } from "../slices/guidance";
import { legRefused, legRouted } from "../slices/trips";
import { FRESH_FIX_MS, freshFix } from "../thunks/position";
import { after, canPoll, every, type Task } from "./task";

/** How far to move before asking again from a spot that had no route. */
const RETRY_AFTER_KM = 0.1;
/** Time for two requests for a fix, should the watcher be silent. */
const GPS_LOST_MS = 2 * FRESH_FIX_MS + 2 * SECOND_MS;

function needsRoute(state: RootState): boolean {
  const [leg, point, status] = [selectLeg(state), selectPoint(state), selectGuidanceStatus(state)];
  if (!point) return false;
  if (leg?.refusal && status === "noRoute")
    return straightLineKm(leg.refusal.point, point) > RETRY_AFTER_KM;
  return leg
    ? status === "rerouting" || status === "offRoute"
    : status !== null && status !== "atStop";
}

const routeLeg: Task = {
  when: (state) => canPoll(state) && needsRoute(state) && selectLegKey(state),
  start: every(TIMING.pollMs, async (dispatch, getState) => {
    const asked = getState();
    const [job, origin, key] = [selectActiveJob(asked), selectPoint(asked), selectLegKey(asked)];
    if (!job || !origin || !key) return;
    const stop = job[nextStopOf(job)];
    const heading = selectHeading(asked);
    const query = {
      from: toPointPair(origin),
      to: toPointPair(stop),
      heading,
    };
    const { data: route = null, error } = await dispatch(
      providerApi.endpoints.routeLeg.initiate(query, UNTRACKED),
    );

    const failure = error && toFailure(error);
    if (failure && (isRetryable(failure) || failure.code === "unauthorized")) return;
    // A slow answer is of no use once another has come, or the driver is back on the route.
    const state = getState();
    if (
      key !== selectLegKey(state) ||
      selectLeg(state)?.origin !== selectLeg(asked)?.origin ||
      !needsRoute(state)
    )
      return;
    dispatch(
      failure
        ? legRefused({ key, point: origin, message: failure.message })
        : legRouted({ key, origin, route }),
    );
  }),
};

const isGuiding = (state: RootState) =>
  selectActiveJob(state) !== null && state.connection.isForeground;

const keepFixFresh: Task = {
  when: (state) => isGuiding(state) && state.position.access === "granted",
  start: every(FRESH_FIX_MS, freshFix()),
};

const noticeLostGps: Task = {
  when(state) {
    const { fix } = state.position;
    return isGuiding(state) && (fix && isPrecise(fix) ? String(fix.at) : "none");
  },
  start: after(GPS_LOST_MS, gpsLostSet(true)),
};

export const guidanceTasks = [routeLeg, keepFixFresh, noticeLostGps];
