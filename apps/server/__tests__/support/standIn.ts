/** The real app on a throw-away database, with fixed places, captured mail and a movable clock. */
import { createContext } from "../../src/actions/context";
import { sweep } from "../../src/actions/sweep";
import { buildApp } from "../../src/app";
import { createLog } from "../../src/services/log";
import type { Mail } from "../../src/services/mail";
import { readSettings } from "../../src/settings";
import { openPostgres } from "../../src/storage/postgres";
import { openSqlite } from "../../src/storage/sqlite";
import { createPostgresDatabase } from "./database";
import { straightGeo } from "./straightGeo";

export interface StandInOptions {
  /** Settings, named as in the environment. */
  env?: Record<string, string>;
  webDir?: string;
  demo?: boolean;
  /** A PostgreSQL server to make the database on, in place of SQLite in memory. */
  postgres?: string;
  onLog?: (line: string) => void;
}

export async function buildStandIn(options: StandInOptions = {}) {
  const { env = {}, webDir, demo = false, postgres, onLog } = options;
  const logged: string[] = [];
  const log = createLog({ write: onLog ?? ((line) => logged.push(line)) });
  const database = postgres ? await createPostgresDatabase(postgres) : null;
  const db = await (database ? openPostgres(database.url, log) : openSqlite(":memory:"));
  const geo = straightGeo();
  const mails: Mail[] = [];
  const mailer = async (mail: Mail) => void mails.push(mail);
  let offset = 0;
  const clock = { now: () => Date.now() + offset };

  const context = createContext({ settings: readSettings(env), db, geo, clock, mailer, log, demo });
  const app = await buildApp(context, { webDir });
  await app.ready();

  return {
    app,
    context,
    db,
    database,
    geo,
    clock,
    mails,
    logged,
    /** Moves the clock on, and sweeps unless told not to. */
    async advance(ms: number, { sweeping = true } = {}) {
      offset += ms;
      if (sweeping) await sweep(context);
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
      await database?.drop();
    },
  };
}

export async function startStandIn(options?: StandInOptions) {
  const standIn = await buildStandIn(options);
  return { ...standIn, url: await standIn.app.listen({ host: "127.0.0.1", port: 0 }) };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
