/** The provider's own choices: being online, and how the list is shown. */
import type { OpenOrderSort, OrderKind } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { api } from "../api";

interface AvailabilityState {
  online: boolean;
  kind: OrderKind | "all";
  sort: OpenOrderSort;
  /** The server may hold a position, which going offline must erase. */
  positionGiven: boolean;
}

const initialState: AvailabilityState = {
  online: false,
  kind: "all",
  sort: "nearest",
  positionGiven: false,
};

export const availability = createSlice({
  name: "availability",
  initialState,
  reducers: {
    onlineSet(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    listingChosen: (
      state,
      { payload }: PayloadAction<Partial<Pick<AvailabilityState, "kind" | "sort">>>,
    ) => ({
      ...state,
      ...payload,
    }),
    positionErased(state) {
      state.positionGiven = false;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(api.endpoints.reportPresence.matchPending, (state, { meta }) => {
      if (meta.arg.originalArgs.body.online) state.positionGiven = true;
    }),
});

export const { onlineSet, listingChosen, positionErased } = availability.actions;
