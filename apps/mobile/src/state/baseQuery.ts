/** Every call passes through here, for its token, the connection's state and a 401. */
import {
  DAY_MS,
  ENDPOINTS,
  SECOND_MS,
  type CallInput,
  type Endpoint,
  type EndpointName,
} from "@ride-cargo/core";
import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import { UNREACHABLE, type CallFailure, type CallOutcome } from "../services/apiClient";
import type { Services } from "../services/types";
import { forgetDeletedAccount } from "./deletedAccount";
import { sessionExpired } from "./events";
import {
  callWentUnanswered,
  connectionLost,
  serverAnswered,
  type ConnectionState,
} from "./slices/connection";
import { sampled } from "./slices/diagnostics";

const SLOW_CALL_MS = 3 * SECOND_MS;

/** Named here because the whole state's type is made from this query's. */
interface KnownState {
  session: { token: string | null };
  connection: ConnectionState;
}

interface Call {
  name: EndpointName;
  input: CallInput<EndpointName> & { form?: FormData };
}

/** Without one, a guest route's rate would be shared with every phone behind the same address. */
const takesToken = ({ guest, rate, anonymous }: Endpoint) => !guest || (rate?.user && !anonymous);

function sampleOf(call: EndpointName, outcome: CallOutcome<unknown>) {
  if (call === "reportPerformance" || call === "health") return null;
  const durationMs = Math.min(outcome.elapsedMs, DAY_MS);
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
  const before = getState() as KnownState;
  const token = takesToken(ENDPOINTS[name]) ? before.session.token : null;
  const outcome = await (extra as Services).client.call(name, input, token);
  const after = getState() as KnownState;

  const sample = sampleOf(name, outcome);
  if (sample) dispatch(sample);
  if ("failure" in outcome && outcome.failure.code === "unreachable") {
    // Calls sent into a dead spot go on timing out after the connection is back.
    const answeredSince = after.connection.answers > before.connection.answers;
    if (!answeredSince) dispatch(name === "health" ? connectionLost() : callWentUnanswered());
  } else {
    const { serverDate, elapsedMs } = outcome;
    dispatch(serverAnswered({ serverDate, elapsedMs, receivedAt: Date.now() }));
  }

  // An answer for an account that has since signed out must not reach the next one.
  if (token !== null && token !== after.session.token) return { error: UNREACHABLE };
  if (!("failure" in outcome)) return { data: outcome.data };
  if (outcome.failure.code === "unauthorized" && token !== null) {
    if (outcome.failure.accountDeleted) forgetDeletedAccount(dispatch);
    else dispatch(sessionExpired());
  }
  return { error: outcome.failure };
};
