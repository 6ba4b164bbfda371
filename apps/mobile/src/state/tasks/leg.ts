import {
  legTarget,
  pointAlong,
  TIMING,
  SECOND_MS,
  straightLineKm,
  toPointPair,
} from "@ride-cargo/core";
import { api, REFETCH } from "../api";
import { takeFix } from "../thunks/position";
import { toFailure } from "../failures";
import type { RootState } from "../reducer";
import { selectJob, selectLeg, selectLegKey, selectLegProgress, selectPoint } from "../selectors";
import { simulatedPointSet } from "../slices/phone";
import { legRouted } from "../slices/trips";
import { canPoll, every, type Task } from "./task";

/** How far to move before asking again from a spot that had no route. */
const RETRY_AFTER_KM = 0.1;
/** Brisk, so that a demo job takes a couple of minutes. */
const SIMULATED_KM_PER_SECOND = 0.035;

function needsRoute(state: RootState): boolean {
  const [leg, point] = [selectLeg(state), selectPoint(state)];
  if (!point || !selectLegKey(state)) return false;
  if (!leg) return true;
  return selectLegProgress(state)?.detoured ?? straightLineKm(leg.origin, point) > RETRY_AFTER_KM;
}

const routeLeg: Task = {
  when: (state) => canPoll(state) && needsRoute(state) && selectLegKey(state),
  start: every(TIMING.pollMs, async (dispatch, getState) => {
    const state = getState();
    const [job, origin, key] = [selectJob(state), selectPoint(state), selectLegKey(state)];
    const target = job && legTarget(job.status);
    if (!job || !target || !origin || !key) return;
    const query = { from: toPointPair(origin), to: toPointPair(job[target]) };
    const { data, error } = await dispatch(api.endpoints.route.initiate({ query }, REFETCH));
    if (key !== selectLegKey(getState())) return;
    if (data || toFailure(error).code === "no_route")
      dispatch(legRouted({ key, origin, route: data ?? null }));
  }),
};

const driveSimulatedPosition: Task = {
  when: (state) => state.phone.simulatedPoint !== null && selectLeg(state)?.route?.polyline,
  start(dispatch, getState) {
    const [start, ...rest] = selectLegProgress(getState())?.path ?? [];
    let drivenKm = 0;
    const timer = setInterval(() => {
      if (!start) return;
      drivenKm += SIMULATED_KM_PER_SECOND;
      const point = pointAlong([start, ...rest], drivenKm);
      dispatch(simulatedPointSet(point));
      dispatch(takeFix(point));
    }, SECOND_MS);
    return () => clearInterval(timer);
  },
};

export const legTasks = [routeLeg, driveSimulatedPosition];
