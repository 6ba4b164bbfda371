import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { reportFault } from "../../services/faults";
import { api, UNTRACKED } from "../api";
import { isRetryable, toFailure } from "../failures";
import { selectJob, selectOffline } from "../selectors";
import { noticeRaised } from "../slices/notices";
import { tokenRevoked } from "../slices/phone";
import { preferencesSettled, pushRegistered } from "../slices/session";
import { refreshProfile } from "../thunks/account";
import { canCall, canPoll, every, type Task } from "./task";

/** Also finds an order or job that began on another phone, or whose reply never came. */
const refreshAccount: Task = {
  // Anew with each job, for the count of withdrawals before it.
  when: (state) => canPoll(state) && `${state.session.token} ${selectJob(state)?.id}`,
  start: every(30 * SECOND_MS, refreshProfile()),
};

const sendPreferences: Task = {
  when: (state) =>
    canCall(state) &&
    Object.keys(state.session.unsent).length > 0 &&
    JSON.stringify(state.session.unsent),
  start: every(TIMING.pollMs, async (dispatch, getState) => {
    const body = getState().session.unsent;
    const { error } = await dispatch(api.endpoints.changeMe.initiate({ body }, UNTRACKED));
    if (!error || !isRetryable(toFailure(error))) dispatch(preferencesSettled(body));
  }),
};

const NEW_ORDER_SOUND_GAP_MS = 10 * SECOND_MS;

const receivePush: Task = {
  when: (state) => state.session.token,
  start(dispatch, getState, { push, device, sound }) {
    let newOrderSoundAt = -Infinity;
    const stopListening = push.onMessage((message) => {
      dispatch(noticeRaised(message));
      if (message.sound === "newOrder") {
        if (performance.now() - newOrderSoundAt < NEW_ORDER_SOUND_GAP_MS) return;
        newOrderSoundAt = performance.now();
      }
      device.buzz();
      if (message.sound && getState().phone.soundsOn) sound.play(message.sound);
    });
    push.register().then((token) => dispatch(pushRegistered(token)), reportFault);
    return () => {
      stopListening();
      push.unregister().catch(reportFault);
    };
  },
};

const revokeTokens: Task = {
  when: (state) => !selectOffline(state) && state.phone.tokensToRevoke[0],
  start: every(TIMING.pollMs, async (dispatch, getState, { client }) => {
    const [token] = getState().phone.tokensToRevoke;
    if (!token) return;
    // Straight to the client, as this token is no longer the session's.
    const outcome = await client.call("signOut", {}, token);
    if (!("failure" in outcome && isRetryable(outcome.failure))) dispatch(tokenRevoked(token));
  }),
};

export const accountTasks = [refreshAccount, sendPreferences, receivePush, revokeTokens];
