/** The real app on a throw-away database, with fixed places, captured mail and a movable clock. */
import { createContext } from "../../src/actions/context";
import { sweep } from "../../src/actions/sweep";
import { buildApp } from "../../src/app";
import { createLog } from "../../src/services/log";
import type { Mail } from "../../src/services/mail";
import { readSettings } from "../../src/settings";
import { openSqlite } from "../../src/storage/sqlite";
import type { Db } from "../../src/storage/tables";
import { straightGeo } from "./straightGeo";

export interface StandInOptions {
  /** Settings, named as in the environment. */
  env?: Record<string, string>;
  webDir?: string;
  demo?: boolean;
  /** An empty one, which it leaves open, in place of its own in memory. */
  db?: Db;
  onLog?: (line: string) => void;
}

export async function buildStandIn(options: StandInOptions = {}) {
  const { env = {}, webDir, demo = false, onLog } = options;
  const logged: string[] = [];
  const log = createLog({ write: onLog ?? ((line) => logged.push(line)) });
  const db = options.db ?? (await openSqlite(":memory:"));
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
      await context.background.finished();
      if (!options.db) await db.destroy();
    },
  };
}

export async function startStandIn(options?: StandInOptions) {
  const standIn = await buildStandIn(options);
  return { ...standIn, url: await standIn.app.listen({ host: "127.0.0.1", port: 0 }) };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
