import { isActive, type NewOrder, type NewRating } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { ifUnanswered, isRetryable, toFailure } from "../failures";
import { selectActiveOrder } from "../selectors";
import { attemptRefused, attemptSet, formCleared } from "../slices/drafts";
import { awaitsRating, orderClosed } from "../slices/trips";
import type { AppThunk, AsyncThunk } from "../store";
import { announce } from "./account";
import { uploadPhoto } from "./photos";
import { fetchActiveOrders } from "./trips";

const UNANSWERED =
  "No answer came, so your order may have gone through. Try again: it won't be placed twice";

const withUploadedPhoto =
  (order: NewOrder): AppThunk<Promise<NewOrder>> =>
  async (dispatch) =>
    order.kind === "cargo" && order.cargoPhotoUrl
      ? { ...order, cargoPhotoUrl: await dispatch(uploadPhoto(order.cargoPhotoUrl)) }
      : order;

export const placeOrder =
  (order: NewOrder): AsyncThunk =>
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
    if (data) {
      dispatch(attemptSet(null));
      // The earlier try got through after all, and came to nothing or is long past. A trip that has
      // just been driven is the one that was wanted, and must not be ordered twice.
      if (!isActive(data.status) && !awaitsRating(data) && call === earlier?.call)
        await dispatch(placeOrder(order));
      return;
    }

    const failure = toFailure(error);
    if (failure.code === "active_order") await dispatch(fetchActiveOrders());
    else if (isRetryable(failure)) void dispatch(fetchActiveOrders());
    else dispatch(attemptRefused());
    if (selectActiveOrder(getState())) return;
    throw ifUnanswered(failure, UNANSWERED);
  };

/** Home leaves an ended order's screen. An older order has none, and must not bring it back. */
export const closeOrder =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(formCleared(`rating:${id}`));
    if (getState().trips.latest.customer?.id === id) dispatch(orderClosed(id));
  };

export const rateTrip =
  (body: NewRating): AsyncThunk =>
  async (dispatch) => {
    const { error } = await dispatch(api.endpoints.rateTrip.initiate({ body }, UNTRACKED));
    const failure = error && toFailure(error);
    if (failure && failure.code !== "already_rated") throw failure;
    dispatch(closeOrder(body.orderId));
    dispatch(api.util.invalidateTags(["Trips"]));
    dispatch(announce("Thank you", failure?.message ?? "Your rating is saved."));
  };
