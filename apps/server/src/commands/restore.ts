import { existsSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { reapplyBlocksAndDeletions } from "../actions/accounts/reapplyBlocksAndDeletions";
import { systemClock, toTimestamp } from "../services/clock";
import { tryLock } from "../services/fileLock";
import { createLog } from "../services/log";
import type { Settings } from "../settings";
import { carryOver, carryOverFromKept, revokeAllTokens } from "../storage/carryOver";
import { causeOf, tryDatabaseLock } from "../storage/database";
import { fillPostgres, type CopyProgress } from "../storage/fillPostgres";
import { openPostgresWithoutTimeLimits } from "../storage/postgres";
import { isDiskFull, openSqlite, SQLITE_FILE } from "../storage/sqlite";
import {
  checkDatabase,
  copyDatabase,
  isOpenElsewhere,
  keepAs,
  moveIntoPlace,
} from "../storage/sqliteFiles";
import type { Db } from "../storage/tables";
import { withOpen, type Command, type Print } from "./command";

/** The backup itself is never changed: all work is done on a copy. */
async function checkAndCopy(backup: string, copy: string, print: Print) {
  print(`Checking ${backup}`);
  try {
    checkDatabase(backup);
    await copyDatabase(backup, copy);
  } catch (cause) {
    throw new Error(`Can't restore ${backup}. ${String(cause)}`, { cause });
  }
}

const keptName = (now: number) => `replaced-${toTimestamp(now).replace(/[:.]/g, "-")}.sqlite`;

/** Oldest first. */
async function keptFiles(dataDir: string) {
  const names = (await readdir(dataDir)).filter((name) => /^replaced-.+\.sqlite$/.test(name));
  return names.sort().map((name) => join(dataDir, name));
}

/** A full disk says nothing about the file, and ends the restore. */
function whyUnreadable(error: unknown) {
  if (isDiskFull(causeOf(error))) throw error;
  return String(causeOf(error));
}

/** Gives what to tell the operator. */
async function limitAccess(settings: Settings, restored: Db, replacedFile: string, backup: string) {
  const notes: string[] = [];
  for (const kept of await keptFiles(settings.dataDir)) {
    if (kept === backup) continue;
    await carryOverFromKept(restored, kept).catch((error: unknown) =>
      notes.push(`${kept} can't be read, and is left out. ${whyUnreadable(error)}`),
    );
  }
  try {
    const endedSessions = await carryOver(restored, replacedFile);
    notes.push(
      "Deletions, blocks, passwords and e-mail addresses are carried over.",
      `Sessions ended, as the previous database didn't hold them: ${endedSessions}`,
    );
  } catch (error) {
    notes.push(
      `${replacedFile} can't be read, so everyone is signed out. ${whyUnreadable(error)}`,
      "Deletions, blocks and new passwords since the backup are not known, and must be made again.",
    );
    await revokeAllTokens(restored);
  }
  await reapplyBlocksAndDeletions({ db: restored, settings, clock: systemClock });
  return notes;
}

async function replaceSqlite(settings: Settings, backup: string, copy: string, print: Print) {
  const file = join(settings.dataDir, SQLITE_FILE);
  const lock = tryDatabaseLock(settings.dataDir, "exclusive");
  try {
    if (!lock || isOpenElsewhere(file)) {
      throw new Error(`${file} is in use by a running server or another program. Stop it first.`);
    }
    await checkAndCopy(backup, copy, print);
    const notes = await withOpen(openSqlite(copy), (db) => limitAccess(settings, db, file, backup));

    const kept = join(settings.dataDir, keptName(systemClock.now()));
    await keepAs(file, kept);
    await moveIntoPlace(copy, file);
    for (const note of notes) print(note);
    if (existsSync(kept)) print(`The replaced database is kept as ${kept}`);
  } finally {
    lock?.release();
  }
}

/** Prints a line at each tenth of a table. */
function progressPrinter(print: Print) {
  let printed = "";
  return ({ table, copied, total }: CopyProgress) => {
    const reached = `${table} ${Math.floor((10 * copied) / total)}`;
    if (reached !== printed) print(`Copied ${copied} of ${total} rows of ${table}`);
    printed = reached;
  };
}

async function copyToPostgres(url: string, backup: string, copy: string, print: Print) {
  await checkAndCopy(backup, copy, print);
  await withOpen(openPostgresWithoutTimeLimits(url, createLog(process.stderr)), (target) =>
    withOpen(openSqlite(copy), (source) => fillPostgres(target, source, progressPrinter(print))),
  );
}

/** Puts a backup in place of the SQLite database or, with DATABASE_URL, into an empty PostgreSQL one. */
export const restore: Command = async (settings, file, print) => {
  const { dataDir, databaseUrl } = settings;
  const backup = resolve(file);
  if (!existsSync(backup)) throw new Error(`There is no file at ${backup}.`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const lock = tryLock(join(dataDir, "restore.lock"), "exclusive");
  if (!lock) throw new Error("Another restore is under way.");

  const temporary = join(dataDir, ".ride-cargo-restore");
  const removeTemporary = () => rm(temporary, { recursive: true, force: true });
  try {
    // A restore that was killed has left its copy.
    await removeTemporary();
    await mkdir(temporary, { mode: 0o700 });
    const copy = join(temporary, SQLITE_FILE);
    await (databaseUrl
      ? copyToPostgres(databaseUrl, backup, copy, print)
      : replaceSqlite(settings, backup, copy, print));
    print(`Restored ${backup} to ${databaseUrl ? "PostgreSQL" : dataDir}`);
  } finally {
    await removeTemporary();
    lock.release();
  }
};
