import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";
import { upsertPresence } from "./presence";
import type { Db, PresenceRow } from "./tables";

/** Keeps a statement's parameters well within both databases' limits. */
const MAX_BATCH = 500;

/** SQLite's commit holds up the event loop, so the next one waits this many times as long… */
const REST_TIMES = 20;
const LONGEST_REST_MS = 25;
/** …unless so many reports are waiting. */
const FULL_BATCH = 16;

interface Batch {
  rows: Map<string, PresenceRow>;
  committed: Promise<unknown>;
}

/** Reports that arrive together share a commit, and each waits for it. */
export function createPresenceWriter(db: Db, now: () => number) {
  let gathering: Batch | null = null;
  const uncommitted = new Set<Batch>();
  let restsUntil = 0;

  async function commit(rows: Batch["rows"]) {
    await nextTurn();
    while (rows.size < FULL_BATCH && performance.now() < restsUntil) await pause(1);
    if (gathering?.rows === rows) gathering = null;
    // In one order everywhere, so that two batches can't deadlock.
    const sorted = [...rows.values()].sort((a, b) => (a.providerId < b.providerId ? -1 : 1));
    const began = performance.now();
    await upsertPresence(db, sorted, now());
    const ended = performance.now();
    restsUntil = ended + Math.min(REST_TIMES * (ended - began), LONGEST_REST_MS);
  }

  async function write(row: PresenceRow) {
    if (!gathering || gathering.rows.size >= MAX_BATCH) {
      const rows = new Map<string, PresenceRow>();
      const batch: Batch = {
        rows,
        committed: commit(rows).finally(() => uncommitted.delete(batch)),
      };
      uncommitted.add((gathering = batch));
    }
    const waiting = gathering.rows.get(row.providerId);
    if (!waiting || waiting.updatedAt <= row.updatedAt) gathering.rows.set(row.providerId, row);
    await gathering.committed;
  }

  /** Waits for the provider's reports so far. A failure is for their own callers to hear. */
  async function written(providerId: string) {
    const theirs = [...uncommitted].filter(({ rows }) => rows.has(providerId));
    await Promise.allSettled(theirs.map(({ committed }) => committed));
  }

  return { write, written };
}
