/** Keeps apart the output of work that runs at the same time. */
import { AsyncLocalStorage } from "node:async_hooks";
import type { StdioOptions } from "node:child_process";
import { writeSync } from "node:fs";
import { open, readFile } from "node:fs/promises";
import { join } from "node:path";
import { inScratch } from "./scratch";

const logFile = new AsyncLocalStorage<number>();

/** Gives what `work` printed through `print`, and what the programs that it started did. */
export const captureOutput = <Result>(work: () => Promise<Result>) =>
  inScratch(async (folder) => {
    const path = join(folder, "output");
    const file = await open(path, "a");
    const result = await logFile.run(file.fd, work).finally(() => file.close());
    return { result, output: await readFile(path, "utf8") };
  });

export function print(line: string, toTerminal = console.error) {
  const file = logFile.getStore();
  if (file === undefined) toTerminal(line);
  else writeSync(file, `${line}\n`);
}

/** `stdio`, with the streams that are meant for the terminal led to the capture under way. */
export function redirect(stdio: StdioOptions): StdioOptions {
  const file = logFile.getStore();
  if (file === undefined) return stdio;
  const [, ...outputs] = Array.isArray(stdio) ? stdio : [stdio, stdio, stdio];
  return ["ignore", ...outputs.map((to) => (to === "inherit" || to === 2 ? file : to))];
}
