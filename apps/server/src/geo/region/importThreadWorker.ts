// What the import's thread can be asked to do. A bundle takes this file as an entry point.
import { parentPort } from "node:worker_threads";
import { isInside } from "@ride-cargo/core";
import { buildStore } from "../places/build/buildStore";
import { saveClosures } from "../routing/closures";
import { buildTiles } from "../tiles/buildTiles";
import { boundsOf, centerOf, tripsNear } from "./area";
import { writeGraphInput } from "./graphInput";
import { readNetwork, type Network } from "./network";
import { RegionFileProblem } from "./problem";
import { trafficSideOf } from "./trafficSide";

export interface ImportPaths {
  osmFile: string;
  graphInput: string;
  graph: string;
  tiles: string;
  places: string;
}

const PROBE_TRIES = 50;

const report = (message: string) => parentPort?.postMessage(message);

const drivablePart = (network: Network) => ({
  ...network,
  roads: network.roads.filter((road) => road.drivable),
});

/** A function of its own, so that the roads' tags can be freed before the map is drawn. */
async function prepareGraph({ osmFile, graphInput, graph }: ImportPaths): Promise<Network> {
  const { network, routing } = await readNetwork(osmFile);
  const side = trafficSideOf(routing);
  report(`Traffic keeps to the ${side}.`);
  await writeGraphInput(routing, side, graphInput);
  saveClosures(routing.ways, graph);
  return network;
}

async function importRoads(paths: ImportPaths) {
  const whole = await prepareGraph(paths);
  const { pointOf } = whole;
  const bounds = boundsOf(drivablePart(whole));
  const network = {
    roads: whole.roads.filter(({ refs }) => refs.some((ref) => isInside(pointOf(ref), bounds))),
    towns: whole.towns.filter((town) => isInside(town, bounds)),
    pointOf,
  };
  const drivable = drivablePart(network);
  const center = centerOf(drivable);
  const trips = tripsNear(drivable, center, PROBE_TRIES);

  report("Drawing the map…");
  buildTiles(network, paths.tiles);
  return { bounds, center, trips, roadCount: network.roads.length };
}

/** An error loses its class on leaving a thread, so a fault in the file is returned. */
export const roads = (paths: ImportPaths) =>
  importRoads(paths).catch((error: unknown) => {
    if (error instanceof RegionFileProblem) return { problem: error.message };
    throw error;
  });

export const places = (paths: ImportPaths) => buildStore(paths.osmFile, paths.places, report);
