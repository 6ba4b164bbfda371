// Locks that the operating system drops when their process dies, however it dies.
// Node has no call for them, so an empty SQLite database stands in.
import Database from "better-sqlite3";

export interface FileLock {
  release(): void;
}

const STATEMENTS = {
  exclusive: "BEGIN EXCLUSIVE",
  shared: "BEGIN; SELECT 1 FROM sqlite_master",
};

/** Null while another holder is in the way. */
export function tryLock(path: string, mode: keyof typeof STATEMENTS): FileLock | null {
  const database = new Database(path, { timeout: 0 });
  try {
    database.exec(STATEMENTS[mode]);
    return { release: () => database.close() };
  } catch (error) {
    database.close();
    if (error instanceof Database.SqliteError && error.code === "SQLITE_BUSY") return null;
    throw error;
  }
}
