import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Point } from "@ride-cargo/core";
import { VALHALLA_VERSION } from "@valhallajs/valhallajs";
import { findTrip } from "../routing/engine";
import type { ProgressListener } from "../types";
import { runImport } from "./importProcess";
import { NO_DRIVABLE_ROADS, RegionFileProblem } from "./problem";
import { contentHash, type RegionSource } from "./source";
import { newBuildDir, removeBuild, sealBuild, type Build } from "./store";

/** Raise it with any change to what a build holds: graph, tiles, search index or demo data. */
const BUILD_FORMAT = 2;

export const buildKey = async (source: RegionSource) =>
  `${BUILD_FORMAT}/${VALHALLA_VERSION}/${await contentHash(source.file)}`;

export const partsOf = (dir: string) => ({
  graph: join(dir, "graph"),
  tiles: join(dir, "tiles.sqlite"),
  places: join(dir, "places"),
});

/** Builds into a new folder under `root`, and leaves nothing there if it fails. */
export async function buildRegion(
  source: RegionSource,
  key: string,
  root: string,
  onProgress: ProgressListener,
): Promise<Build> {
  const dir = await newBuildDir(root);
  try {
    // A file that is being replaced can also look damaged, so this cause outranks any other.
    const facts = await buildParts(source, dir, onProgress).finally(async () => {
      if ((await buildKey(source)) !== key) {
        throw new RegionFileProblem("changed while it was being read. Start again.");
      }
    });
    return await sealBuild(dir, { key, ...facts });
  } catch (error) {
    await removeBuild(dir);
    throw error;
  }
}

async function buildParts(source: RegionSource, dir: string, onProgress: ProgressListener) {
  const parts = partsOf(dir);
  const scratch = join(dir, "scratch");
  await Promise.all([mkdir(scratch), mkdir(parts.places)]);
  const osmFile = await source.asOsmFile(scratch);
  const paths = { ...parts, osmFile, graphInput: join(scratch, "roads.osm.pbf") };
  const { trips, ...facts } = await runImport(paths, onProgress);
  await rm(scratch, { recursive: true });
  return { ...facts, probe: await findProbe(parts.graph, trips) };
}

/** The router has the last word on what is drivable: it must find a way along some central road. */
async function findProbe(graph: string, trips: [Point, Point][]): Promise<[Point, Point]> {
  for (const trip of trips) if ((await findTrip(graph, ...trip))?.metres) return trip;
  throw new RegionFileProblem(NO_DRIVABLE_ROADS);
}
