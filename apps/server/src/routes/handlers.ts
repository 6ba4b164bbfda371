/** What a handler takes and gives, derived from core's endpoint table. */
import type { CallResult, EndpointName, ENDPOINTS, ParsedCall } from "@ride-cargo/core";
import type { Context } from "../actions/context";
import type { Caller } from "../actions/accounts/sessions";
import { encodeJson, type Accepted, type EncodedJson } from "../services/encodeJson";

/** The result of a write that had already been made. It is sent with 200 in place of 201. */
export class Repeated<T> {
  constructor(readonly result: T) {}
}

/** For a route with an ETag: JSON that is written out only if the client lacks this version. */
export class VersionedJson<T> {
  /** Ties the text to the type that it holds. */
  declare readonly holds: T;

  constructor(readonly encode: (accepted: Accepted) => EncodedJson | Promise<EncodedJson>) {}

  static of<T>(result: T) {
    const json = JSON.stringify(result);
    return new VersionedJson<T>((accepted) => encodeJson(json, () => json, accepted));
  }
}

type Entry<N extends EndpointName> = (typeof ENDPOINTS)[N];

type Call<N extends EndpointName> = ParsedCall<N> & { address(): string } & (Entry<N> extends {
    guest: true;
  }
    ? unknown
    : { caller: Caller }) &
  (Entry<N> extends { multipart: true } ? { file: Buffer } : unknown);

type Answer<N extends EndpointName, T = CallResult<N>> =
  | ([T] extends [undefined] ? void : T)
  | (Entry<N> extends { repeatable: true } ? Repeated<T> : never)
  | (Entry<N> extends { etag: true } ? VersionedJson<T> : never);

export type Handlers = {
  [N in EndpointName]: (context: Context, call: Call<N>) => Promise<Answer<N>>;
};
