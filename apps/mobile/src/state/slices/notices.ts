import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PushMessage } from "../../services/push";

export type Notice = PushMessage;

/** An order's news has its id for a topic. This names another matter of the same order. */
export const topicOf = (matter: "refused" | "driver-left", orderId: string) =>
  `${matter}-${orderId}`;

export const notices = createSlice({
  name: "notices",
  initialState: [] as Notice[],
  reducers: {
    noticeRaised: (list, { payload }: PayloadAction<Notice>) => [
      ...list.filter(({ topic, lasting }) => lasting && topic !== payload.topic),
      payload,
    ],
    noticeRead: (list, { payload }: PayloadAction<string>) =>
      list.filter(({ topic }) => topic !== payload),
    orderNoticesDropped: (list, { payload: orderId }: PayloadAction<string>) =>
      list.filter(({ topic }) => !topic.endsWith(orderId)),
  },
});

export const { noticeRaised, noticeRead, orderNoticesDropped } = notices.actions;
