/**
 * Gzip on a thread of its own, as packing open lists is a busy server's largest cost. Node's
 * asynchronous gzip costs the event loop more, and would queue behind routes and photos.
 */
import DataLoader from "dataloader";
import { Piscina } from "piscina";

const BODIES_IN_A_MESSAGE = 16;

// The thread starts with the first body, and doesn't keep the process alive.
const pool = new Piscina<Uint8Array[], Uint8Array[]>({
  filename: new URL("packWorker.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: Infinity,
  // Queued on the thread, so that it needn't wait for a busy event loop to hand it the next.
  concurrentTasksPerWorker: 1000,
  // Otherwise its event loop never turns, and what zlib leaves to be freed there piles up.
  atomics: "disabled",
  recordTiming: false,
  resourceLimits: { maxYoungGenerationSizeMb: 2 },
});
// Only a failure between calls arrives here. The next body starts a new thread.
pool.on("error", (error: Error) => process.emitWarning(error));

const batches = new DataLoader<Uint8Array<ArrayBuffer>, Uint8Array>(
  (bodies) => pool.run([...bodies], { transferList: bodies.map(({ buffer }) => buffer) }),
  { cache: false, maxBatchSize: BODIES_IN_A_MESSAGE },
);

/** Takes the memory under `body` with it, so nothing else may share that. */
export const gzip = (body: Uint8Array<ArrayBuffer>) => batches.load(body);
