import type { Role, Step } from "@ride-cargo/core";
import { ACCEPT_UNCONFIRMED } from "../../wording/statusNews";
import { api, UNTRACKED } from "../api";
import { isRetryable, toFailure } from "../failures";
import { selectJob, selectOffline, selectSignedIn } from "../selectors";
import { noticeRaised } from "../slices/notices";
import { stepTapped, unconfirmedAcceptSet } from "../slices/trips";
import type { AppThunk, AsyncThunk } from "../store";
import { refreshProfile } from "./account";

export const fetchOrder = (id: string) =>
  api.endpoints.pollOrder.initiate({ params: { id } }, UNTRACKED);

/** After a lost reply only the server knows what happened. Its answer lands in the store. */
export const fetchActiveOrders = (): AsyncThunk => async (dispatch) => {
  const me = await dispatch(refreshProfile());
  const ids = [me?.activeOrderId, me?.activeJobId].filter((id) => typeof id === "string");
  await Promise.all(ids.map((id) => dispatch(fetchOrder(id))));
};

/**
 * Never queued: an order taken minutes later, unasked, would be worse than one missed. With no
 * answer, a task finds out who won.
 */
export const acceptOrder =
  (id: string): AsyncThunk =>
  async (dispatch, getState) => {
    const { error } = await dispatch(
      api.endpoints.acceptOrder.initiate({ params: { id } }, UNTRACKED),
    );
    if (!error) return;
    const failure = toFailure(error);
    if (failure.code === "active_job") await dispatch(fetchActiveOrders());
    if (selectJob(getState())?.id === id || !selectSignedIn(getState())) return;
    if (!isRetryable(failure) || failure.code === "rate_limited") throw failure;
    dispatch(unconfirmedAcceptSet(id));
    dispatch(noticeRaised({ topic: id, lasting: true, ...ACCEPT_UNCONFIRMED }));
  };

/** Stores the step; the delivery task sends it until the server answers, across restarts. */
export const takeStep =
  (role: Role, status: Step, reason: string | null = null): AppThunk =>
  (dispatch, getState) => {
    const trip = getState().trips.latest[role];
    if (trip && !selectOffline(getState()))
      dispatch(stepTapped({ role, step: { orderId: trip.id, status, reason } }));
  };
