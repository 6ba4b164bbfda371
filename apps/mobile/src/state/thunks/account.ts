import {
  newVehicleSchema,
  type CallInput,
  type Me,
  type NewVehicle,
  type ProfileChange,
} from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { forgetDeletedAccount } from "../deletedAccount";
import { signedIn, signedOut } from "../events";
import { ifUnanswered, toFailure, type CallFailure } from "../failures";
import { passwordChangeKeySet } from "../slices/drafts";
import { noticeRaised } from "../slices/notices";
import { revocationQueued } from "../slices/phone";
import { profileReceived } from "../slices/session";
import type { AppThunk, AsyncThunk } from "../store";
import { uploadPhoto } from "./photos";

export const announce = (title: string, body: string) =>
  noticeRaised({ topic: "done", title, body, lasting: false });

export const signIn =
  (body: CallInput<"signIn">["body"]): AsyncThunk =>
  async (dispatch) => {
    dispatch(signedIn(await dispatch(api.endpoints.signIn.initiate({ body }, UNTRACKED)).unwrap()));
  };

export const mailResetCode =
  (body: CallInput<"forgotPassword">["body"]): AsyncThunk =>
  (dispatch) =>
    dispatch(api.endpoints.forgotPassword.initiate({ body }, UNTRACKED)).unwrap();

/** A lost reply leaves the code or the old password used up. This header lets the retry succeed. */
const passwordChangeHeaders: AppThunk<{ "idempotency-key": string }> = (
  dispatch,
  getState,
  { device },
) => {
  const key = getState().drafts.passwordChangeKey ?? device.newId();
  dispatch(passwordChangeKeySet(key));
  return { "idempotency-key": key };
};

export const resetPassword =
  (body: CallInput<"resetPassword">["body"]): AsyncThunk =>
  async (dispatch) => {
    const headers = dispatch(passwordChangeHeaders);
    await dispatch(api.endpoints.resetPassword.initiate({ headers, body }, UNTRACKED)).unwrap();
    dispatch(passwordChangeKeySet(null));
    dispatch(announce("Password changed", "Sign in with your new password."));
  };

export const refreshProfile =
  (): AppThunk<Promise<Me | undefined>> => async (dispatch, getState) => {
    const before = getState().session.me;
    const { data: me } = await dispatch(api.endpoints.me.initiate({}, UNTRACKED));
    // An answer that was on its way during a change would put back what was changed.
    if (me && getState().session.me === before) dispatch(profileReceived(me));
    return me;
  };

/** Takes effect at once, offline too; the server hears of it when it can. */
export const signOut = (): AppThunk => (dispatch, getState) => {
  const { token } = getState().session;
  if (token) dispatch(revocationQueued(token));
  dispatch(signedOut());
};

const DELETION_UNANSWERED =
  "No answer came, so your account may be closed already. Try again to find out";

export const deleteMyData = (): AsyncThunk => async (dispatch, getState) => {
  const { error } = await dispatch(api.endpoints.requestDeletion.initiate({}, UNTRACKED));
  if (!error) return forgetDeletedAccount(dispatch);
  // A retry is refused because the account is gone, and the base query has then forgotten it.
  if (getState().session.me) throw ifUnanswered(toFailure(error), DELETION_UNANSWERED);
};

export const changeProfile =
  (change: ProfileChange): AsyncThunk =>
  async (dispatch) => {
    const body = {
      ...change,
      photoUrl: change.photoUrl && (await dispatch(uploadPhoto(change.photoUrl))),
    };
    const headers = change.password ? dispatch(passwordChangeHeaders) : {};
    await dispatch(api.endpoints.changeMe.initiate({ headers, body }, UNTRACKED)).unwrap();
    dispatch(passwordChangeKeySet(null));
    dispatch(announce("Saved", "Your details are up to date."));
  };

/** The server takes a vehicle whole, so what wasn't `edited` is sent as it stands there now. */
export const submitVehicle =
  (shown: NewVehicle, edited: Partial<NewVehicle> = shown): AsyncThunk =>
  async (dispatch, getState) => {
    const me =
      getState().session.me?.vehicle &&
      (await dispatch(api.endpoints.me.initiate({}, UNTRACKED)).unwrap());
    const details = { ...(me?.vehicle ? newVehicleSchema.parse(me.vehicle) : shown), ...edited };
    const body = { ...details, photoUrl: await dispatch(uploadPhoto(details.photoUrl)) };
    const vehicle = await dispatch(
      api.endpoints.submitVehicle.initiate({ body }, UNTRACKED),
    ).unwrap();
    if (vehicle.status !== "active") {
      const message = vehicle.rejectionReason ?? "The vehicle didn't pass its check";
      throw { httpStatus: 400, code: "invalid", message, fields: {} } satisfies CallFailure;
    }
    dispatch(announce("Your vehicle is active", "Choose Drive on Home to take orders."));
  };
