import type { CallInput, Me, NewVehicle, ProfileChange } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { signedIn, signedOut } from "../events";
import type { CallFailure } from "../failures";
import { noticeRaised } from "../slices/notices";
import { revocationQueued } from "../slices/phone";
import { profileReceived, vehicleWantedSet } from "../slices/session";
import type { AppThunk, AsyncThunk } from "../store";
import { uploadPhoto } from "./photos";

export const announce = (title: string, body: string) =>
  noticeRaised({ topic: "done", title, body, lasting: false });

export const register =
  (details: CallInput<"register">["body"], withVehicle: boolean): AsyncThunk =>
  async (dispatch) => {
    const body = { ...details, photoUrl: await dispatch(uploadPhoto(details.photoUrl)) };
    dispatch(
      signedIn(await dispatch(api.endpoints.register.initiate({ body }, UNTRACKED)).unwrap()),
    );
    dispatch(vehicleWantedSet(withVehicle));
  };

export const signIn =
  (body: CallInput<"signIn">["body"]): AsyncThunk =>
  async (dispatch) => {
    dispatch(signedIn(await dispatch(api.endpoints.signIn.initiate({ body }, UNTRACKED)).unwrap()));
  };

export const mailResetCode =
  (body: CallInput<"forgotPassword">["body"]): AsyncThunk =>
  (dispatch) =>
    dispatch(api.endpoints.forgotPassword.initiate({ body }, UNTRACKED)).unwrap();

export const resetPassword =
  (body: CallInput<"resetPassword">["body"]): AsyncThunk =>
  async (dispatch) => {
    await dispatch(api.endpoints.resetPassword.initiate({ body }, UNTRACKED)).unwrap();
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

export const deleteMyData = (): AsyncThunk => async (dispatch) => {
  await dispatch(api.endpoints.requestDeletion.initiate({}, UNTRACKED)).unwrap();
  dispatch(signedOut());
  dispatch(announce("Your account is closed", "Your data will be removed within 30 days."));
};

export const changeProfile =
  (change: ProfileChange): AsyncThunk =>
  async (dispatch) => {
    const body = {
      ...change,
      photoUrl: change.photoUrl && (await dispatch(uploadPhoto(change.photoUrl))),
    };
    await dispatch(api.endpoints.changeMe.initiate({ body }, UNTRACKED)).unwrap();
    dispatch(announce("Saved", "Your details are up to date."));
  };

export const submitVehicle =
  (details: NewVehicle): AsyncThunk =>
  async (dispatch) => {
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
