import { gzipSync } from "node:zlib";

/** Takes half the time of the usual level, for a tenth more bytes. */
const LEVEL = 3;

/** Copied out of zlib's larger block, which would otherwise be sent back whole. */
export const pack = (body: Uint8Array) => new Uint8Array(gzipSync(body, { level: LEVEL }));
