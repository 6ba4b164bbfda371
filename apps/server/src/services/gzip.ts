/**
 * Gzip on a thread of its own, as compressing open lists is a busy server's largest cost. Node's
 * asynchronous gzip costs the event loop more, and would queue behind routes, photos and passwords.
 */
import { startThread } from "./threads";

const start = () =>
  startThread<Uint8Array, Uint8Array>(new URL("gzipWorker", import.meta.url), {
    name: "compress",
    // Handed over at once, or the thread would get one list in each turn of a busy event loop.
    concurrentTasksPerWorker: 1000,
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
  });

let thread: ReturnType<typeof start> | undefined;

/** Takes the memory under `body` with it, so nothing else may share that. */
export const gzip = (body: Uint8Array<ArrayBuffer>) =>
  (thread ??= start()).run(body, { transferList: [body.buffer] });

/** Starts the thread ahead of the first list, when the process may have no files left to open. */
export const startGzipThread = () => gzip(new Uint8Array());
