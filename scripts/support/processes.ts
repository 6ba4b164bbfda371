import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { constants } from "node:os";
import { basename } from "node:path";
import { redirect } from "./output";
import { ROOT } from "./paths";

export class Exited extends Error {
  constructor(
    program: string,
    readonly code: number,
  ) {
    super(`${basename(program)} ended with code ${code}`);
  }
}

const statusAfter = (signal: NodeJS.Signals) => 128 + constants.signals[signal];

const running = new Set<(signal: NodeJS.Signals) => void>();
let interruption: NodeJS.Signals | undefined;

export const interrupted = () => interruption !== undefined;

// This process outlives its children, so that they can finish and it can clean up after them.
for (const signal of ["SIGINT", "SIGTERM"] as const) {
  process.on(signal, () => {
    interruption = signal;
    for (const send of running) send(signal);
  });
}

/**
 * Starts a program in the project's root. `env` adds to this process's own. Signals to a `detached`
 * program reach its children too.
 */
export function start(
  program: string,
  args: string[],
  { env, stdio = "inherit", ...options }: SpawnOptions = {},
) {
  if (interruption) throw new Exited(program, statusAfter(interruption));
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: redirect(stdio),
    env: { ...process.env, ...env },
    ...options,
  });
  function send(signal: NodeJS.Signals) {
    if (options.detached && child.pid) process.kill(-child.pid, signal);
    else child.kill(signal);
  }
  running.add(send);
  const ended = once(child, "close")
    .then(() => (child.signalCode ? statusAfter(child.signalCode) : (child.exitCode ?? 1)))
    .finally(() => running.delete(send));

  function stop(signal: NodeJS.Signals = "SIGTERM") {
    if (running.has(send)) send(signal);
    return ended;
  }
  return { child, ended, stop };
}

/** Runs a program to its end, and throws if it fails. */
export async function run(program: string, args: string[], options?: SpawnOptions) {
  const code = await start(program, args, options).ended;
  if (code !== 0) throw new Exited(program, code);
}

export const runNode = (args: string[], options?: SpawnOptions) =>
  run(process.execPath, args, options);

/** In one process, unlike the `tsx` command, so that signals reach the script itself. */
export const runTypeScript = (args: string[], options?: SpawnOptions) =>
  runNode(["--import", import.meta.resolve("tsx"), ...args], options);

/** What followed `--` on npm's command line. */
export const extraArguments = process.argv.slice(2);
