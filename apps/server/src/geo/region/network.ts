// The roads and towns of a region file, in one reading for both the router and the map.
import type { Point } from "@ride-cargo/core";
import type { OsmRelation, OsmTags, OsmWay } from "../osmWriter";
import { NodeTable, NumberList, type Run } from "./nodeTable";
import { readOsm } from "./osmReader";
import { PackedList } from "./packedList";
import { NO_DRIVABLE_ROADS, RegionFileProblem } from "./problem";
import { isRoadRelation, lookOf, mayCarryVehicles, type RoadLook } from "./roadTags";

export interface Road extends RoadLook {
  refs: Run;
}

const TOWN_KINDS = ["city", "town", "village", "suburb"] as const;
export type TownKind = (typeof TOWN_KINDS)[number];

export interface Town extends Point {
  kind: TownKind;
  name: string;
}

/** What the map draws and the area is measured from. */
export interface Network {
  roads: Road[];
  towns: Town[];
  pointOf: (ref: number) => Point;
}

/** The part of the file that bears on driving, with all its tags. */
export interface RoutingData {
  nodes: NodeTable;
  nodeTags: Map<number, OsmTags>;
  ways: Iterable<OsmWay>;
  relations: OsmRelation[];
}

const OUT_OF_ORDER =
  "has roads out of order or more than once. Rewrite it with `osmium sort`, then `osmium time-filter`.";

/** Reads the whole file, so any damage in it is found here. */
export async function readNetwork(osmFile: string) {
  // Nodes come first in the file, but only the ways can tell which of them to keep.
  const { drawn, ways, nodes } = await readWays(osmFile);
  const { nodeTags, towns } = await readNodes(osmFile, nodes);
  const routing: RoutingData = { nodes, nodeTags, ways, relations: await readRelations(osmFile) };

  const roads = drawn.flatMap((road) => nodes.runsOf(road.refs).map((refs) => ({ ...road, refs })));
  if (!roads.some((road) => road.drivable)) throw new RegionFileProblem(NO_DRIVABLE_ROADS);
  const network: Network = { roads, towns, pointOf: (ref) => nodes.get(ref) as Point };
  return { network, routing };
}

async function readWays(osmFile: string) {
  const drawn: (RoadLook & { refs: number[] })[] = [];
  const ways = new PackedList<OsmWay>();
  const wanted = new NumberList();
  let lastId = -Infinity;
  for await (const block of readOsm(osmFile, "way")) {
    for (const { id, refs, tags } of block) {
      if (id <= lastId) throw new RegionFileProblem(OUT_OF_ORDER);
      lastId = id;
      if (!tags?.highway && !tags?.route) continue;
      const [look, routable] = [lookOf(tags), mayCarryVehicles(tags)];
      if (look) drawn.push({ refs, ...look });
      if (routable) ways.push({ id, refs, tags });
      if (look || routable) for (const ref of refs) wanted.push(ref);
    }
  }
  if (lastId === -Infinity) {
    throw new RegionFileProblem("ends before its roads, so it looks cut off. Download it again.");
  }
  return { drawn, ways, nodes: new NodeTable(wanted.values) };
}

async function readNodes(osmFile: string, nodes: NodeTable) {
  const nodeTags = new Map<number, OsmTags>();
  const towns: Town[] = [];
  for await (const block of readOsm(osmFile, "node")) {
    for (const { id, lat, lon: lng, tags } of block) {
      if (nodes.offer(id, lat, lng) && tags) nodeTags.set(id, tags);
      if (!tags?.name) continue;
      const kind = TOWN_KINDS.find((candidate) => candidate === tags.place);
      if (kind) towns.push({ kind, name: tags.name, lat, lng });
    }
  }
  return { nodeTags, towns };
}

async function readRelations(osmFile: string) {
  const relations: OsmRelation[] = [];
  for await (const block of readOsm(osmFile, "relation")) {
    for (const { id, members, tags = {} } of block) {
      if (isRoadRelation(tags)) relations.push({ id, members, tags });
    }
  }
  return relations;
}
