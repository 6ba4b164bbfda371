import { sql } from "kysely";
import { APPLICATION_NAME } from "./postgres";
import type { Db, Tables } from "./tables";

/** Each table follows those that it refers to. Only one statement's rows are in memory at a time. */
const ROWS_A_STATEMENT: Record<keyof Tables, number> = {
  users: 500,
  sessions: 500,
  deletedAccountTokens: 500,
  attempts: 500,
  resetCodes: 500,
  photos: 10,
  vehicles: 500,
  presence: 500,
  orders: 200,
  openList: 1,
  withdrawals: 500,
  ratings: 500,
};

const TABLES = Object.keys(ROWS_A_STATEMENT) as (keyof Tables)[];

export interface CopyProgress {
  table: string;
  copied: number;
  total: number;
}

async function countRows(db: Db, table: keyof Tables) {
  const counting = db.selectFrom(table).select(sql<number>`count(*)`.as("count"));
  return (await counting.executeTakeFirstOrThrow()).count;
}

async function lockEmptyDatabase(trx: Db) {
  const { rows: servers } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}`.execute(trx);
  if (servers.length > 0) {
    throw new Error("A server is using the database that DATABASE_URL names. Stop it first.");
  }
  await sql`lock table ${sql.join(TABLES.map((table) => sql.table(table)))}`.execute(trx);
  // The one row that a new database has.
  await trx.deleteFrom("openList").execute();
  for (const table of TABLES) {
    if ((await countRows(trx, table)) === 0) continue;
    throw new Error("The database that DATABASE_URL names is not empty. Create a new one.");
  }
}

/** Copies every row of `source`, in one transaction. Errors are worded for the operator. */
export const fillPostgres = (
  target: Db,
  source: Db,
  onProgress: (progress: CopyProgress) => void,
) =>
  target.transaction().execute(async (trx) => {
    await lockEmptyDatabase(trx);
    for (const table of TABLES) {
      const total = await countRows(source, table);
      const batch = [];
      let copied = 0;
      for await (const row of source.selectFrom(table).selectAll().stream()) {
        batch.push(row);
        if (++copied < total && batch.length < ROWS_A_STATEMENT[table]) continue;
        await trx.insertInto(table).values(batch.splice(0)).execute();
        onProgress({ table, copied, total });
      }
      // Otherwise the first requests would be planned for empty tables.
      await sql`analyze ${sql.table(table)}`.execute(trx);
    }
  });
