import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { isInside, straightLineKm, type Point } from "@ride-cargo/core";
import { VALHALLA_VERSION } from "@valhallajs/valhallajs";
import { buildPlaces } from "../places";
import { buildGraph } from "../routing/buildGraph";
import { findTrip } from "../routing/engine";
import { buildTiles } from "../tiles/buildTiles";
import type { ProgressListener } from "../types";
import { boundsOf, centerOf } from "./area";
import { readNetwork, type Road } from "./network";
import { NO_DRIVABLE_ROADS, RegionFileProblem } from "./problem";
import { contentHash, type RegionSource } from "./source";
import { newBuildDir, removeBuild, sealBuild, type Build, type RegionFacts } from "./store";

/** Raise it with any change to what a build holds: graph, tiles, search index or demo data. */
const BUILD_FORMAT = 2;

const PROBE_TRIES = 50;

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
    const osmFile = join(dir, "source.osm.pbf");
    const { places } = partsOf(dir);
    onProgress("Reading the region's roads…");
    await source.placeAt(osmFile);
    const roadFacts = await buildRoads(osmFile, dir, onProgress);
    await mkdir(places);
    const { mainTown } = await buildPlaces(osmFile, places, onProgress);
    await rm(osmFile);
    if ((await buildKey(source)) !== key) {
      throw new RegionFileProblem("changed while it was being read. Start again.");
    }
    return await sealBuild(dir, { key, mainTown, ...roadFacts });
  } catch (error) {
    await removeBuild(dir);
    throw error;
  }
}

async function buildRoads(
  osmFile: string,
  dir: string,
  onProgress: ProgressListener,
): Promise<Pick<RegionFacts, "bounds" | "center" | "probe">> {
  const { graph, tiles } = partsOf(dir);
  const network = await readNetwork(osmFile);
  const bounds = boundsOf(network.roads.filter((road) => road.drivable));
  const roads = network.roads.filter((road) => road.points.some((at) => isInside(at, bounds)));
  const drivable = roads.filter((road) => road.drivable);
  const center = centerOf(drivable);

  onProgress(`Building routes over ${roads.length.toLocaleString("en")} roads…`);
  await buildGraph(osmFile, graph, onProgress);
  const probe = await findProbe(graph, drivable, center);

  onProgress("Drawing the map…");
  buildTiles({ roads, towns: network.towns.filter((town) => isInside(town, bounds)) }, tiles);
  return { bounds, center, probe };
}

/** The router has the last word on what is drivable: it must find a way along some central road. */
async function findProbe(graph: string, roads: Road[], center: Point): Promise<[Point, Point]> {
  const nearest = roads
    .map(({ points }) => ({ points, km: straightLineKm(points[0], center) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, PROBE_TRIES);
  for (const { points } of nearest) {
    const [from] = points;
    const to = points.findLast((point) => point !== from) ?? from;
    if ((await findTrip(graph, from, to))?.metres) return [from, to];
  }
  throw new RegionFileProblem(NO_DRIVABLE_ROADS);
}
