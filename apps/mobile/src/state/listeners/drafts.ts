import { canCancel, isActive, toPointPair, type RoutedOrder } from "@ride-cargo/core";
import { fare } from "../../wording/orders";
import { orderChanged } from "../events";
import { attemptSet, tripCleared, type OrderAttempt } from "../slices/drafts";
import { noticeRaised, noticeRead } from "../slices/notices";
import { modeChosen } from "../slices/session";
import type { StartListening } from "./types";

/** All that its customer chose of an order, in a form that can be compared. */
const choicesOf = (order: RoutedOrder | OrderAttempt["call"]["body"]) =>
  JSON.stringify([
    [order.pickup, order.dropoff].map(toPointPair),
    order.offeredPrice,
    order.scheduledAt,
    order.comment,
    order.kind === "cargo"
      ? [order.cargoWeightKg, order.cargoDescription, order.cargoPhotoUrl]
      : order.passengers,
  ]);

const isWanted = (order: RoutedOrder, { form, call }: OrderAttempt) =>
  form !== null && choicesOf(order) === choicesOf(call.body);

const standsTopic = ({ id }: RoutedOrder) => `stands-${id}`;

const earlierOrderStands = (order: RoutedOrder) =>
  noticeRaised({
    topic: standsTopic(order),
    title: "Your earlier order stands",
    body: `It is for ${fare(order)}, to ${order.dropoff.label}. Your later changes aren't in it.`,
    lasting: true,
  });

export function addDraftListeners(startListening: StartListening) {
  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, before, after } }, { dispatch, getState }) {
      if (role !== "customer") return;
      const { attempt, placedOrderId } = getState().drafts;
      if (after.status === "completed" || (after.id === placedOrderId && !isActive(after.status)))
        dispatch(tripCleared());
      if (!canCancel("customer", after.status)) dispatch(noticeRead(standsTopic(after)));

      if (!attempt || before?.id === after.id) return;
      dispatch(attemptSet(null));
      dispatch(modeChosen("customer"));
      // A placed order takes its details with it. A correction that came too late stays a draft.
      dispatch(isWanted(after, attempt) ? tripCleared() : earlierOrderStands(after));
    },
  });
}
