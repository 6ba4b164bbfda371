// Routing shares Node's thread pool with password hashing, photos and compression. A queue moves on
// only once in a turn of the event loop, so on a busy server one shared queue would starve the ETAs.
import pLimit from "p-limit";

export type Queue = <Result>(search: () => Promise<Result>) => Promise<Result>;

const poolThreads = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const half = Math.max(1, Math.floor(poolThreads / 2));

/** For a search that someone is waiting on. */
export const foreground = pLimit(half);

/** However many of these wait, they leave half the threads to the foreground. */
export const background = pLimit(half);

/** For finding the road at a point, which is brief and which each search needs several of. */
export const roadLookups = pLimit(poolThreads);

export const isSearchWaiting = () => foreground.pendingCount + background.pendingCount > 0;
