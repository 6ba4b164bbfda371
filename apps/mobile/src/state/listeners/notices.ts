/** Tells each side what has become of its order, and takes back what is no longer true. */
import { isActive, isJob, type OrderStatus } from "@ride-cargo/core";
import type { SoundName } from "../../services/types";
import {
  bookingBeganNews,
  customerNews,
  driverLeftNews,
  providerNews,
} from "../../wording/statusNews";
import { bookingBegan, orderChanged } from "../events";
import { selectShownOrder } from "../selectors";
import { noticeRaised, noticeRead, orderNoticesDropped, topicOf } from "../slices/notices";
import { orderClosed } from "../slices/trips";
import type { StartListening } from "./types";

const CUSTOMER_SOUNDS: Partial<Record<OrderStatus, SoundName>> = {
  accepted: "accepted",
  arrived: "arrived",
};

export function addNoticeListeners(startListening: StartListening) {
  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, before, after } }, { dispatch, getState }) {
      if (!isActive(after.status)) dispatch(noticeRead(topicOf("refused", after.id)));
      if (before?.id === after.id) return;
      if (before) dispatch(orderNoticesDropped(before.id));
      if (role !== "provider" || !isJob(after.status)) return;
      // A new job outdates all that was said of other jobs and offers, but not of the driver's own order.
      const ownOrder = selectShownOrder(getState());
      for (const { topic } of getState().notices) {
        if (!ownOrder || !topic.endsWith(ownOrder.id)) dispatch(noticeRead(topic));
      }
    },
  });

  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, before, after } }, { dispatch, getState, extra: { push } }) {
      if (role !== "customer" || before?.id !== after.id) return;
      const ownCancel = after.cancelledBy === "customer";
      const driverLeft = {
        topic: topicOf("driver-left", after.id),
        lasting: true,
        ...driverLeftNews(after),
      };
      const justLeft = before.reopenedAt !== after.reopenedAt;
      if (justLeft && after.status === "open")
        return push.deliver({ ...driverLeft, sound: "cancelled" });

      // One that is unread is kept up with what has happened since.
      if (justLeft || getState().notices.some(({ topic }) => topic === driverLeft.topic))
        dispatch(noticeRaised(driverLeft));
      if (ownCancel) dispatch(orderClosed(after.id));
      const lasting = after.status === "expired" || (after.status === "cancelled" && !ownCancel);
      push.deliver({
        topic: after.id,
        lasting,
        sound: CUSTOMER_SOUNDS[after.status],
        ...customerNews(after),
      });
    },
  });

  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, after } }, { extra: { push } }) {
      const news = role === "provider" && providerNews(after);
      if (!news) return;
      const lasting = after.status === "cancelled" && after.cancelledBy !== "provider";
      push.deliver({ topic: after.id, lasting, sound: lasting ? "cancelled" : undefined, ...news });
    },
  });

  startListening({
    actionCreator: bookingBegan,
    effect: ({ payload: job }, { extra: { push } }) =>
      push.deliver({ topic: job.id, lasting: false, sound: "accepted", ...bookingBeganNews(job) }),
  });

  startListening({
    actionCreator: orderClosed,
    effect: ({ payload: id }, { dispatch }) => void dispatch(orderNoticesDropped(id)),
  });
}
