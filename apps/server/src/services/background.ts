import type { Log } from "./log";

/** Work that no request waits for, but shutdown does. */
export function createBackground(log: Log) {
  const running = new Set<Promise<unknown>>();

  function run(name: string, work: Promise<unknown>) {
    const task = work
      .catch((err: unknown) => log.error({ err }, `${name} failed`))
      .finally(() => running.delete(task));
    running.add(task);
  }

  /** Runs `work` now and then at intervals, one run at a time. Gives the function that stops it. */
  function repeat(name: string, everyMs: number, work: () => Promise<void>) {
    let busy = false;
    function begin() {
      if (busy) return;
      busy = true;
      const done = work().finally(() => (busy = false));
      run(name, done);
    }
    begin();
    const timer = setInterval(begin, everyMs);
    return () => clearInterval(timer);
  }

  async function finished() {
    await Promise.all(running);
  }

  return { run, repeat, finished };
}
