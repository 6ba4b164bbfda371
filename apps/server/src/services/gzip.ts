/**
 * Gzip on threads of its own, as compressing open lists is a busy server's largest cost. Node's
 * asynchronous gzip costs the event loop more, and would queue behind routes, photos and passwords.
 */
import DataLoader from "dataloader";
import { startThread } from "./threads";

type Body = Uint8Array<ArrayBuffer>;

/** A list takes about twice as long to gzip as to make. A quicker level would cost drivers data. */
const THREADS = 2;
/** Handing a thread a task costs the event loop as much as making a list, so lists share one. */
const LISTS_A_TASK = 4;

const POOL_OPTIONS = {
  name: "compress",
  // Handed over at once, or a thread would get one task in each turn of a busy event loop.
  concurrentTasksPerWorker: 1000,
  resourceLimits: { maxYoungGenerationSizeMb: 2 },
};

const start = () =>
  startThread<readonly Body[], Body[]>(
    new URL("gzipWorker", import.meta.url),
    POOL_OPTIONS,
    THREADS,
  );

let pool: ReturnType<typeof start> | undefined;

const gzipAll = (bodies: readonly Body[]) =>
  (pool ??= start()).run(bodies, { transferList: bodies.map(({ buffer }) => buffer) });

const batches = new DataLoader(gzipAll, { cache: false, maxBatchSize: LISTS_A_TASK });

/** Takes the memory under `body` with it, so nothing else may share that. */
export const gzip = (body: Body) => batches.load(body);

/** Starts the threads ahead of the first list, when the process may have no files left to open. */
export const startGzipThread = () =>
  Promise.all(Array.from({ length: THREADS }, () => gzipAll([])));
