// Plain JavaScript, so that the thread starts from the sources without a loader.
import { gzipSync } from "node:zlib";

/** Takes half the time of the usual level, for a tenth more bytes. */
const LEVEL = 3;

/** A result is a view of a larger block, and only its own bytes are worth sending back. */
export default (bodies) => bodies.map((body) => new Uint8Array(gzipSync(body, { level: LEVEL })));
