/** The demo's simulated position: switching to it, the road that it drives, and its wrong turn. */
import {
  metresBetween,
  positionAlong,
  prepareRoute,
  toPointPair,
  type PreparedRoute,
} from "@ride-cargo/core";
import { createSelector, type Dispatch } from "@reduxjs/toolkit";
import { createSimulatedLocation } from "../services/simulatedLocation";
import { createSwitchedLocation } from "../services/switchedLocation";
import type { LocationService } from "../services/types";
import { UNTRACKED } from "./api";
import { providerApi } from "./providerApi";
import type { RootState } from "./reducer";
import { selectPreparedRoute, selectProgress, selectRegion } from "./selectors";
import { wrongTurnTaken } from "./slices/wrongTurn";
import { noticeRaised } from "./slices/notices";
import { simulatedPointSet } from "./slices/phone";
import type { AppThunk, AsyncThunk } from "./store";

export const selectSimulating = (state: RootState) => state.phone.simulatedPoint !== null;

const selectWrongTurn = createSelector([(state: RootState) => state.wrongTurn], (route) =>
  route?.steps[0] ? prepareRoute(route, route.steps[0]) : null,
);

/** The phone's own service, or the simulated one while that is switched on. */
export function withSimulation(
  real: LocationService,
  getState: () => RootState,
  dispatch: Dispatch,
) {
  const simulated = createSimulatedLocation({
    point: () => getState().phone.simulatedPoint,
    route: () => selectWrongTurn(getState()) ?? selectPreparedRoute(getState()),
    moveTo: (point) => dispatch(simulatedPointSet(point)),
  });
  return createSwitchedLocation(() => (selectSimulating(getState()) ? simulated : real));
}

export const simulatePosition =
  (on: boolean): AppThunk =>
  (dispatch, getState) =>
    void dispatch(simulatedPointSet(on ? (selectRegion(getState())?.center ?? null) : null));

/** Some 500 m to each side, in degrees. */
const SIDES = [
  [0.005, 0],
  [0, 0.008],
  [-0.005, 0],
  [0, -0.008],
] as const;
const OFF_ROUTE_M = 100;
const SAMPLE_M = 20;

/** How far `detour` runs before it is well off `route`. Infinity if it never is. */
function partsAfter(detour: PreparedRoute, route: PreparedRoute) {
  const sample = (line: PreparedRoute) =>
    Array.from(
      { length: line.lengthM / SAMPLE_M + 1 },
      (_, i) => positionAlong(line, i * SAMPLE_M).point,
    );
  const road = sample(route);
  const index = sample(detour).findIndex((point) =>
    road.every((at) => metresBetween(at, point) > OFF_ROUTE_M),
  );
  return index < 0 ? Infinity : index * SAMPLE_M;
}

/** Has the simulated position leave the route, by a real road, as soon as it can. */
export const takeWrongTurn = (): AsyncThunk => async (dispatch, getState) => {
  const [route, progress] = [selectPreparedRoute(getState()), selectProgress(getState())];
  if (!route || !progress) return;
  const { point, heading } = progress;
  const answers = await Promise.all(
    SIDES.map(([north, east]) => {
      const to = toPointPair({ lat: point.lat + north, lng: point.lng + east });
      return dispatch(
        providerApi.endpoints.routeLeg.initiate(
          { from: toPointPair(point), to, heading },
          UNTRACKED,
        ),
      );
    }),
  );
  const [soonest] = answers
    .flatMap(({ data }) =>
      data ? { detour: data, afterM: partsAfter(prepareRoute(data, point), route) } : [],
    )
    .filter(({ afterM }) => afterM < Infinity)
    .sort((a, b) => a.afterM - b.afterM);
  dispatch(
    soonest
      ? wrongTurnTaken(soonest.detour)
      : noticeRaised({
          topic: "wrong-turn",
          title: "No wrong turn here",
          body: "Try again further on.",
          lasting: false,
        }),
  );
};
