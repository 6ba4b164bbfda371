/** What has been typed or chosen but not yet sent. It never holds a password. */
import type { CallInput, OrderKind, Place } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedIn } from "../events";

export type FormName = "registration" | "vehicle" | "profile" | "order" | "rating";
export type TripEnd = "pickup" | "dropoff";

interface TripDraft {
  kind: OrderKind;
  /** Null means "where I am". */
  pickup: Place | null;
  dropoff: Place | null;
}

/** An order that was sent but not answered. Sending the same form again repeats it exactly. */
interface OrderAttempt {
  form: string;
  call: CallInput<"placeOrder">;
}

interface DraftsState {
  forms: Partial<Record<FormName, Record<string, unknown>>>;
  trip: TripDraft;
  attempt: OrderAttempt | null;
  /** The form whose camera or gallery is open, in case Android ends the app meanwhile. */
  awaitingPhoto: FormName | null;
}

const initialState: DraftsState = {
  forms: {},
  trip: { kind: "passenger", pickup: null, dropoff: null },
  attempt: null,
  awaitingPhoto: null,
};

const isSecret = (field: string) => /password/i.test(field);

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
    },
    formCleared(state, { payload }: PayloadAction<FormName>) {
      delete state.forms[payload];
    },
    tripEdited(state, { payload }: PayloadAction<Partial<TripDraft>>) {
      Object.assign(state.trip, payload);
      // A price typed for one trip is no offer for another.
      delete state.forms.order?.offeredPrice;
    },
    /** Placed: the rest stays, to be ordered again if nobody accepts. */
    orderPlaced(state) {
      state.attempt = null;
      delete state.forms.order?.scheduledAt;
    },
    tripFinished(state) {
      state.trip = initialState.trip;
      state.attempt = null;
      delete state.forms.order;
      delete state.forms.rating;
    },
    attemptSet(state, { payload }: PayloadAction<OrderAttempt | null>) {
      state.attempt = payload;
    },
    awaitingPhotoSet(state, { payload }: PayloadAction<FormName | null>) {
      state.awaitingPhoto = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state) => {
      delete state.forms.registration;
    }),
});

export const {
  formEdited,
  formCleared,
  tripEdited,
  orderPlaced,
  tripFinished,
  attemptSet,
  awaitingPhotoSet,
} = drafts.actions;
