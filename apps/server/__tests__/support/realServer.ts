/** The server as operators run it, with files, a real clock and mail. Cleaned up after the test. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { runCommand } from "../../src/commands/runCommand";
import { startServer, type ServerOptions } from "../../src/server";
import { createLog } from "../../src/services/log";
import { readSettings } from "../../src/settings";
import { openDatabase } from "../../src/storage/database";
import { createClient } from "../../demo/client";
import { bundled } from "./bundled";
import { createPostgresDatabase, POSTGRES } from "./database";
import { straightGeo } from "./straightGeo";

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), "ride-cargo-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** Settings for a free port and empty data, on the project's database. */
export async function freshEnv(): Promise<Record<string, string>> {
  const env = { PORT: "0", DATA_DIR: await scratchFolder() };
  if (!POSTGRES) return env;
  const database = await createPostgresDatabase(POSTGRES);
  onTestFinished(database.drop);
  return { ...env, DATABASE_URL: database.url };
}

/** A connection of the test's own to a server's database, to see what is really stored. */
export async function openStored(env: Record<string, string>) {
  const db = await openDatabase(readSettings(env), createLog({ write() {} }));
  onTestFinished(() => db.destroy());
  return db;
}

/** In this process. */
export async function startReal(env: Record<string, string>, options: ServerOptions = {}) {
  const logged: string[] = [];
  const log = createLog({ write: (line) => logged.push(line) });
  const server = await startServer(readSettings(env), { geo: straightGeo(), log, ...options });
  onTestFinished(server.close);
  return { ...server, logged, guest: createClient(server.url) };
}

/** Runs one of the operator's commands in this process, and gives what it printed. */
export async function operate(env: Record<string, string>, ...words: string[]) {
  const printed: string[] = [];
  await runCommand(words, env, (line) => printed.push(line));
  return printed.join("\n");
}

/** In a process of its own. bundlePrograms.ts lists each `script`; `launcher` goes before Node. */
export function spawnProcess(
  env: Record<string, string>,
  script = "serveStraight.ts",
  launcher: string[] = [],
) {
  const [program, ...args] = [...launcher, process.execPath, bundled(script)];
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...env } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const exited = once(child, "close").then(([code]) => code as number | null);
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exited;
  });
  return { child, exited, output: () => output };
}

/** As `spawnProcess`, once it has printed its address. */
export async function spawnServer(...args: Parameters<typeof spawnProcess>) {
  const running = spawnProcess(...args);
  const url = await new Promise<string>((resolve, reject) => {
    running.child.stdout.on("data", () => {
      const address = /^Ride Cargo is at (\S+)\n/m.exec(running.output())?.[1];
      if (address) resolve(address);
    });
    void running.exited.then(() => reject(new Error(running.output())));
  });
  return { ...running, url, guest: createClient(url) };
}
