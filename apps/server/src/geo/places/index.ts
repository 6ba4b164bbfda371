import { startThread } from "../../services/threads";
import type * as tasks from "./placesWorker";
import type { PlaceIndex } from "./types";

type Tasks = typeof tasks;

export async function openPlaces(dir: string): Promise<PlaceIndex> {
  const pool = startThread(new URL("placesWorker", import.meta.url), {
    name: "load" satisfies keyof Tasks,
    // A small young generation keeps the thread's resident memory low.
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  let closing: Promise<void> | undefined;
  async function run<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]) {
    if (closing) throw new Error("Place search is closed");
    return (await pool.run(input, { name })) as ReturnType<Tasks[Name]>;
  }

  try {
    await run("load", { dir });
  } catch (error) {
    await pool.destroy();
    throw error;
  }
  return {
    search: (text, near) => run("search", { dir, text, near }),
    reverse: (point) => run("reverse", { dir, point }),
    accessPoints: (stops) => run("accessPoints", { dir, stops }),
    close: () => (closing ??= pool.close()),
  };
}
