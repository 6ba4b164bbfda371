/**
 * The open list is a busy server's largest cost, so threads match, write and gzip it, each from a
 * copy in its memory. A poll brings the revision that it has just read from the database, and the
 * copy first catches up with it, so it is right whichever process made the change.
 */
import { availableParallelism } from "node:os";
import DataLoader from "dataloader";
import pLimit from "p-limit";
import type { EncodedJson } from "../../services/encodeJson";
import { newId } from "../../services/secrets";
import { startThread } from "../../services/threads";
import { allOpenOrders, listChangesSince } from "../../storage/openOrders";
import type { Db } from "../../storage/tables";
import { toChanges } from "./listing";
import type { Poll } from "./listings";
import type { Task } from "./openListWorker";

/** A list costs its thread two or three times what its call costs the event loop. */
const THREADS = availableParallelism() > 3 ? 3 : 2;
/** Handing a thread a task is a fair part of a call's cost, so polls share one. */
const POLLS_A_TASK = 4;

const THREAD_OPTIONS = {
  name: "answerPolls",
  // Handed over at once, or a thread would get one task in each turn of a busy event loop.
  concurrentTasksPerWorker: 1000,
  resourceLimits: { maxYoungGenerationSizeMb: 4 },
};

const start = () =>
  startThread<Task, EncodedJson[] | null>(
    new URL("openListWorker", import.meta.url),
    THREAD_OPTIONS,
  );

/** A pool each, as a task must reach the copy that its changes are for. */
const threads: ReturnType<typeof start>[] = [];
const thread = (number: number) => (threads[number] ??= start());

/** Starts them ahead of the first poll, when the process may have no files left to open. */
export const startListThreads = () =>
  Promise.all(
    Array.from({ length: THREADS }, (_, number) =>
      thread(number).run({ before: null, changes: new Map(), after: "", polls: [] }),
    ),
  );

type Polls = readonly (Poll & { revision: number })[];

/** Answers from the copy on one thread, and keeps that up to date. */
function createCopy(db: Db, threadNumber: number) {
  const listId = newId();
  const oneAtATime = pLimit(1);
  let sent: number | null = null;

  /** The reply is wrapped, so that the next task needn't wait for it. */
  async function send(polls: Polls, afresh: boolean) {
    const since = afresh ? null : sent;
    const revision = Math.max(since ?? 0, ...polls.map((poll) => poll.revision));
    const read = () => (since === null ? allOpenOrders(db) : listChangesSince(db, since));
    const changes = toChanges(revision === since ? [] : await read());
    const [before, after] = [since === null ? null : `${listId} ${since}`, `${listId} ${revision}`];
    sent = revision;
    return { reply: thread(threadNumber).run({ before, changes, after, polls }) };
  }

  return async function answer(polls: Polls, afresh = false): Promise<EncodedJson[]> {
    const { reply } = await oneAtATime(send, polls, afresh);
    return (await reply) ?? answer(polls, true);
  };
}

export function createOpenList(db: Db) {
  const copies = Array.from({ length: THREADS }, (_, number) => ({
    answer: createCopy(db, number),
    waiting: 0,
  }));

  function askLeastBusy(polls: Polls) {
    // Equals take turns, or an idle copy would fall far behind.
    copies.push(...copies.splice(0, 1));
    const copy = copies.reduce((least, next) => (next.waiting < least.waiting ? next : least));
    copy.waiting += polls.length;
    return copy.answer(polls).finally(() => (copy.waiting -= polls.length));
  }

  const batches = new DataLoader(askLeastBusy, { cache: false, maxBatchSize: POLLS_A_TASK });
  return (poll: Polls[number]) => batches.load(poll);
}
