import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdir, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { createInterface } from "node:readline";
import { create as createTar } from "tar";
import { NO_DRIVABLE_ROADS, RegionFileProblem } from "../region/problem";
import type { ProgressListener } from "../types";
import { graphFileIn, valhallaConfig } from "./config";

/** The builder's log lines that open its long stages. */
const STAGES: [logged: string, progress: string][] = [
  ["Creating graph edges", "Building routes: joining roads…"],
  ["Enhancing local graph", "Building routes: working out speeds and turns…"],
  ["Creating shortcuts on level 1", "Building routes: preparing long trips…"],
];

const LINES_IN_REPORT = 3;

/** The package's own command exits with 0 when the builder crashes, so it is started directly. */
function builderPath(): string {
  const packageDir = dirname(createRequire(import.meta.url).resolve("@valhallajs/valhallajs"));
  return join(packageDir, process.platform, process.arch, "valhalla_build_tiles");
}

/** Moves the builder's loose tiles into the one file that the router reads. */
async function packGraph(graphDir: string): Promise<void> {
  const files = await readdir(graphDir, { recursive: true });
  const tiles = files.filter((file) => file.endsWith(".gph"));
  await createTar({ cwd: graphDir, file: graphFileIn(graphDir), portable: true }, tiles);
  for (const tile of tiles) await rm(join(graphDir, tile));
}

export async function buildGraph(
  osmFile: string,
  graphDir: string,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<void> {
  const config = JSON.stringify(valhallaConfig(graphDir, "std_out"));
  // If this process is killed, the broken pipe ends the builder at its next log line.
  const builder = spawn(builderPath(), ["--inline-config", config, osmFile], {
    stdio: ["ignore", "pipe", "pipe"],
    signal,
  });
  const complaints: string[] = [];
  let foundNoRoads = false;
  createInterface(builder.stderr).on("line", (line) => complaints.push(line.trim()));
  createInterface(builder.stdout).on("line", (line) => {
    foundNoRoads ||= line.includes("with 0 routable ways");
    if (line.includes("[ERROR]")) complaints.push(line);
    for (const [logged, progress] of STAGES) if (line.includes(logged)) onProgress(progress);
  });
  await once(builder, "close");
  if (foundNoRoads) throw new RegionFileProblem(NO_DRIVABLE_ROADS);
  if (builder.exitCode === 0) return packGraph(graphDir);
  const ending = builder.signalCode ?? `exit code ${builder.exitCode}`;
  const report = complaints.slice(-LINES_IN_REPORT).join(" ");
  throw new Error(`The route builder stopped with ${ending}. ${report}`.trim());
}
