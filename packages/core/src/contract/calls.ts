/** The types of a call, derived from the endpoint table, and its form on the wire. */
import type { z } from "zod";
import { ENDPOINTS } from "./endpoints";

type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;

type Part = "params" | "query" | "headers" | "body";
type PartsOf<N extends EndpointName> = Extract<keyof Endpoints[N], Part>;

/** What a client passes. No header is required. */
export type CallInput<N extends EndpointName> = {
  [P in Exclude<PartsOf<N>, "headers">]: z.input<Endpoints[N][P]>;
} & { [P in Extract<PartsOf<N>, "headers">]?: z.input<Endpoints[N][P]> };

/** What a handler receives, once validated. */
export type ParsedCall<N extends EndpointName> = { [P in PartsOf<N>]: z.output<Endpoints[N][P]> };

export type CallResult<N extends EndpointName> = Endpoints[N] extends { response: infer Schema }
  ? z.output<Schema>
  : Endpoints[N] extends { media: string }
    ? Uint8Array
    : undefined;

type Values = Record<string, string | number | undefined>;

export interface WireRequest {
  method: Endpoints[EndpointName]["method"];
  /** Path and query string. */
  url: string;
  headers: Record<string, string>;
  body: unknown;
}

const given = (values: Values = {}) =>
  Object.entries(values).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, String(value)] as const],
  );

// Text cut in the middle of an emoji would make encodeURIComponent throw.
const escape = (text: string) => encodeURIComponent(text.replace(/\p{Surrogate}/gu, "\uFFFD"));

export function toWireRequest<N extends EndpointName>(name: N, input: CallInput<N>): WireRequest {
  const { method, path } = ENDPOINTS[name];
  const parts = input as { params?: Values; query?: Values; headers?: Values; body?: unknown };
  const address = path.replace(/:(\w+)/g, (_, key: string) => escape(String(parts.params?.[key])));
  const query = given(parts.query)
    .map(([key, value]) => `${key}=${escape(value)}`)
    .join("&");
  return {
    method,
    url: query ? `${address}?${query}` : address,
    headers: Object.fromEntries(given(parts.headers)),
    body: parts.body,
  };
}
