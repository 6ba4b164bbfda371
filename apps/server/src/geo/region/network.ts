// The roads and towns of a region file: what the map draws and the area is measured from.
import type { Point } from "@ride-cargo/core";
import type { OsmTags } from "../osmWriter";
import { readOsm } from "./osmReader";
import { NO_DRIVABLE_ROADS, RegionFileProblem } from "./problem";

/** The browser's map style tells roads apart by these names. */
export type RoadKind = "motorway" | "primary" | "secondary" | "tertiary" | "street" | "lane";

export interface Road {
  kind: RoadKind;
  /** A slip road between two bigger roads. */
  link: boolean;
  name: string;
  drivable: boolean;
  /** At least two. Roads that meet share the same object. */
  points: [Point, ...Point[]];
}

const TOWN_KINDS = ["city", "town", "village", "suburb"] as const;
export type TownKind = (typeof TOWN_KINDS)[number];

export interface Town extends Point {
  kind: TownKind;
  name: string;
}

export interface Network {
  roads: Road[];
  towns: Town[];
}

const KIND_OF_HIGHWAY = new Map<string, RoadKind>([
  ["motorway", "motorway"],
  ["trunk", "motorway"],
  ["primary", "primary"],
  ["secondary", "secondary"],
  ["tertiary", "tertiary"],
  ["unclassified", "street"],
  ["residential", "street"],
  ["living_street", "street"],
  ["road", "street"],
  ["service", "lane"],
  ["pedestrian", "lane"],
]);

function describeRoad(tags: OsmTags): Omit<Road, "points"> | null {
  const [highway = "", ...afterLink] = (tags.highway ?? "").split("_link");
  const kind = KIND_OF_HIGHWAY.get(highway);
  if (!kind || tags.area === "yes") return null;
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  return {
    kind,
    link: afterLink.length > 0,
    name: tags.name ?? "",
    drivable: highway !== "pedestrian" && access !== "no",
  };
}

/** Reads the whole file, so any damage in it is found here. */
export async function readNetwork(osmFile: string): Promise<Network> {
  const { ways, towns } = await readWaysAndTowns(osmFile);

  // Nodes come first in the file, so a second pass keeps only those that roads use.
  const points = new Map<number, Point | null>();
  for (const { refs } of ways) for (const ref of refs) points.set(ref, null);
  for await (const entities of readOsm(osmFile)) {
    for (const node of entities) {
      if (node.type === "node" && points.has(node.id)) {
        points.set(node.id, { lat: node.lat, lng: node.lon });
      }
    }
  }

  const roads = ways.flatMap(({ refs, road }) =>
    unbrokenRuns(refs.map((ref) => points.get(ref))).map((run) => ({ ...road, points: run })),
  );
  if (!roads.some((road) => road.drivable)) throw new RegionFileProblem(NO_DRIVABLE_ROADS);
  return { roads, towns };
}

async function readWaysAndTowns(osmFile: string) {
  const ways: { refs: number[]; road: Omit<Road, "points"> }[] = [];
  const towns: Town[] = [];
  let sawWay = false;
  for await (const entities of readOsm(osmFile)) {
    for (const entity of entities) {
      if (entity.type === "way") {
        sawWay = true;
        const road = describeRoad(entity.tags ?? {});
        if (road) ways.push({ refs: entity.refs, road });
      } else if (entity.type === "node" && entity.tags?.name) {
        const { name, place } = entity.tags;
        const kind = TOWN_KINDS.find((candidate) => candidate === place);
        if (kind) towns.push({ kind, name, lat: entity.lat, lng: entity.lon });
      }
    }
  }
  if (!sawWay) {
    throw new RegionFileProblem("ends before its roads, so it looks cut off. Download it again.");
  }
  return { ways, towns };
}

/** An extract leaves out the nodes beyond its border; a road must not be drawn across the gap. */
function unbrokenRuns(points: (Point | null | undefined)[]): Road["points"][] {
  const runs: Road["points"][] = [];
  points.forEach((point, i) => {
    if (!point) return;
    if (points[i - 1]) runs.at(-1)?.push(point);
    else runs.push([point]);
  });
  return runs.filter((run) => run.length > 1);
}
