import type { CallInput, ProfileChange } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { signedIn } from "../events";
import { isRetryable, toFailure } from "../failures";
import { formEdited, unansweredEmailSet } from "../slices/drafts";
import { noticeRaised } from "../slices/notices";
import { vehicleWantedSet } from "../slices/session";
import type { AsyncThunk } from "../store";
import { signIn } from "./account";
import { uploadPhoto } from "./photos";

export const register =
  (details: CallInput<"register">["body"], withVehicle: boolean): AsyncThunk =>
  async (dispatch, getState) => {
    const body = { ...details, photoUrl: await dispatch(uploadPhoto(details.photoUrl)) };
    const { email, password, ...profile } = body;
    const { unansweredEmail } = getState().drafts;
    dispatch(unansweredEmailSet(email));
    const { data, error } = await dispatch(api.endpoints.register.initiate({ body }, UNTRACKED));
    if (data) {
      dispatch(signedIn(data));
      dispatch(vehicleWantedSet(withVehicle));
      return;
    }

    const failure = toFailure(error);
    if (!isRetryable(failure)) dispatch(unansweredEmailSet(unansweredEmail));
    if (failure.code !== "email_taken" || email !== unansweredEmail) throw failure;
    // The try that went unanswered made this account, if the password fits it.
    await dispatch(signIn({ email, password })).catch((refusal: unknown) => {
      throw toFailure(refusal).code === "wrong_credentials" ? failure : refusal;
    });
    dispatch(vehicleWantedSet(withVehicle));
    await dispatch(saveCorrections(profile));
  };

/** For details that may have changed between two tries. Their form is gone, so a failure is a notice. */
const saveCorrections =
  (profile: ProfileChange): AsyncThunk =>
  async (dispatch, getState) => {
    const userId = getState().session.me?.id;
    const { error } = await dispatch(api.endpoints.changeMe.initiate({ body: profile }, UNTRACKED));
    if (!error || getState().session.me?.id !== userId) return;
    dispatch(formEdited({ form: "profile", values: profile }));
    dispatch(
      noticeRaised({
        topic: "profile",
        title: "Check your details in Profile",
        body: "Your account is ready, but any changes after your first try aren't saved yet.",
        lasting: true,
      }),
    );
  };
