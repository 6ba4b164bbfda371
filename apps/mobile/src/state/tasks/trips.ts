import { TIMING, roleSchema, type Role } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { fetchOrder } from "../thunks/trips";
import { isRetryable, toFailure } from "../failures";
import type { RootState } from "../reducer";
import { selectActiveOrder, selectJob } from "../selectors";
import { noticeRaised } from "../slices/notices";
import { stepRefused, tripVanished } from "../slices/trips";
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
    const { orderId: id, ...body } = step;
    const { error } = await dispatch(
      api.endpoints.changeStatus.initiate({ params: { id }, body }, UNTRACKED),
    );
    const failure = error && toFailure(error);
    if (!failure || isRetryable(failure) || failure.code === "unauthorized") return;

    // The order has moved on. If it has ended, or got there anyway, that news says it all.
    const heard = await dispatch(poll(role));
    if (!heard || getState().trips.pending[role] !== step) return;
    dispatch(stepRefused(role));
    const title =
      step.status === "cancelled" ? "It couldn't be cancelled" : "That step didn't go through";
    dispatch(noticeRaised({ topic: `refused-${id}`, title, body: failure.message, lasting: true }));
  }),
});

export const tripTasks = roleSchema.options.flatMap((role) => [follow(role), deliverStep(role)]);
