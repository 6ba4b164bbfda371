import { gzipSync } from "node:zlib";

/** Copied out of zlib's larger block, which would otherwise be sent back whole. */
export const compress = (body: Uint8Array) => new Uint8Array(gzipSync(body));
