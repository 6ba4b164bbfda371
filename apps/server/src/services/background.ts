import type { Log } from "./log";

/** Work that no request waits for, but shutdown does. */
export function createBackground(log: Log) {
  const running = new Set<Promise<void>>();
  return {
    run(name: string, work: Promise<void>) {
      const task = work
        .catch((err: unknown) => log.error({ err }, `${name} failed`))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async finished() {
      await Promise.all(running);
    },
  };
}
