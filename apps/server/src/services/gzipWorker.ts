import { gzipSync } from "node:zlib";

/** Each is copied out of zlib's larger block, which would otherwise be sent back whole. */
export const compress = (bodies: Uint8Array[]) =>
  bodies.map((body) => new Uint8Array(gzipSync(body)));
