import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PushMessage } from "../../services/push";

export type Notice = PushMessage;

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
  },
});

export const { noticeRaised, noticeRead } = notices.actions;
