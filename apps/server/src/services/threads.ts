import { Piscina } from "piscina";
import { workerFile } from "./workerFile";

type Options = ConstructorParameters<typeof Piscina>[0];

/** Runs the exports of `worker`, a module named without its ending, off the main thread. */
export function startThread<Input, Result>(worker: URL, options: Options, threads = 1) {
  const pool = new Piscina<Input, Result>({
    ...options,
    filename: workerFile(worker),
    minThreads: threads,
    maxThreads: threads,
    recordTiming: false,
  });
  // Only a failure between calls arrives here. The pool replaces the thread, which loads anew.
  pool.on("error", (error: Error) => process.emitWarning(error));
  return pool;
}
