/** The demo's simulated position: switching to it, the road that it drives, and its wrong turn. */
import {
  decodePath,
  prepareRoute,
  straightLineKm,
  toPointPair,
  type Point,
} from "@ride-cargo/core";
import { createSelector, type Dispatch } from "@reduxjs/toolkit";
import { createSimulatedLocation } from "../services/simulatedLocation";
import { createSwitchedLocation } from "../services/switchedLocation";
import type { LocationService } from "../services/types";
import { UNTRACKED } from "./api";
import { providerApi } from "./providerApi";
import type { RootState } from "./reducer";
import { selectPreparedRoute, selectProgress, selectRegion } from "./selectors";
import { wrongTurnTaken } from "./slices/guidance";
import { noticeRaised } from "./slices/notices";
import { simulatedPointSet } from "./slices/phone";
import type { AppThunk, AsyncThunk } from "./store";

export const selectSimulating = (state: RootState) => state.phone.simulatedPoint !== null;

const selectWrongTurn = createSelector([(state: RootState) => state.guidance.wrongTurn], (route) =>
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
const CLEAR_OF_ROUTE_KM = 0.2;

/** Has the simulated position drive on, by real roads, to somewhere well off the route. */
export const takeWrongTurn = (): AsyncThunk => async (dispatch, getState) => {
  const isClear = (point: Point) =>
    selectPreparedRoute(getState())?.path.every(
      (at) => straightLineKm(at, point) > CLEAR_OF_ROUTE_KM,
    );

  for (const [north, east] of SIDES) {
    const progress = selectProgress(getState());
    if (!progress) return;
    const { point, heading } = progress;
    const aside = { lat: point.lat + north, lng: point.lng + east };
    const query = { from: toPointPair(point), to: toPointPair(aside), heading };
    const { data: route } = await dispatch(
      providerApi.endpoints.routeLeg.initiate(query, UNTRACKED),
    );
    if (route && decodePath(route.polyline).slice(-1).every(isClear))
      return void dispatch(wrongTurnTaken(route));
  }
  dispatch(
    noticeRaised({
      topic: "wrong-turn",
      title: "No wrong turn here",
      body: "Try again further on.",
      lasting: false,
    }),
  );
};
