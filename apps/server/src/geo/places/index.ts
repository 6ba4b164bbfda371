import type { Place } from "@ride-cargo/core";
import { startThread } from "../../services/threads";
import type { ProgressListener } from "../types";
import type { BuildSummary } from "./build/buildStore";
import type * as tasks from "./placesWorker";
import type { PlaceIndex } from "./types";

type Task = keyof typeof tasks;

function startWorker() {
  const pool = startThread(new URL("placesWorker", import.meta.url), {
    name: "load" satisfies Task,
    // A small young generation keeps the thread's resident memory low.
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  const run = <Result>(name: Task, input: Parameters<(typeof tasks)[Task]>[0]) =>
    pool.run(input, { name }) as Promise<Result>;
  return { pool, run };
}

/** Builds in a thread of its own, so that all the memory it takes is given back afterwards. */
export async function buildPlaces(
  osmFile: string,
  outDir: string,
  onProgress: ProgressListener,
): Promise<{ mainTown: string | null }> {
  const { pool, run } = startWorker();
  pool.on("message", onProgress);
  try {
    const { mainTown, names, addresses } = await run<BuildSummary>("build", { osmFile, outDir });
    onProgress(`Indexed ${names} streets and places and ${addresses} addresses`);
    return { mainTown };
  } finally {
    await pool.destroy();
  }
}

export async function openPlaces(dir: string): Promise<PlaceIndex> {
  const { pool, run } = startWorker();
  try {
    await run("load", { dir });
  } catch (error) {
    await pool.destroy();
    throw error;
  }

  let closing: Promise<void> | undefined;
  const whileOpen: typeof run = (name, input) =>
    closing ? Promise.reject(new Error("Place search is closed")) : run(name, input);
  return {
    search: (text, near) => whileOpen<Place[]>("search", { dir, text, near }),
    reverse: (point) => whileOpen<Place>("reverse", { dir, point }),
    accessPoints: async (stops) => stops,
    close: () => (closing ??= pool.close()),
  };
}
