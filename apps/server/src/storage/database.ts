import { existsSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "../services/fileLock";
import type { Log } from "../services/log";
import type { Settings } from "../settings";
import { openPostgres } from "./postgres";
import { openSqlite, SQLITE_FILE } from "./sqlite";
import type { Db } from "./tables";

/** Whoever has the SQLite database open shares this lock. A restore holds it alone. */
export const tryDatabaseLock = (dataDir: string, mode: "shared" | "exclusive") =>
  tryLock(join(dataDir, "database.lock"), mode);

/** For a command, which must not start an empty database in a mistyped folder. */
export function existingSqliteFile({ dataDir }: Settings) {
  const file = join(dataDir, SQLITE_FILE);
  if (existsSync(file)) return file;
  throw new Error(`There is no database at ${file}. Set DATA_DIR as it is for the server.`);
}

/** The database's own error, which an outage wraps in a refusal. */
export const causeOf = (error: unknown) =>
  error instanceof Error && error.cause ? error.cause : error;

function openSharedSqlite(dataDir: string) {
  const lock = tryDatabaseLock(dataDir, "shared");
  if (!lock) throw new Error("A restore is under way");
  return openSqlite(join(dataDir, SQLITE_FILE), { onClose: () => lock.release() });
}

/** Opens and migrates the database that the settings name. Errors are worded for the operator. */
export async function openDatabase({ databaseUrl, dataDir }: Settings, log: Log): Promise<Db> {
  try {
    return await (databaseUrl ? openPostgres(databaseUrl, log) : openSharedSqlite(dataDir));
  } catch (error) {
    const cause = causeOf(error);
    const place = databaseUrl ? "that DATABASE_URL names" : join(dataDir, SQLITE_FILE);
    throw new Error(`Can't open the database ${place}. ${String(cause)}`, { cause });
  }
}
