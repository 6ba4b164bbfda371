// Plain JavaScript, so that the thread starts from the sources without a loader.
import { parentPort } from "node:worker_threads";
import { gzipSync } from "node:zlib";

/** Takes half the time of the usual level, for a tenth more bytes. */
const LEVEL = 3;

parentPort.on("message", (body) => {
  // The result is a view of a larger block, and only its own bytes are worth sending back.
  const packed = new Uint8Array(gzipSync(body, { level: LEVEL }));
  parentPort.postMessage(packed, [packed.buffer]);
});
