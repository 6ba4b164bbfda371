import { startThread } from "../../services/threads";
import type { ProgressListener } from "../types";
import type * as tasks from "./importThreadWorker";
import { HOW_TO_CUT, RegionFileProblem } from "./problem";

type Tasks = typeof tasks;

/** With the work in a thread, the import's process can report a full heap, and stop at any moment. */
export function startImportThread(onProgress: ProgressListener) {
  const pool = startThread(new URL("importThreadWorker", import.meta.url), {
    name: "roads" satisfies keyof Tasks,
  });
  pool.on("message", onProgress);

  async function run<Name extends keyof Tasks>(name: Name, paths: tasks.ImportPaths) {
    try {
      return (await pool.run(paths, { name })) as Awaited<ReturnType<Tasks[Name]>>;
    } catch (cause) {
      if ((cause as NodeJS.ErrnoException).code !== "ERR_WORKER_OUT_OF_MEMORY") throw cause;
      throw new RegionFileProblem(`needs more memory than there is. ${HOW_TO_CUT}`, { cause });
    }
  }

  return {
    /** Draws the map, and writes the file that the graph is built from. */
    async roads(paths: tasks.ImportPaths) {
      const result = await run("roads", paths);
      if ("problem" in result) throw new RegionFileProblem(result.problem);
      return result;
    },
    places: (paths: tasks.ImportPaths) => run("places", paths),
    stop: () => pool.destroy(),
  };
}
