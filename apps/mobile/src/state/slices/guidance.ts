/** Where the driver is on the leg's route. It changes with every fix, so it isn't saved. */
import type { RouteProgress } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { legRouted } from "./trips";

interface GuidanceState {
  progress: RouteProgress | null;
  gpsLost: boolean;
}

const initialState: GuidanceState = { progress: null, gpsLost: false };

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
  },
  extraReducers: (builder) =>
    builder.addCase(legRouted, ({ gpsLost }) => ({ ...initialState, gpsLost })),
});

export const { progressMade, gpsLostSet } = guidance.actions;
