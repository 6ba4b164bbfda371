#!/usr/bin/env node
/** The package's `ride-cargo` command. It runs from the bundle, which has the browser build beside it. */
import { join } from "node:path";
import { parseArgs } from "node:util";
import { readSettings } from "../settings";
import { runCommand, USAGE } from "./runCommand";
import { runServer } from "./runServer";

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
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) return runServer(serve);
  await runCommand(positionals, process.env, console.log);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
