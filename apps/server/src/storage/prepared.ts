import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

const KEY = "\0key";
const names = new Map<string, string>();

/** The name under which PostgreSQL keeps a lookup's plan. Other statements have none. */
export const statementName = (text: string) => names.get(text);

/** A one-row lookup for the hot calls, compiled once: building a query costs more than running it. */
export function preparedLookup<Row>(build: (db: Db, key: string) => Compilable<Row>) {
  const compiledFor = new WeakMap<Db, CompiledQuery<Row>>();
  return async (db: Db, key: string): Promise<Row | undefined> => {
    let query = compiledFor.get(db);
    if (!query) {
      query = build(db, KEY).compile();
      compiledFor.set(db, query);
      if (!names.has(query.sql)) names.set(query.sql, `lookup_${names.size}`);
    }
    const parameters = query.parameters.map((value) => (value === KEY ? key : value));
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows[0];
  };
}
