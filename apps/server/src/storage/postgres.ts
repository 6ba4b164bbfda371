import { Kysely, PostgresDialect, sql, type PostgresPoolClient } from "kysely";
import pg from "pg";
import { DATABASE_WAIT_MS } from "../limits";
import { Refusal } from "../refusal";
import type { Log } from "../services/log";
import { migrate } from "./migrations";
import { statementName } from "./prepared";
import type { Db, Tables } from "./tables";

/** What PostgreSQL lists a server's connections as. */
export const APPLICATION_NAME = "ride-cargo";

// Lost connection, failover, rolled back, out of resources, shut down or timed out, disk fault.
const OUTAGE = /^(08|25006|25P03|40|53|57|58)/;

const isOutage = (error: unknown) =>
  !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code ?? "");

function unavailable(cause: unknown): never {
  throw new Refusal("unavailable", { cause });
}

async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch(unavailable);
  let broken = false;
  async function query(text: string, values: unknown[]) {
    try {
      return await client.query({ text, values, name: statementName(text) });
    } catch (error) {
      if (!isOutage(error)) throw error;
      broken = true;
      return unavailable(error);
    }
  }
  // Kysely's type also has an overload for cursors, which we don't use.
  return { query, release: () => client.release(broken) } as unknown as PostgresPoolClient;
}

function connect(config: pg.PoolConfig, log: Log): Db {
  const types = new pg.TypeOverrides();
  // Our largest integers are epoch milliseconds, which a number holds exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...config,
    types,
    keepAlive: true,
    connectionTimeoutMillis: DATABASE_WAIT_MS,
  });
  // Unheard, either event would end the process. The pool replaces the connection by itself.
  const reportLoss = (err: Error) => log.warn({ err }, "A database connection was lost");
  pool.on("error", reportLoss);
  pool.on("acquire", (client) => client.on("error", reportLoss));
  pool.on("release", (_error, client) => client.off("error", reportLoss));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect: () => borrow(pool), end: () => pool.end() } }),
  });
}

/** For migrations and restores, which may outlast the time limits of a request. */
export async function openPostgresWithoutTimeLimits(connectionString: string, log: Log) {
  const db = connect({ connectionString }, log);
  try {
    await migrate(db, { bytes: "bytea", sortableText: sql`text collate "C"`, integerBits: 32 });
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function openPostgres(connectionString: string, log: Log): Promise<Db> {
  await (await openPostgresWithoutTimeLimits(connectionString, log)).destroy();
  return connect(
    {
      connectionString,
      application_name: APPLICATION_NAME,
      query_timeout: DATABASE_WAIT_MS,
      // A frozen process must not keep the others waiting for its locks.
      idle_in_transaction_session_timeout: DATABASE_WAIT_MS,
    },
    log,
  );
}
