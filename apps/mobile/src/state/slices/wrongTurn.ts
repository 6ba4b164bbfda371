/** The road that the demo's simulated position takes in place of the route, until there is a new one. */
import type { GuidedRoute } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { legRefused, legRouted } from "./trips";

export const wrongTurn = createSlice({
  name: "wrongTurn",
  initialState: null as GuidedRoute | null,
  reducers: { wrongTurnTaken: (_, { payload }: PayloadAction<GuidedRoute>) => payload },
  extraReducers: (builder) =>
    builder.addCase(legRouted, () => null).addCase(legRefused, () => null),
});

export const { wrongTurnTaken } = wrongTurn.actions;
