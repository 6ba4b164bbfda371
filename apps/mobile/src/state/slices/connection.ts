/** Whether the server can be reached, and what its clock says. Its answers outrank netinfo. */
import { SECOND_MS } from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface ConnectionState {
  /** One lost call is only "doubtful"; a failed health check makes it "offline". */
  link: "online" | "doubtful" | "offline";
  isForeground: boolean;
  /** Added to the phone's clock, it gives the server's. */
  clockSkewMs: number;
  /** Counts the times that the clock proved wrong, and with it whatever it had stamped. */
  clockResets: number;
  /** Counts answers, to tell whether one came while another call was waiting. */
  answers: number;
}

interface Answer {
  serverDate: number | null;
  receivedAt: number;
  elapsedMs: number;
}

/** Well beyond the Date header's one second, and what two of the server's machines may differ by. */
const CLOCK_RESET_MS = 10 * SECOND_MS;

const initialState: ConnectionState = {
  link: "online",
  isForeground: true,
  clockSkewMs: 0,
  clockResets: 0,
  answers: 0,
};

export const connection = createSlice({
  name: "connection",
  initialState,
  reducers: {
    serverAnswered(
      state,
      { payload: { serverDate, receivedAt, elapsedMs } }: PayloadAction<Answer>,
    ) {
      state.link = "online";
      state.answers += 1;
      if (serverDate === null) return;
      // The header is cut to the second and took up to `elapsedMs` to arrive: correct no more than is certain.
      const least = serverDate - receivedAt;
      const skew = Math.min(Math.max(state.clockSkewMs, least), least + SECOND_MS + elapsedMs);
      if (Math.abs(skew - state.clockSkewMs) > CLOCK_RESET_MS) state.clockResets += 1;
      state.clockSkewMs = skew;
    },
    callWentUnanswered(state) {
      if (state.link === "online") state.link = "doubtful";
    },
    connectionLost(state) {
      state.link = "offline";
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
  },
});

export const { serverAnswered, callWentUnanswered, connectionLost, foregroundChanged } =
  connection.actions;
