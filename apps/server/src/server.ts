import { mkdir } from "node:fs/promises";
import { isIPv6, type AddressInfo } from "node:net";
import { Server as TlsServer } from "node:tls";
import type { FastifyInstance } from "fastify";
import { createContext } from "./actions/context";
import { startListThreads } from "./actions/matching/openList";
import { sweep } from "./actions/sweep";
import { buildApp } from "./app";
import type { Geo, ProgressListener } from "./geo/types";
import {
  CERTIFICATE_CHECK_EVERY_MS,
  SHUTDOWN_GRACE_MS,
  SWEEP_EVERY_MS,
  WAITING_CONNECTIONS,
} from "./limits";
import { createRenewalCheck, readCertificate } from "./services/certificate";
import { systemClock } from "./services/clock";
import { createLog, type Log } from "./services/log";
import { createMailer } from "./services/mail";
import { deleteExpiredMail } from "./services/outbox";
import type { Settings } from "./settings";
import { openDatabase } from "./storage/database";

export interface ServerOptions {
  /** The folder of the browser build, to serve at `/`. */
  webDir?: string;
  /** Tells the app that the data is throw-away. */
  demo?: boolean;
  /** Hears the steps of a region build, which are printed by default. */
  onProgress?: ProgressListener;
  /** In place of the region that the settings name. The server closes it. */
  geo?: Geo;
  log?: Log;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests in flight, then lets go of everything. */
  close(): Promise<void>;
}

async function openRegion(settings: Settings, onProgress: ProgressListener) {
  // Loaded on demand, since the router is a large native module.
  const { openGeo } = await import("./geo");
  const { regionFile, dataDir, trafficFactor } = settings;
  return openGeo({ regionFile, dataDir, trafficFactor, onProgress });
}

async function listen(app: FastifyInstance, { host, port, tls }: Settings) {
  try {
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
  } catch (cause) {
    const advice = `Can't listen on ${host}, port ${port}. Choose another PORT or HOST`;
    throw new Error(`${advice}. ${String(cause)}`, { cause });
  }
  const bound = app.server.address() as AddressInfo;
  return `${tls ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
}

async function drain(app: FastifyInstance) {
  // Node closes only the connections that are idle at first, and would keep the others alive.
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/** Throws an error worded for the operator if the server can't start. */
export async function startServer(
  settings: Settings,
  {
    webDir,
    demo = false,
    onProgress = console.log,
    log = createLog(),
    ...given
  }: ServerOptions = {},
): Promise<RunningServer> {
  const toUndo: (() => unknown)[] = [];
  async function undoAll() {
    for (const undo of toUndo.splice(0).reverse()) await undo();
  }

  try {
    const tls = settings.tls && (await readCertificate(settings.tls));
    await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
    const db = await openDatabase(settings, log);
    toUndo.push(() => db.destroy());
    const geo = given.geo ?? (await openRegion(settings, onProgress));
    toUndo.push(() => geo.close());

    const mailer = createMailer(settings, systemClock);
    const context = createContext({ settings, db, geo, clock: systemClock, mailer, log, demo });
    const { repeat, finished } = context.background;
    toUndo.push(
      context.etas.dropQueued,
      finished,
      repeat("The sweep", SWEEP_EVERY_MS, () => sweep(context)),
      repeat("Clearing the outbox", SWEEP_EVERY_MS, () =>
        deleteExpiredMail(settings.dataDir, systemClock.now()),
      ),
    );
    await startListThreads();
    const app = await buildApp(context, { webDir, tls });
    toUndo.push(() => drain(app));
    if (settings.tls && tls && app.server instanceof TlsServer) {
      const check = createRenewalCheck(app.server, settings.tls, tls, log);
      toUndo.push(repeat("Checking the certificate", CERTIFICATE_CHECK_EVERY_MS, check));
    }

    const url = await listen(app, settings);
    let closing: Promise<void> | undefined;
    return { url, close: () => (closing ??= undoAll()) };
  } catch (error) {
    await undoAll();
    throw error;
  }
}
