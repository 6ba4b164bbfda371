// Routing shares Node's thread pool with password hashing, photos and compression: it gets half.
import pLimit from "p-limit";

export type Queue = <Result>(search: () => Promise<Result>) => Promise<Result>;

const poolThreads = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const threads = Math.max(1, Math.floor(poolThreads / 2));

const allSearches = pLimit(threads);
const backgroundSearches = pLimit(Math.max(1, threads - 1));

/** For a search that someone is waiting on. */
export const foreground: Queue = (search) => allSearches(search);

/** However many of these wait, they leave a thread to the foreground. */
export const background: Queue = (search) => backgroundSearches(() => allSearches(search));

export const isForegroundWaiting = () => allSearches.pendingCount > 0;
export const waitingInBackground = () => backgroundSearches.pendingCount;
