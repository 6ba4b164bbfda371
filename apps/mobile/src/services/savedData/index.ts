/** Owns what is saved on the phone: one versioned document, so that it is never half-written. */

import { FORMAT_VERSION, migrate } from "./migrations";

const KEY = "ride-cargo/state";

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SavedData<T> {
  /** Null if nothing was saved. Rejects if what is there can't be read. */
  load(): Promise<unknown>;
  /** Resolves once this value, or a later one, is on disk. */
  save(value: T): Promise<void>;
}

export function createSavedData<T>(disk: KeyValueStore): SavedData<T> {
  let latest: T;
  let writing: Promise<unknown> = Promise.resolve();
  let queued: Promise<void> | null = null;

  const write = () => {
    queued = null;
    return disk.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, state: latest }));
  };

  return {
    async load() {
      const text = await disk.getItem(KEY);
      if (text === null) return null;
      const { version, state } = JSON.parse(text) as { version: number; state: unknown };
      return migrate(version, state);
    },
    save(value) {
      latest = value;
      // A write that failed was reported to its own callers, and must not block the next.
      writing = queued ??= writing.then(write, write);
      return queued;
    },
  };
}
