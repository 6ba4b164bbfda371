import { LIMITS, type PerformanceSample } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const diagnostics = createSlice({
  name: "diagnostics",
  initialState: [] as PerformanceSample[],
  reducers: {
    sampled(samples, { payload }: PayloadAction<PerformanceSample>) {
      if (samples.length < LIMITS.performanceSamples) samples.push(payload);
    },
    samplesReported: (samples, { payload: count }: PayloadAction<number>) => samples.slice(count),
  },
});

export const { sampled, samplesReported } = diagnostics.actions;
