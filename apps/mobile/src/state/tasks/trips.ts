import { TIMING, roleSchema, type Role } from "@ride-cargo/core";
import { reportFault } from "../../services/faults";
import { acceptFailedNews } from "../../wording/statusNews";
import { api, UNTRACKED } from "../api";
import { fetchOrder } from "../thunks/trips";
import { bookingBegan } from "../events";
import { isRetryable, toFailure } from "../failures";
import type { RootState } from "../reducer";
import { selectActiveJob, selectActiveOrder, selectBooking, selectJob } from "../selectors";
import { noticeRaised, topicOf } from "../slices/notices";
import { stepFailed, stepRefused, tripVanished, unconfirmedAcceptSet } from "../slices/trips";
import type { AppThunk } from "../store";
import { canCall, canPoll, every, type Task } from "./task";

/** The active trip in this role, or else one that the account has and this phone hasn't seen. */
function idToFollow(state: RootState, role: Role) {
  const { me } = state.session;
  const active = role === "provider" ? selectJob(state) : selectActiveOrder(state);
  const named = role === "provider" ? me?.activeJobId : (me?.activeOrderId ?? me?.unratedOrderId);
  return active?.id ?? (named === state.trips.latest[role]?.id ? null : named);
}

/** Resolves to whether the server had its say. */
const poll =
  (role: Role): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const id = idToFollow(getState(), role);
    if (!id) return true;
    const { error } = await dispatch(fetchOrder(id));
    const failure = error && toFailure(error);
    if (failure?.httpStatus === 404 || failure?.httpStatus === 410)
      dispatch(tripVanished({ role, id }));
    return !failure || !isRetryable(failure);
  };

const follow = (role: Role): Task => ({
  when: (state) => canPoll(state) && idToFollow(state, role),
  start: every(TIMING.pollMs, poll(role)),
});

/** Goes on in the background: a driver may tap a step and switch straight to their navigation app. */
const deliverStep = (role: Role): Task => ({
  when: (state) => canCall(state) && state.trips.pending[role]?.status,
  start: every(TIMING.pollMs, async (dispatch, getState, { save }) => {
    const step = getState().trips.pending[role];
    if (!step) return;
    await save(getState());
    const { orderId: id, status, reason } = step;
    const { error } = await dispatch(
      api.endpoints.changeStatus.initiate({ params: { id }, body: { status, reason } }, UNTRACKED),
    );
    const failure = error && toFailure(error);
    const isPending = () => {
      const pending = getState().trips.pending[role];
      return pending?.orderId === id && pending.status === status;
    };
    if (!failure || failure.code === "unauthorized" || !isPending()) return;
    if (isRetryable(failure)) return dispatch(stepFailed(role));

    // The order has moved on. If it has ended, or got there anyway, that news says it all.
    const heard = await dispatch(poll(role));
    if (!heard || !isPending()) return;
    dispatch(stepRefused(role));
    const title =
      status === "cancelled" ? "It couldn't be cancelled" : "That step didn't go through";
    dispatch(
      noticeRaised({ topic: topicOf("refused", id), title, body: failure.message, lasting: true }),
    );
  }),
});

const confirmAccept: Task = {
  when: (state) => canPoll(state) && state.trips.unconfirmedAcceptId,
  start: every(TIMING.pollMs, async (dispatch, getState) => {
    const id = getState().trips.unconfirmedAcceptId;
    if (!id) return;
    const { data: order, error } = await dispatch(fetchOrder(id));
    const failure = error && toFailure(error);
    if (failure && (isRetryable(failure) || failure.code === "unauthorized")) return;
    if (getState().trips.unconfirmedAcceptId !== id) return;
    dispatch(unconfirmedAcceptSet(null));
    if (selectJob(getState())?.id === id) return;
    const whyGone = failure?.httpStatus === 410 ? failure.message : null;
    dispatch(
      noticeRaised({ topic: id, lasting: true, ...acceptFailedNews(order?.status, whyGone) }),
    );
  }),
};

/** Asks first, as the booking may have been cancelled while the app was in the background. */
const beginBooking: AppThunk<Promise<void>> = async (dispatch, getState) => {
  if (!selectActiveJob(getState())?.scheduledAt) return;
  if (canCall(getState())) await dispatch(poll("provider"));
  const job = selectActiveJob(getState());
  if (job) dispatch(bookingBegan(job));
};

const awaitBooking: Task = {
  when: (state) => selectBooking(state)?.id,
  start: (dispatch) => () => void dispatch(beginBooking).catch(reportFault),
};

export const tripTasks = [
  ...roleSchema.options.flatMap((role) => [follow(role), deliverStep(role)]),
  confirmAccept,
  awaitBooking,
];
