/** The reply to a poll: nothing if the client has this version, and otherwise JSON, gzipped if long. */
import { gzipSync } from "node:zlib";
import { GZIP_FROM_BYTES } from "../limits";
import { digest } from "./secrets";

/** Half the work of the default, which would be most of a list's cost, for 9% more bytes. */
const GZIP = { level: 3 };

export interface Accepted {
  /** The client's If-None-Match. */
  knownTags: string;
  gzip: boolean;
}

export interface EncodedJson {
  tag: string;
  body: string | Uint8Array | null;
  isGzipped: boolean;
}

/** `version` changes whenever the JSON does, which is written out only if the client lacks it. */
export function encodeJson(
  version: string | Float64Array,
  writeOut: () => string | Uint8Array,
  { knownTags, gzip }: Accepted,
): EncodedJson {
  const tag = `"${digest(version).slice(0, 16)}"`;
  if (knownTags.includes(tag)) return { tag, body: null, isGzipped: false };
  const json = writeOut();
  const isGzipped = gzip && Buffer.byteLength(json) >= GZIP_FROM_BYTES;
  // Copied out of zlib's larger block, which would otherwise leave a thread whole.
  return { tag, body: isGzipped ? new Uint8Array(gzipSync(json, GZIP)) : json, isGzipped };
}
