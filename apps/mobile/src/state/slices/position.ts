import type { Point } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { LocationAccess, LocationProblem } from "../../services/types";
import { keepUnchanged } from "../keepUnchanged";

export interface Fix {
  point: Point;
  /** By the server's clock. */
  at: number;
}

interface PositionState {
  /** Null until the phone has been asked. */
  access: LocationAccess | null;
  fix: Fix | null;
  problem: LocationProblem | null;
  /** The last fix that the server took. */
  reported: Fix | null;
  /** Going online is waiting for a fix. */
  goingOnline: boolean;
}

const initialState: PositionState = {
  access: null,
  fix: null,
  problem: null,
  reported: null,
  goingOnline: false,
};

export const position = createSlice({
  name: "position",
  initialState,
  reducers: {
    accessChecked(state, { payload }: PayloadAction<LocationAccess>) {
      state.access = payload;
    },
    fixTaken(state, { payload }: PayloadAction<Fix>) {
      state.fix = keepUnchanged(state.fix, payload);
      state.problem = null;
    },
    fixFailed(state, { payload }: PayloadAction<LocationProblem>) {
      state.problem = payload;
    },
    fixForgotten(state) {
      state.fix = null;
      state.problem = null;
    },
    goingOnlineSet(state, { payload }: PayloadAction<boolean>) {
      state.goingOnline = payload;
    },
    fixReported(state, { payload }: PayloadAction<Fix | null>) {
      state.reported = payload;
    },
  },
});

export const { accessChecked, fixTaken, fixFailed, fixForgotten, fixReported, goingOnlineSet } =
  position.actions;
