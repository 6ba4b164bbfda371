#!/usr/bin/env node
/** The package's `ride-cargo` command. It runs from the bundle, which has the browser build beside it. */
import { join } from "node:path";
import { parseArgs } from "node:util";
import { backUp } from "./backup";
import { runServer } from "./runServer";
import { readSettings } from "../settings";

const USAGE = `Usage:
  ride-cargo                 Serve the API and the browser app
  ride-cargo backup <file>   Copy the SQLite database to a new file

Settings come from the environment: see docs/running.md.`;

async function serve() {
  const settings = readSettings(process.env);
  const { startServer } = await import("../server");
  return startServer(settings, { webDir: join(import.meta.dirname, "../web") });
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: "boolean", short: "h" } },
  });
  const [command, file, ...rest] = positionals;
  if (values.help) return console.log(USAGE);
  if (command === undefined) return runServer(serve);
  if (command !== "backup" || !file || rest.length > 0) throw new Error(USAGE);
  // Only these two: a backup needs no certificate, whatever HOST is.
  const { DATA_DIR, DATABASE_URL } = process.env;
  console.log(`Backed up to ${await backUp(readSettings({ DATA_DIR, DATABASE_URL }), file)}`);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
