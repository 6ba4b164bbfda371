import type { Fix, Point } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { LocationAccess, LocationProblem } from "../../services/types";
import { keepUnchanged } from "../keepUnchanged";

interface Report {
  point: Point;
  /** By the server's clock. */
  at: number;
}

interface PositionState {
  /** Null until the phone has been asked. */
  access: LocationAccess | null;
  fix: Fix | null;
  /** Where `fix` is: the same object for as long as the phone stands still. */
  point: Point | null;
  problem: LocationProblem | null;
  /** The last fix that the server took. */
  reported: Report | null;
  /** A later one didn't get through. */
  reportFailed: boolean;
  /** Going online is waiting for a fix. */
  goingOnline: boolean;
}

const initialState: PositionState = {
  access: null,
  fix: null,
  point: null,
  problem: null,
  reported: null,
  reportFailed: false,
  goingOnline: false,
};

export const position = createSlice({
  name: "position",
  initialState,
  reducers: {
    accessChecked(state, { payload }: PayloadAction<LocationAccess>) {
      state.access = payload;
    },
    fixTaken(state, { payload: fix }: PayloadAction<Fix>) {
      state.fix = fix;
      state.point = keepUnchanged(state.point, { lat: fix.lat, lng: fix.lng });
      state.problem = null;
    },
    fixFailed(state, { payload }: PayloadAction<LocationProblem>) {
      state.problem = payload;
    },
    locationSwitched: ({ reported }) => ({ ...initialState, reported }),
    goingOnlineSet(state, { payload }: PayloadAction<boolean>) {
      state.goingOnline = payload;
    },
    fixReported(state, { payload }: PayloadAction<Report | null>) {
      state.reported = payload;
      state.reportFailed = false;
    },
    reportFailed(state) {
      state.reportFailed = true;
    },
  },
});

export const {
  accessChecked,
  fixTaken,
  fixFailed,
  locationSwitched,
  goingOnlineSet,
  fixReported,
  reportFailed,
} = position.actions;
