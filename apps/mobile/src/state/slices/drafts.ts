/** What has been typed or chosen but not yet sent. It never holds a password. */
import type { CallInput, OrderKind, SearchResult } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedIn } from "../events";

export type FormName = "registration" | "vehicle" | "profile" | "order" | `rating:${string}`;
export type TripEnd = "pickup" | "dropoff";

export interface Stop extends Omit<SearchResult, "unit"> {
  /** The customer put it there on the map. */
  pinned?: true;
}

interface TripDraft {
  kind: OrderKind;
  /** Null means "where I am". */
  pickup: Stop | null;
  dropoff: Stop | null;
}

/** The order that was last sent, until the app hears of one. */
export interface OrderAttempt {
  /** Sending this form again repeats the call exactly. Null once it was changed or refused. */
  form: string | null;
  call: CallInput<"placeOrder">;
}

/** Where a guest is in a flow that the phone may interrupt, for the camera or the mail app. */
export type GuestStep =
  | { name: "UserData"; params: { withVehicle: boolean } }
  | { name: "NewPassword"; params: { email: string } };

interface DraftsState {
  forms: Partial<Record<FormName, Record<string, unknown>>>;
  trip: TripDraft;
  attempt: OrderAttempt | null;
  /** Saved format 1 kept the draft of an order that was placed. It goes when that order ends. */
  placedOrderId: string | null;
  /** The form whose camera or gallery is open, in case Android ends the app meanwhile. */
  awaitingPhoto: FormName | null;
  guestStep: GuestStep | null;
  /** The address of a registration that was sent but not answered, and so may have an account. */
  unansweredEmail: string | null;
  /** Sent with a new password until that succeeds, so that the server knows a retry. */
  passwordChangeKey: string | null;
}

const initialState: DraftsState = {
  forms: {},
  trip: { kind: "passenger", pickup: null, dropoff: null },
  attempt: null,
  placedOrderId: null,
  awaitingPhoto: null,
  guestStep: null,
  unansweredEmail: null,
  passwordChangeKey: null,
};

const isSecret = (field: string) => /password/i.test(field);

function outdateAttempt({ attempt }: DraftsState) {
  if (attempt) attempt.form = null;
}

export const drafts = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    formEdited(
      state,
      { payload }: PayloadAction<{ form: FormName; values: Record<string, unknown> }>,
    ) {
      const kept = Object.entries(payload.values).filter(([field]) => !isSecret(field));
      state.forms[payload.form] = { ...state.forms[payload.form], ...Object.fromEntries(kept) };
      if (payload.form === "order") outdateAttempt(state);
    },
    formCleared(state, { payload }: PayloadAction<FormName>) {
      delete state.forms[payload];
    },
    tripEdited(state, { payload }: PayloadAction<Partial<TripDraft>>) {
      Object.assign(state.trip, payload);
      outdateAttempt(state);
    },
    tripCleared(state) {
      state.trip = initialState.trip;
      state.placedOrderId = null;
      delete state.forms.order;
    },
    attemptSet(state, { payload }: PayloadAction<OrderAttempt | null>) {
      state.attempt = payload;
    },
    attemptRefused: outdateAttempt,
    awaitingPhotoSet(state, { payload }: PayloadAction<FormName | null>) {
      state.awaitingPhoto = payload;
    },
    guestStepSet(state, { payload }: PayloadAction<GuestStep | null>) {
      state.guestStep = payload;
    },
    unansweredEmailSet(state, { payload }: PayloadAction<string | null>) {
      state.unansweredEmail = payload;
    },
    passwordChangeKeySet(state, { payload }: PayloadAction<string | null>) {
      state.passwordChangeKey = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state) => {
      delete state.forms.registration;
      state.guestStep = null;
      state.unansweredEmail = null;
    }),
});

export const {
  formEdited,
  formCleared,
  tripEdited,
  tripCleared,
  attemptSet,
  attemptRefused,
  awaitingPhotoSet,
  guestStepSet,
  unansweredEmailSet,
  passwordChangeKeySet,
} = drafts.actions;
