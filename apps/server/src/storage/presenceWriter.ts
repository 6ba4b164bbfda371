import { setImmediate as nextTurn } from "node:timers/promises";
import { upsertPresence } from "./presence";
import type { Db, PresenceRow } from "./tables";

/** Keeps a statement's parameters well within both databases' limits. */
const MAX_BATCH = 500;

interface Batch {
  rows: Map<string, PresenceRow>;
  committed: Promise<unknown>;
}

/** Reports that arrive in one turn of the event loop share a commit, and each waits for it. */
export function createPresenceWriter(db: Db, now: () => number) {
  let gathering: Batch | null = null;

  async function commit(rows: Batch["rows"]) {
    await nextTurn();
    if (gathering?.rows === rows) gathering = null;
    // In one order everywhere, so that two batches can't deadlock.
    const sorted = [...rows.values()].sort((a, b) => (a.providerId < b.providerId ? -1 : 1));
    return upsertPresence(db, sorted, now());
  }

  return async (row: PresenceRow) => {
    if (!gathering || gathering.rows.size >= MAX_BATCH) {
      const rows = new Map<string, PresenceRow>();
      gathering = { rows, committed: commit(rows) };
    }
    const waiting = gathering.rows.get(row.providerId);
    if (!waiting || waiting.updatedAt <= row.updatedAt) gathering.rows.set(row.providerId, row);
    await gathering.committed;
  };
}
