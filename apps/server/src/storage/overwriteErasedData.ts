import { sql, SqliteAdapter } from "kysely";
import { DATABASE_WAIT_MS, KEEP } from "../limits";
import type { Db } from "./tables";

/** False while a reader, such as a backup, is in the way: waiting would hold up every request. */
const emptyWriteAheadLog = (db: Db) =>
  db.connection().execute(async (connection) => {
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const checkpoint = sql<{ busy: number }>`pragma wal_checkpoint(truncate)`;
      return (await checkpoint.execute(connection)).rows[0]?.busy === 0;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(DATABASE_WAIT_MS)}`.execute(connection);
    }
  });

/**
 * SQLite's files keep the old version of a row until the log has been emptied, which on a quiet
 * server could take months. PostgreSQL's own vacuum decides that there.
 */
export function createErasedDataOverwriter(db: Db) {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  let doneAt = 0;
  return async (now: number) => {
    const due = now < doneAt || now >= doneAt + KEEP.oldRowVersionsMs;
    if (isSqlite && due && (await emptyWriteAheadLog(db))) doneAt = now;
  };
}
