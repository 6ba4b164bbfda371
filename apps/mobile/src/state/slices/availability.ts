/** The provider's own choices: being online, and how the list is shown. */
import type { OpenOrderSort, OrderKind } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { api } from "../api";

export type OpenOrderFilter = "all" | OrderKind | "later";

interface AvailabilityState {
  online: boolean;
  /** When the driver was last at work, by the phone's clock. */
  activeAt: number;
  filter: OpenOrderFilter;
  sort: OpenOrderSort;
  /** The server may hold a position, which going offline must erase. */
  positionGiven: boolean;
}

const initialState: AvailabilityState = {
  online: false,
  activeAt: 0,
  filter: "all",
  sort: "nearest",
  positionGiven: false,
};

export const availability = createSlice({
  name: "availability",
  initialState,
  reducers: {
    onlineSet: {
      prepare: (online: boolean) => ({ payload: { online, activeAt: Date.now() } }),
      reducer(state, { payload }: PayloadAction<Pick<AvailabilityState, "online" | "activeAt">>) {
        Object.assign(state, payload);
      },
    },
    activitySeen(state, { payload: now }: PayloadAction<number>) {
      state.activeAt = now;
    },
    listingChosen(
      state,
      { payload }: PayloadAction<Partial<Pick<AvailabilityState, "filter" | "sort">>>,
    ) {
      Object.assign(state, payload);
    },
    positionErased(state) {
      state.positionGiven = false;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(api.endpoints.reportPresence.matchPending, (state, { meta }) => {
      if (meta.arg.originalArgs.body.online) state.positionGiven = true;
    }),
});

export const { onlineSet, activitySeen, listingChosen, positionErased } = availability.actions;
