// Installs what is missing, then runs the one of ./commands that is named, if any. Plain JavaScript,
// since a fresh clone has nothing to run TypeScript with.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

const root = dirname(import.meta.dirname);
const packagesIn = (lockfile) => JSON.parse(readFileSync(join(root, lockfile), "utf8")).packages;

/** npm's record of what is installed, which it writes last: a killed install leaves none. */
const RECORD = "node_modules/.package-lock.json";

function matchesLockfile() {
  const installed = packagesIn(RECORD);
  return Object.entries(packagesIn("package-lock.json")).every(
    ([path, { version, optional }]) =>
      !path || (installed[path] ? installed[path].version === version : optional),
  );
}

async function install(...how) {
  console.error("Installing dependencies…");
  // The npm that runs this passes its own options down, such as --omit=dev and --dry-run.
  const options = ["--include=dev", "--no-dry-run", "--no-audit", "--no-fund"];
  const npm = spawn("npm", [...how, ...options], { cwd: root, stdio: ["inherit", 2, 2] });
  const stop = () => npm.kill();
  process.on("SIGTERM", stop);
  const [code] = await once(npm, "exit");
  process.off("SIGTERM", stop);
  if (code !== 0) process.exit(code ?? 1);
}

let [command] = process.argv.splice(2, 1);

if (command === "prepare") {
  // npm prepares after an install in the clone too, but only a package needs the builds: one that
  // is packed here, or that another project installs from git.
  const { npm_command, npm_config_local_prefix } = process.env;
  const packing = ["pack", "publish"].includes(npm_command) || npm_config_local_prefix !== root;
  if (!packing) process.exit();
  command = "build";
}

// support/nativeModules.ts runs the install scripts, beside other work where there is some.
if (!existsSync(join(root, RECORD))) await install("ci", "--ignore-scripts");
else if (!matchesLockfile()) await install("install", "--no-save");
if (!command) process.exit();

const { register } = await import("tsx/esm/api");
register();
const { runCommand } = await import("./support/command.ts");
await runCommand(command);
