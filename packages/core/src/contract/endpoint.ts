import type { z } from "zod";
import type { RefusalCode } from "./refusals";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH";
  path: string;
  summary: string;
  /** Needs no token. */
  guest?: true;
  /** The app sends it no token, so that the call can't be tied to an account. */
  anonymous?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Takes a multipart body with one field, `file`. */
  multipart?: true;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType;
  /** Answers with bytes of this type in place of JSON. */
  media?: string;
  /** Those bytes shrink when compressed, as JSON does. */
  compressible?: true;
  /** In place of `no-store`. */
  cacheControl?: string;
  /** Clients poll it: the answer has an ETag, and is 304 to a client that holds it. */
  etag?: true;
  /** A repeat of the same write is answered with 200. */
  repeatable?: true;
  /**
   * Calls a minute, counted by each process: for an account when the call is signed in, and otherwise
   * for an address, which a carrier may share among many phones. The calls of a job have no limit.
   */
  rate?: { user?: number; address?: number };
  /** In place of 409. */
  conflictStatus?: 410;
  /** Beyond those that any call can meet. */
  refusals?: readonly RefusalCode[];
}
