import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";
import { DATABASE_WAIT_MS } from "../limits";
import { Refusal } from "../refusal";
import { migrate } from "./migrations";
import type { Db, Tables } from "./tables";

export const SQLITE_FILE = "ride-cargo.sqlite";

const OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|READONLY|CANTOPEN|NOMEM)/;

export const isDiskFull = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code === "SQLITE_FULL";

function reportingOutages<T>(work: () => T): T {
  try {
    return work();
  } catch (cause) {
    const outage = cause instanceof Sqlite.SqliteError && OUTAGE.test(cause.code);
    throw outage ? new Refusal("unavailable", { cause }) : cause;
  }
}

/** Makes rows from bare values. better-sqlite3's own objects are slow both to make and to read. */
function rowReader(statement: Sqlite.Statement<unknown[], unknown[]>) {
  let columns: string[] = [];
  let blank: Record<string, unknown> = {};
  return (values: unknown[]) => {
    // At first, and after a migration has changed what `*` stands for.
    if (values.length !== columns.length) {
      columns = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(columns.map((name) => [name, null]));
    }
    const row = { ...blank };
    columns.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
}

/** Kysely would prepare each statement anew on every call. */
function withStatementCache(connection: Sqlite.Database, close: () => void): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod(text) {
      const statement = connection.prepare<unknown[], unknown[]>(text);
      const toRow = rowReader(statement);
      return {
        reader: statement.reader,
        all: (values) => reportingOutages(() => statement.raw().all(values).map(toRow)),
        run: (values) => reportingOutages(() => statement.run(values)),
        iterate: (values) => statement.raw(false).iterate(values),
      };
    },
  });
  return {
    prepare: (text) => reportingOutages(() => statements.memo(text)),
    close,
    // Tells Kysely that a failed write has already rolled back, so it reports that failure.
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

/** Takes the write lock up front, where waiting for it is possible. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** SQLite can roll a migration back, so a crash in one leaves no half-made schema. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** `onClose` is called also when the opening fails. */
export async function openSqlite(file: string, { onClose = () => {} } = {}): Promise<Db> {
  let connection: Sqlite.Database | undefined;
  function close() {
    connection?.close();
    onClose();
  }

  try {
    connection = new Sqlite(file, { timeout: DATABASE_WAIT_MS });
    connection.pragma("journal_mode = WAL");
    connection.pragma("synchronous = FULL");
    // Otherwise erased data would linger in the file's free pages.
    connection.pragma("secure_delete = ON");
    const config = { database: withStatementCache(connection, close) };
    const dialect = Object.assign(new SqliteDialect(config), {
      createDriver: () => new ImmediateDriver(config),
      createAdapter: () => new TransactionalAdapter(),
    });
    const db = new Kysely<Tables>({ dialect });
    await migrate(db, { bytes: "blob", sortableText: sql`text`, integerBits: 64 });
    return db;
  } catch (error) {
    close();
    throw error;
  }
}
