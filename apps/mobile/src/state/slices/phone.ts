/** What belongs to this phone and outlives any account. */
import type { Point, Region } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { HintId } from "../../wording/hints";
import { api } from "../api";
import { keepUnchanged } from "../keepUnchanged";

interface PhoneState {
  region: Region | null;
  dismissedHints: Partial<Record<HintId, true>>;
  soundsOn: boolean;
  voiceMuted: boolean;
  /** Stands in for GPS, on a demo server only. */
  simulatedPoint: Point | null;
  /** Of accounts that signed out, until the server has heard of it. */
  tokensToRevoke: string[];
}

const initialState: PhoneState = {
  region: null,
  dismissedHints: {},
  soundsOn: true,
  voiceMuted: false,
  simulatedPoint: null,
  tokensToRevoke: [],
};

export const phone = createSlice({
  name: "phone",
  initialState,
  reducers: {
    hintDismissed(state, { payload }: PayloadAction<HintId>) {
      state.dismissedHints[payload] = true;
    },
    soundsSet(state, { payload }: PayloadAction<boolean>) {
      state.soundsOn = payload;
    },
    voiceMutedSet(state, { payload }: PayloadAction<boolean>) {
      state.voiceMuted = payload;
    },
    simulatedPointSet(state, { payload }: PayloadAction<Point | null>) {
      if (state.region?.demo) state.simulatedPoint = payload;
    },
    revocationQueued(state, { payload }: PayloadAction<string>) {
      state.tokensToRevoke.push(payload);
    },
    tokenRevoked(state, { payload }: PayloadAction<string>) {
      state.tokensToRevoke = state.tokensToRevoke.filter((token) => token !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(api.endpoints.region.matchFulfilled, (state, { payload: region }) => {
      state.region = keepUnchanged(state.region, region);
      if (!region.demo) state.simulatedPoint = null;
    }),
});

export const {
  hintDismissed,
  soundsSet,
  voiceMutedSet,
  simulatedPointSet,
  revocationQueued,
  tokenRevoked,
} = phone.actions;
