/** Where the driver is on the leg's route. It changes with every fix, so it isn't saved. */
import type { GuidedRoute, RouteProgress } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { legRouted } from "./trips";

interface GuidanceState {
  progress: RouteProgress | null;
  gpsLost: boolean;
  /** The road that the demo's simulated position takes in place of the route. */
  wrongTurn: GuidedRoute | null;
}

const initialState: GuidanceState = { progress: null, gpsLost: false, wrongTurn: null };

export const guidance = createSlice({
  name: "guidance",
  initialState,
  reducers: {
    progressMade(state, { payload }: PayloadAction<RouteProgress>) {
      state.progress = payload;
    },
    gpsLostSet(state, { payload }: PayloadAction<boolean>) {
      state.gpsLost = payload;
    },
    wrongTurnTaken(state, { payload }: PayloadAction<GuidedRoute>) {
      state.wrongTurn = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(legRouted, ({ gpsLost }) => ({ ...initialState, gpsLost })),
});

export const { progressMade, gpsLostSet, wrongTurnTaken } = guidance.actions;
