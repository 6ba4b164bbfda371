import { print } from "./output";
import { run, start } from "./processes";

const OPEN_DATABASE = 'require("better-sqlite3")(":memory:")';

async function compile() {
  const probe = start(process.execPath, ["--eval", OPEN_DATABASE], { stdio: "ignore" });
  if ((await probe.ended) === 0) return;
  print("Compiling native modules…");
  await run("npm", ["rebuild", "--no-dry-run"], { stdio: ["ignore", 2, 2] });
}

let compiled: Promise<void> | undefined;

/**
 * Runs the install scripts that launch.mjs left out, unless their work is there. Compiling SQLite
 * takes minutes on one core, so only what opens a database waits for it.
 */
export const ensureCompiled = () => (compiled ??= compile());
