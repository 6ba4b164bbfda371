import type { Me, ProfileChange, Role } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { api } from "../api";
import { keepUnchanged } from "../keepUnchanged";
import { sessionExpired, signedIn } from "../events";

type Preferences = Pick<ProfileChange, "mode" | "pushToken">;

interface SessionState {
  token: string | null;
  /** Outlives an expired token, to tell whether the next sign-in is the same user's. */
  me: Me | null;
  /** Switches at once, offline too; the server follows. */
  mode: Role;
  unsent: Preferences;
  /** Full registration goes on to Vehicle Data. */
  vehicleWanted: boolean;
}

const initialState: SessionState = {
  token: null,
  me: null,
  mode: "customer",
  unsent: {},
  vehicleWanted: false,
};

function holdProfile(state: SessionState, { payload }: PayloadAction<Me>) {
  state.me = keepUnchanged(state.me, payload);
}

export const session = createSlice({
  name: "session",
  initialState,
  reducers: {
    profileReceived: holdProfile,
    modeChosen(state, { payload: mode }: PayloadAction<Role>) {
      if (state.mode !== mode) state.unsent.mode = mode;
      state.mode = mode;
    },
    pushRegistered(state, { payload }: PayloadAction<string | null>) {
      state.unsent.pushToken = payload;
    },
    preferencesSettled({ unsent }, { payload: sent }: PayloadAction<Preferences>) {
      if (unsent.mode === sent.mode) delete unsent.mode;
      if (unsent.pushToken === sent.pushToken) delete unsent.pushToken;
    },
    vehicleWantedSet(state, { payload }: PayloadAction<boolean>) {
      state.vehicleWanted = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_, { payload: { token, user } }) => ({
        ...initialState,
        token,
        me: user,
        mode: user.activeJobId ? "provider" : user.mode,
      }))
      .addCase(sessionExpired, (state) => {
        state.token = null;
      })
      .addMatcher(api.endpoints.changeMe.matchFulfilled, holdProfile)
      .addMatcher(api.endpoints.submitVehicle.matchFulfilled, ({ me }, { payload: vehicle }) => {
        if (me && vehicle.status === "active")
          Object.assign(me, { vehicle, registrationType: "full" });
      }),
});

export const { profileReceived, modeChosen, pushRegistered, preferencesSettled, vehicleWantedSet } =
  session.actions;
