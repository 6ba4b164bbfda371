import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { reportFault } from "../../services/faults";
import { api, UNTRACKED } from "../api";
import { isRetryable, toFailure } from "../failures";
import { selectOffline } from "../selectors";
import { noticeRaised } from "../slices/notices";
import { tokenRevoked } from "../slices/phone";
import { preferencesSettled, pushRegistered } from "../slices/session";
import { refreshProfile } from "../thunks/account";
import { canCall, canPoll, every, type Task } from "./task";

/** Also finds an order or job that began on another phone, or whose reply never came. */
const refreshAccount: Task = {
  when: (state) => canPoll(state) && state.session.token,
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

const receivePush: Task = {
  when: (state) => state.session.token,
  start(dispatch, _, { push, device }) {
    const stopListening = push.onMessage((message) => {
      dispatch(noticeRaised(message));
      device.buzz();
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
