/** The only door to the server: typed calls over axios that resolve to a result or a failure. */
import {
  ENDPOINTS,
  refusalSchema,
  SECOND_MS,
  TIMING,
  toWireRequest,
  type CallInput,
  type CallResult,
  type EndpointName,
  type RefusalCode,
  type WireRequest,
} from "@ride-cargo/core";
import axios, { isAxiosError, type AxiosResponse } from "axios";
import { z } from "zod";

export interface CallFailure {
  /** Null when no answer came. */
  httpStatus: number | null;
  code: RefusalCode | "unknown" | "unreachable";
  message: string;
  fields: Record<string, string>;
  /** How long the server asked to be left alone. */
  retryAfterMs?: number;
  /** With a 401, when there is no account to sign in to again. */
  accountDeleted?: true;
}

export type CallOutcome<T> = ({ data: T } | { failure: CallFailure }) & {
  elapsedMs: number;
  /** The server's clock as it answered, to the second. */
  serverDate: number | null;
};

export interface ApiClient {
  call<N extends EndpointName>(
    name: N,
    input: CallInput<N> & { form?: FormData },
    token: string | null,
  ): Promise<CallOutcome<CallResult<N>>>;
}

export const UNREACHABLE: CallFailure = {
  httpStatus: null,
  code: "unreachable",
  message: "Can't reach the server. Check your connection and try again",
  fields: {},
};

/** The call may or may not have taken effect, and the same call may work later. */
export const isRetryable = ({ httpStatus }: CallFailure) =>
  httpStatus === null || httpStatus >= 500 || httpStatus === 429 || httpStatus === 408;

/** A newer server may refuse with a code that this app lacks. Its message still says why. */
const anyRefusal = refusalSchema.extend({
  code: refusalSchema.shape.code.or(z.string().transform(() => "unknown" as const)),
});

function readFailure({ status, data, headers }: AxiosResponse<unknown>): CallFailure {
  const refusal = anyRefusal.safeParse(data).data;
  if (!refusal) return UNREACHABLE;
  const retryAfterMs = Number(headers["retry-after"]) * SECOND_MS || undefined;
  return { httpStatus: status, ...refusal, fields: refusal.fields ?? {}, retryAfterMs };
}

/** What a proxy or a Wi-Fi sign-in page answers, or half a reply, says nothing about the call. */
function isFromServer(name: EndpointName, { status, data }: AxiosResponse<unknown>): boolean {
  if (status === 304) return true;
  if (status >= 300) return anyRefusal.safeParse(data).success;
  return "response" in ENDPOINTS[name] ? typeof data === "object" : !data;
}

export function createApiClient(baseURL: string): ApiClient {
  const http = axios.create({ baseURL, timeout: TIMING.requestTimeoutMs, validateStatus: null });
  // One answer an endpoint is enough for polling, and keeps private data out of the disk cache.
  const lastAnswers = new Map<EndpointName, { etag: string; data: unknown }>();

  async function send({ method, url, headers, body }: WireRequest) {
    try {
      return await http.request<unknown>({ method, url, headers, data: body });
    } catch (error) {
      if (isAxiosError(error)) return null;
      throw error;
    }
  }

  return {
    async call<N extends EndpointName>(
      name: N,
      input: CallInput<N> & { form?: FormData },
      token: string | null,
    ) {
      const request = toWireRequest(name, input);
      const known = lastAnswers.get(name);
      if (token) request.headers.Authorization = `Bearer ${token}`;
      if (known) request.headers["If-None-Match"] = known.etag;

      const startedAt = Date.now();
      const response = await send({ ...request, body: input.form ?? request.body });
      const elapsedMs = Math.max(Date.now() - startedAt, 0);
      if (!response || !isFromServer(name, response))
        return { failure: UNREACHABLE, elapsedMs, serverDate: null };

      const timing = { elapsedMs, serverDate: Date.parse(String(response.headers.date)) || null };
      if (response.status === 304 && known) return { data: known.data as CallResult<N>, ...timing };
      if (response.status >= 300) return { failure: readFailure(response), ...timing };

      const etag: unknown = response.headers.etag;
      if (typeof etag === "string") lastAnswers.set(name, { etag, data: response.data });
      return { data: response.data as CallResult<N>, ...timing };
    },
  };
}
