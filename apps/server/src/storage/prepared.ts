import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

const KEY = "\0key";
const names = new Map<string, string>();

/** The name under which PostgreSQL keeps a lookup's plan. Other statements have none. */
export const statementName = (text: string) => names.get(text);

type Build<Row> = (db: Db, key: string) => Compilable<Row>;

/** A query by one key for the hot calls, compiled once: building it costs more than running it. */
export function preparedQuery<Row>(build: Build<Row>) {
  const compiledFor = new WeakMap<Db, CompiledQuery<Row>>();
  return (db: Db, key: string) => {
    let query = compiledFor.get(db);
    if (!query) {
      query = build(db, KEY).compile();
      compiledFor.set(db, query);
      if (!names.has(query.sql)) names.set(query.sql, `lookup_${names.size}`);
    }
    const parameters = query.parameters.map((value) => (value === KEY ? key : value));
    return db.executeQuery<Row>({ ...query, parameters });
  };
}

/** As `preparedQuery`, for one row. */
export function preparedLookup<Row>(build: Build<Row>) {
  const run = preparedQuery(build);
  return async (db: Db, key: string): Promise<Row | undefined> => (await run(db, key)).rows[0];
}
