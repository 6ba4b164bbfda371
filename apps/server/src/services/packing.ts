/**
 * Gzip on a thread of its own, as packing open lists is a busy server's largest cost. Node's
 * asynchronous gzip costs the event loop twice as much, and would queue behind routes and photos.
 */
import { Worker } from "node:worker_threads";

type Gzip = (body: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;

let packOnThread: Gzip | null = null;

function startThread(): Gzip {
  // The thread answers in the order that it was asked.
  const waiting: { resolve(packed: Uint8Array): void; reject(error: Error): void }[] = [];
  const thread = new Worker(new URL("packWorker.js", import.meta.url), {
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
  });
  thread.on("message", (packed: Uint8Array) => {
    waiting.shift()?.resolve(packed);
    if (waiting.length === 0) thread.unref();
  });
  thread.on("error", (error: Error) => {
    packOnThread = null;
    for (const { reject } of waiting.splice(0)) reject(error);
  });
  return (body) =>
    new Promise((resolve, reject) => {
      thread.postMessage(body, [body.buffer]);
      if (waiting.push({ resolve, reject }) === 1) thread.ref();
    });
}

/** Takes the memory under `body` with it, so nothing else may share that. */
export const gzip: Gzip = async (body) => (packOnThread ??= startThread())(body);

/** Starts the thread ahead of the first list, when the process may have no files left to open. */
export const startPacking = () => gzip(new Uint8Array());
