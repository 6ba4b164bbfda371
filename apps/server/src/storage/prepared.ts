/** Queries by key for the hot calls, compiled once: building one costs more than running it. */
import DataLoader from "dataloader";
import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

/** Each number of keys is a statement of its own. */
const MAX_SHARED_KEYS = 16;

const names = new Map<string, string>();

/** The name under which PostgreSQL keeps a lookup's plan. Other statements have none. */
export const statementName = (text: string) => names.get(text);

interface Prepared<Row> {
  query: CompiledQuery<Row>;
  /** For each parameter, which key it takes, or -1. */
  slots: number[];
}

export function preparedQuery<Row, Keys extends (string | number)[] = string[]>(
  build: (db: Db, ...keys: Keys) => Compilable<Row>,
) {
  const byKeyCount = new WeakMap<Db, Prepared<Row>[]>();

  function prepare(db: Db, keyCount: number): Prepared<Row> {
    const placeholders = Array.from({ length: keyCount }, (_, index) => `\0key ${index}`);
    const query = build(db, ...(placeholders as Keys)).compile();
    if (!names.has(query.sql)) names.set(query.sql, `lookup_${names.size}`);
    return { query, slots: query.parameters.map((value) => placeholders.indexOf(String(value))) };
  }

  return async (db: Db, ...keys: Keys) => {
    const known = byKeyCount.get(db) ?? [];
    byKeyCount.set(db, known);
    const { query, slots } = (known[keys.length] ??= prepare(db, keys.length));
    const parameters = slots.map((slot, index) =>
      slot < 0 ? query.parameters[index] : keys[slot],
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** For one row. */
export function preparedLookup<Row>(build: (db: Db, key: string) => Compilable<Row>) {
  const run = preparedQuery(build);
  return async (db: Db, key: string): Promise<Row | undefined> => (await run(db, key))[0];
}

/**
 * For one row, where many requests ask at once: they share a query. It starts after all of them
 * have asked and nothing is kept, so no answer is older than its call. `batchScheduleFn` says how
 * long to gather them, if longer than the promises that are now running.
 */
export function sharedLookup<Row>(
  build: (db: Db, keys: string[]) => Compilable<Row>,
  keyOf: (row: Row) => string,
  batchScheduleFn?: (start: () => void) => void,
) {
  const run = preparedQuery((db, ...keys: string[]) => build(db, keys));
  const loaders = new WeakMap<Db, DataLoader<string, Row | undefined>>();

  function loaderFor(db: Db) {
    async function load(keys: readonly string[]) {
      const rows = await run(db, ...keys);
      return keys.map((key) => rows.find((row) => keyOf(row) === key));
    }
    const options = { cache: false, maxBatchSize: MAX_SHARED_KEYS, batchScheduleFn };
    const loader = new DataLoader(load, options);
    loaders.set(db, loader);
    return loader;
  }

  return (db: Db, key: string) => (loaders.get(db) ?? loaderFor(db)).load(key);
}
