import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { existingSqliteFile } from "../storage/database";
import { copyDatabase, moveIntoPlace } from "../storage/sqliteFiles";
import type { Command } from "./command";

/**
 * Copies the database as it is at one moment, whether a server is running or not, to a new file
 * that only its owner can read.
 */
export const backup: Command = async (settings, file, print) => {
  if (settings.databaseUrl) {
    throw new Error("DATABASE_URL is set, so the data is in PostgreSQL. Back it up with pg_dump.");
  }
  const source = existingSqliteFile(settings);
  const target = resolve(file);
  const folder = dirname(target);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  if (!existsSync(folder)) throw new Error(`The folder ${folder} doesn't exist.`);

  try {
    const temporary = await mkdtemp(join(folder, ".ride-cargo-backup-"));
    try {
      const copy = join(temporary, "unfinished");
      await copyDatabase(source, copy);
      await moveIntoPlace(copy, target);
    } finally {
      await rm(temporary, { recursive: true });
    }
  } catch (cause) {
    throw new Error(`Can't back up ${source} to ${target}. ${String(cause)}`, { cause });
  }
  print(`Backed up to ${target}`);
};
