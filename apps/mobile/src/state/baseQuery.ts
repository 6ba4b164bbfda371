/** Every call passes through here, for its token, the connection's state and a 401. */
import { DAY_MS, ENDPOINTS, SECOND_MS, type CallInput, type EndpointName } from "@ride-cargo/core";
import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import { UNREACHABLE, type CallFailure, type CallOutcome } from "../services/apiClient";
import type { Services } from "../services/types";
import { sessionExpired } from "./events";
import { callWentUnanswered, connectionLost, serverAnswered } from "./slices/connection";
import { sampled } from "./slices/diagnostics";

const SLOW_CALL_MS = 3 * SECOND_MS;

export interface Call {
  name: EndpointName;
  input: CallInput<EndpointName> & { form?: FormData };
}

function sampleOf(call: EndpointName, outcome: CallOutcome<unknown>) {
  if (call === "reportPerformance" || call === "health") return null;
  const durationMs = Math.min(Math.max(outcome.elapsedMs, 0), DAY_MS);
  if ("failure" in outcome && (outcome.failure.httpStatus ?? 500) >= 500) {
    return sampled({
      event: "failed_call",
      call,
      durationMs,
      httpStatus: outcome.failure.httpStatus ?? undefined,
    });
  }
  return durationMs > SLOW_CALL_MS ? sampled({ event: "slow_call", call, durationMs }) : null;
}

export const baseQuery: BaseQueryFn<Call, unknown, CallFailure> = async (
  { name, input },
  { dispatch, getState, extra },
) => {
  const currentToken = () => (getState() as { session: { token: string | null } }).session.token;
  const token = "guest" in ENDPOINTS[name] ? null : currentToken();
  const outcome = await (extra as Services).client.call(name, input, token);

  const sample = sampleOf(name, outcome);
  if (sample) dispatch(sample);
  if ("failure" in outcome && outcome.failure.code === "unreachable") {
    dispatch(name === "health" ? connectionLost() : callWentUnanswered());
  } else {
    const { serverDate, elapsedMs } = outcome;
    dispatch(serverAnswered({ serverDate, elapsedMs, receivedAt: Date.now() }));
  }

  // An answer for an account that has since signed out must not reach the next one.
  if (token !== null && token !== currentToken()) return { error: UNREACHABLE };
  if (!("failure" in outcome)) return { data: outcome.data };
  if (outcome.failure.code === "unauthorized" && token !== null) dispatch(sessionExpired());
  return { error: outcome.failure };
};
