import { join } from "node:path";
import type { Log } from "../services/log";
import type { Settings } from "../settings";
import { openPostgres } from "./postgres";
import { openSqlite, SQLITE_FILE } from "./sqlite";
import type { Db } from "./tables";

/** Opens and migrates the database that the settings name. Errors are worded for the operator. */
export async function openDatabase({ databaseUrl, dataDir }: Settings, log: Log): Promise<Db> {
  const file = join(dataDir, SQLITE_FILE);
  try {
    return await (databaseUrl ? openPostgres(databaseUrl, log) : openSqlite(file));
  } catch (error) {
    const cause = error instanceof Error && error.cause ? error.cause : error;
    const place = databaseUrl ? "that DATABASE_URL names" : file;
    throw new Error(`Can't open the database ${place}. ${String(cause)}`, { cause });
  }
}
