/** The provider's takings as last heard, day by day, to show with no connection too. */
import type { DayTakings } from "@ride-cargo/core";
import { createSlice } from "@reduxjs/toolkit";
import { keepUnchanged } from "../keepUnchanged";
import { providerApi } from "../providerApi";

interface TakingsState {
  currency: string;
  timeZone: string;
  /** Oldest first. */
  days: DayTakings[];
}

const KEPT_DAYS = 8 * 7;

const initialState: TakingsState = { currency: "", timeZone: "", days: [] };

export const takings = createSlice({
  name: "takings",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      providerApi.endpoints.takingsByDay.matchFulfilled,
      (state, { payload, meta }) => {
        const { currency } = payload;
        const { timeZone } = meta.arg.originalArgs.query;
        const comparable = state.currency === currency && state.timeZone === timeZone;
        const others = (comparable ? state.days : [])
          .filter((held) => !payload.days.some(({ date }) => date === held.date))
          .slice(-KEPT_DAYS)
          .map((day) => ({ ...day }));
        const days = [...others, ...payload.days].sort((a, b) => a.date.localeCompare(b.date));
        return keepUnchanged(state, { currency, timeZone, days });
      },
    ),
});
