import { existsSync } from "node:fs";
import { mkdtemp, open, rename, rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import Sqlite from "better-sqlite3";
import { DATABASE_WAIT_MS } from "../limits";
import type { Settings } from "../settings";
import { SQLITE_FILE } from "../storage/sqlite";

async function flush(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** One read transaction, which holds no writer up and leaves the free pages behind. */
function copyDatabase(source: string, copy: string) {
  const database = new Sqlite(source, { fileMustExist: true, timeout: DATABASE_WAIT_MS });
  try {
    database.prepare("vacuum into ?").run(copy);
  } finally {
    database.close();
  }
}

/**
 * Copies the database as it is at one moment, whether a server is running or not, to a new file
 * that only its owner can read. Gives that file's path. Errors are worded for the operator.
 */
export async function backUp(settings: Pick<Settings, "dataDir" | "databaseUrl">, file: string) {
  const source = join(settings.dataDir, SQLITE_FILE);
  const target = resolve(file);
  const folder = dirname(target);
  if (settings.databaseUrl) {
    throw new Error("DATABASE_URL is set, so the data is in PostgreSQL. Back it up with pg_dump.");
  }
  if (!existsSync(source)) {
    throw new Error(`There is no database at ${source}. Set DATA_DIR as it is for the server.`);
  }
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  if (!existsSync(folder)) throw new Error(`The folder ${folder} doesn't exist.`);

  try {
    const workshop = await mkdtemp(join(folder, ".ride-cargo-backup-"));
    try {
      const copy = join(workshop, "unfinished");
      await (await open(copy, "wx", 0o600)).close();
      copyDatabase(source, copy);
      await flush(copy);
      await rename(copy, target);
    } finally {
      await rm(workshop, { recursive: true });
    }
    await flush(folder);
  } catch (cause) {
    throw new Error(`Can't back up ${source} to ${target}. ${String(cause)}`, { cause });
  }
  return target;
}
