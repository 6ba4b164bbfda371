import { resolve } from "node:path";
import { openPlaces } from "./places";
import { buildKey, buildRegion, partsOf } from "./region/build";
import { RegionFileProblem } from "./region/problem";
import { regionSource, type RegionSource } from "./region/source";
import {
  findBuild,
  markInUse,
  removeUnfinishedBuilds,
  removeUnusedBuilds,
  withStore,
  type Build,
} from "./region/store";
import { findTrip } from "./routing/engine";
import { createRouter } from "./routing/router";
import { openTiles } from "./tiles/tileFile";
import type { Geo, ProgressListener } from "./types";

export interface GeoOptions {
  /** An .osm.pbf extract, or null for the demo region. */
  regionFile: string | null;
  dataDir: string;
  trafficFactor: number;
  onProgress: ProgressListener;
}

/** Opens the region, building it first unless `dataDir` holds a build of the same content. */
export async function openGeo(options: GeoOptions): Promise<Geo> {
  const source = regionSource(options.regionFile);
  try {
    return await openSource(source, options);
  } catch (error) {
    if (!(error instanceof RegionFileProblem)) throw error;
    throw new Error(`The region file ${source.file} ${error.message}`, { cause: error });
  }
}

async function openSource(source: RegionSource, options: GeoOptions): Promise<Geo> {
  const { dataDir, trafficFactor, onProgress } = options;
  const root = resolve(dataDir, "region");
  const key = await buildKey(source);
  const onWait = () => onProgress("Waiting for another server to prepare the region…");
  return withStore(root, onWait, async () => {
    await removeUnfinishedBuilds(root);
    const build =
      (await findBuild(root, key)) ?? (await buildRegion(source, key, root, onProgress));
    const geo = await openBuild(build, source.name(build.mainTown), trafficFactor);
    try {
      await removeUnusedBuilds(root);
    } catch (error) {
      await geo.close();
      throw error;
    }
    return geo;
  });
}

async function openBuild(build: Build, name: string, trafficFactor: number): Promise<Geo> {
  const { dir, center, bounds, probe } = build;
  const parts = partsOf(dir);
  // To Valhalla an unreadable graph is just a world without roads.
  if (!(await findTrip(parts.graph, ...probe))) {
    throw new Error(
      `The region built in ${dir} finds no routes. Delete that folder to rebuild it.`,
    );
  }
  const inUse = markInUse(dir);
  const tiles = openTiles(parts.tiles);
  const places = await openPlaces(parts.places);
  return {
    area: { name, center, bounds },
    ...createRouter(parts.graph, places, trafficFactor),
    tile: async (address) => tiles.read(address),
    search: (text, near) => places.search(text, near),
    reverse: (point) => places.reverse(point),
    async close() {
      await places.close();
      tiles.close();
      inUse.release();
    },
  };
}
