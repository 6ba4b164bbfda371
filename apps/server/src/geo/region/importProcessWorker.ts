// The import's process. A bundle takes this file as an entry point.
import { buildGraph } from "../routing/buildGraph";
import type { ImportMessage, ImportResult } from "./importProcess";
import { startImportThread } from "./importThread";
import type { ImportPaths } from "./importThreadWorker";
import { RegionFileProblem } from "./problem";

const builder = new AbortController();

function endWithServer() {
  builder.abort();
  process.exit(1);
}

function send(message: ImportMessage) {
  process.send?.(message, (error: Error | null) => error && endWithServer());
}

const report = (progress: string) => send({ progress });
const counted = (count: number) => count.toLocaleString("en");

async function importRegion(paths: ImportPaths): Promise<ImportResult> {
  report("Reading the region's roads…");
  const thread = startImportThread(report);
  try {
    const { bounds, center, trips, roadCount } = await thread.roads(paths);

    report(`Building routes over ${counted(roadCount)} roads…`);
    const [{ mainTown, names, addresses }] = await Promise.all([
      thread.places(paths).finally(thread.stop),
      buildGraph(paths.graphInput, paths.graph, report, builder.signal),
    ]);
    report(`Indexed ${counted(names)} streets and places and ${counted(addresses)} addresses.`);
    return { mainTown, bounds, center, trips };
  } finally {
    builder.abort();
    await thread.stop();
  }
}

process.on("disconnect", endWithServer);
try {
  send({ result: await importRegion(JSON.parse(String(process.argv[2])) as ImportPaths) });
} catch (error) {
  const { message } = error as Error;
  send(error instanceof RegionFileProblem ? { problem: message } : { failure: message });
}
// While it has a listener, the channel keeps this process alive.
process.off("disconnect", endWithServer);
