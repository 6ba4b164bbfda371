import { isActive, type NewOrder, type NewRating, type Role, type Step } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { isPassing, toFailure } from "../failures";
import { selectActiveOrder, selectJob, selectOffline } from "../selectors";
import { attemptSet } from "../slices/drafts";
import { awaitsRating, orderClosed, stepTapped } from "../slices/trips";
import type { AppThunk } from "../store";
import { announce } from "./account";
import { uploadPhoto } from "./photos";

type Command = AppThunk<Promise<void>>;

export const fetchOrder = (id: string) =>
  api.endpoints.pollOrder.initiate({ params: { id } }, UNTRACKED);

/** After a lost reply only the server knows what happened. Its answer lands in the store. */
const askWhatHappened = (): Command => async (dispatch) => {
  const { data: me } = await dispatch(api.endpoints.pollMe.initiate({}, UNTRACKED));
  const ids = [me?.activeOrderId, me?.activeJobId].filter((id) => typeof id === "string");
  await Promise.all(ids.map((id) => dispatch(fetchOrder(id))));
};

const withUploadedPhoto =
  (order: NewOrder): AppThunk<Promise<NewOrder>> =>
  async (dispatch) =>
    order.kind === "cargo" && order.cargoPhotoUrl
      ? { ...order, cargoPhotoUrl: await dispatch(uploadPhoto(order.cargoPhotoUrl)) }
      : order;

export const placeOrder =
  (order: NewOrder): Command =>
  async (dispatch, getState, { device }) => {
    const form = JSON.stringify(order);
    const earlier = getState().drafts.attempt;
    const call =
      earlier?.form === form
        ? earlier.call
        : {
            headers: { "idempotency-key": device.newId() },
            body: await dispatch(withUploadedPhoto(order)),
          };
    dispatch(attemptSet({ form, call }));

    const { data, error } = await dispatch(api.endpoints.placeOrder.initiate(call, UNTRACKED));
    const failure = error && toFailure(error);
    if (!failure || !isPassing(failure)) dispatch(attemptSet(null));
    // The earlier try got through after all, and came to nothing or is long past. A trip that has just
    // been driven is the one that was wanted, and must not be ordered twice.
    if (data && !isActive(data.status) && !awaitsRating(data) && call === earlier?.call)
      return dispatch(placeOrder(order));
    if (!failure) return;
    if (isPassing(failure) || failure.code === "active_order") void dispatch(askWhatHappened());
    if (!selectActiveOrder(getState())) throw failure;
  };

/** Never queued: an order taken minutes later, unasked, would be worse than one missed. */
export const acceptOrder =
  (id: string): Command =>
  async (dispatch, getState) => {
    const { error } = await dispatch(
      api.endpoints.acceptOrder.initiate({ params: { id } }, UNTRACKED),
    );
    if (!error) return;
    let failure = toFailure(error);
    if (failure.code === "active_job") await dispatch(askWhatHappened());
    if (isPassing(failure)) {
      const { error: verdict } = await dispatch(fetchOrder(id));
      if (verdict && toFailure(verdict).httpStatus === 410) failure = toFailure(verdict);
    }
    if (selectJob(getState())?.id !== id) throw failure;
  };

/** Stores the step; the delivery rhythm sends it until the server answers, across restarts. */
export const takeStep =
  (role: Role, status: Step, reason: string | null = null): AppThunk =>
  (dispatch, getState) => {
    const trip = getState().trips.latest[role];
    if (trip && !selectOffline(getState()))
      dispatch(stepTapped({ role, step: { orderId: trip.id, status, reason } }));
  };

export const rateTrip =
  (body: NewRating): Command =>
  async (dispatch) => {
    const { error } = await dispatch(api.endpoints.rateTrip.initiate({ body }, UNTRACKED));
    const failure = error && toFailure(error);
    if (failure && failure.code !== "already_rated") throw failure;
    dispatch(orderClosed(body.orderId));
    dispatch(announce("Thank you", failure?.message ?? "Your rating is saved."));
  };
