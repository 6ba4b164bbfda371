/** Whole SQLite files: checking, copying and replacing them. */
import { existsSync } from "node:fs";
import { link, open, rename } from "node:fs/promises";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import { DATABASE_WAIT_MS } from "../limits";
import { MIGRATION_NAMES } from "./migrations";

function withConnection<T>(file: string, work: (database: Sqlite.Database) => T) {
  const database = new Sqlite(file, { fileMustExist: true, timeout: DATABASE_WAIT_MS });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/** One read transaction, which holds no writer up and leaves the free pages behind. */
export async function copyDatabase(source: string, copy: string) {
  await (await open(copy, "wx", 0o600)).close();
  withConnection(source, (database) => database.prepare("vacuum into ?").run(copy));
}

/** Reads the whole file, and throws unless it is a sound database that this version can open. */
export const checkDatabase = (file: string) =>
  withConnection(file, (database) => {
    const column = (query: string) => database.prepare<[], string>(query).pluck().all();
    const tables = column("select name from sqlite_schema");
    if (!tables.includes("kysely_migration") || !tables.includes("openList")) {
      throw new Error("It holds no Ride Cargo data");
    }
    if (
      column("select name from kysely_migration").some((name) => !MIGRATION_NAMES.includes(name))
    ) {
      throw new Error("It was made by a newer version of Ride Cargo");
    }
    const [verdict] = column("pragma integrity_check(1)");
    if (verdict !== "ok") throw new Error(`It is damaged: ${verdict}`);
    const [orphaned] = column("pragma foreign_key_check");
    if (orphaned) throw new Error(`It is damaged: a row of ${orphaned} refers to a missing one`);
  });

/** By any program. A file that is missing or unreadable shows no such sign. */
export function isOpenElsewhere(file: string) {
  try {
    withConnection(file, (database) =>
      database.exec("pragma busy_timeout = 0; pragma locking_mode = exclusive; begin exclusive"),
    );
    return false;
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    return error.code.startsWith("SQLITE_BUSY");
  }
}

async function flush(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** After a crash at any moment, `target` is either as it was or the whole of `file`. */
export async function moveIntoPlace(file: string, target: string) {
  await flush(file);
  await rename(file, target);
  await flush(dirname(target));
}

/** Gives a closed database a second name, which takes its logs: they would corrupt a replacement. */
export async function keepAs(file: string, kept: string) {
  if (existsSync(file)) await link(file, kept);
  for (const suffix of ["-wal", "-shm", "-journal"]) {
    if (existsSync(file + suffix)) await rename(file + suffix, kept + suffix);
  }
}
