/**
 * Gzip on threads of its own, as compressing open lists is a busy server's largest cost. Node's
 * asynchronous gzip costs the event loop more, and would queue behind routes, photos and passwords.
 */
import { startThread } from "./threads";

/** A list takes about twice as long to gzip as to make. A quicker level would cost drivers data. */
const THREADS = 2;

const start = () =>
  startThread<Uint8Array, Uint8Array>(
    new URL("gzipWorker", import.meta.url),
    {
      name: "compress",
      // Handed over at once, or a thread would get one list in each turn of a busy event loop.
      concurrentTasksPerWorker: 1000,
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    },
    THREADS,
  );

let pool: ReturnType<typeof start> | undefined;

/** Takes the memory under `body` with it, so nothing else may share that. */
export const gzip = (body: Uint8Array<ArrayBuffer>) =>
  (pool ??= start()).run(body, { transferList: [body.buffer] });

/** Starts the threads ahead of the first list, when the process may have no files left to open. */
export const startGzipThread = () =>
  Promise.all(Array.from({ length: THREADS }, () => gzip(new Uint8Array())));
