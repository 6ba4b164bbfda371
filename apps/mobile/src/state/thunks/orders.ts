import { isActive, type NewOrder, type NewRating } from "@ride-cargo/core";
import { api, UNTRACKED } from "../api";
import { isRetryable, toFailure } from "../failures";
import { selectActiveOrder } from "../selectors";
import { attemptSet } from "../slices/drafts";
import { awaitsRating, orderClosed } from "../slices/trips";
import type { AppThunk, AsyncThunk } from "../store";
import { announce } from "./account";
import { uploadPhoto } from "./photos";
import { fetchActiveOrders } from "./trips";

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
    const failure = error && toFailure(error);
    if (!failure || !isRetryable(failure)) dispatch(attemptSet(null));
    // The earlier try got through after all, and came to nothing or is long past. A trip that has just
    // been driven is the one that was wanted, and must not be ordered twice.
    if (data && !isActive(data.status) && !awaitsRating(data) && call === earlier?.call)
      return dispatch(placeOrder(order));
    if (!failure) return;
    if (isRetryable(failure) || failure.code === "active_order") void dispatch(fetchActiveOrders());
    if (!selectActiveOrder(getState())) throw failure;
  };

export const rateTrip =
  (body: NewRating): AsyncThunk =>
  async (dispatch) => {
    const { error } = await dispatch(api.endpoints.rateTrip.initiate({ body }, UNTRACKED));
    const failure = error && toFailure(error);
    if (failure && failure.code !== "already_rated") throw failure;
    dispatch(orderClosed(body.orderId));
    dispatch(announce("Thank you", failure?.message ?? "Your rating is saved."));
  };
