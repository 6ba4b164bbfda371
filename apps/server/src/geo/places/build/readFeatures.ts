// Reads relations, then ways, then nodes, each pass learning what the next must keep, so that the
// millions of nodes that search has no use for are never held.
import type { Point } from "@ride-cargo/core";
import { NodeTable, NumberList } from "../../region/nodeTable";
import { readOsm } from "../../region/osmReader";
import { PackedList } from "../../region/packedList";
import { GRADE } from "../roads";
import { middleOf, type Outline } from "../shapes";
import { kindOf } from "../text/kinds";
import { createStreetRelations } from "./streetRelations";
import * as read from "./tags";
import type { Tags } from "./tags";

export type RoadFacts = { names: string[]; grade: number; postcode: string | undefined };
export type TaggedPoint = Point & { tags: Tags | undefined };

export interface FeatureListener {
  road(facts: RoadFacts, line: Point[]): void;
  /** A node, or the middle of an outline. */
  spot(tags: Tags, point: Point, outline?: Outline): void;
  interpolation(tags: Tags, line: TaggedPoint[]): void;
}

const isVenue = (tags: Tags) =>
  Boolean(tags.name && read.categoryOf(tags)) ||
  kindOf(tags) !== undefined ||
  read.isTerminal(tags);
const isSpot = (tags: Tags) =>
  Boolean(tags["addr:housenumber"] ?? read.postcodeOf(tags)) || isVenue(tags);

/** A few corners are enough to find an outline's middle. */
function cornersOf(refs: number[]) {
  const ring = refs[0] === refs.at(-1) ? refs.slice(1) : refs;
  const stride = Math.ceil(ring.length / 8);
  return ring.filter((_, position) => position % stride === 0);
}

async function readRelations(file: string) {
  const streets = createStreetRelations();
  const areas: { id: number; tags: Tags; wayIds: number[] }[] = [];
  for await (const block of readOsm(file, "relation")) {
    for (const { id, members, tags = {} } of block) {
      streets.offerRelation(members, tags);
      if (tags.type !== "multipolygon" && tags.boundary !== "postal_code") continue;
      const area = read.isRoad(tags) ? { place: "square", ...tags } : tags;
      const outer = members.filter(({ type, role }) => type === "way" && role !== "inner");
      if (isSpot(area)) areas.push({ id, tags: area, wayIds: outer.map(({ ref }) => ref) });
    }
  }
  return { streets, areas };
}

async function readWays(
  file: string,
  { streets, areas }: Awaited<ReturnType<typeof readRelations>>,
) {
  const nodeIds = new NumberList();
  function keep(refs: number[]) {
    for (const ref of refs) nodeIds.push(ref);
    return refs;
  }

  type Way = { id: number; tags: Tags; refs: number[] };
  const areaWays = new Map<number, number[]>(
    areas.flatMap(({ wayIds }) => wayIds.map((id) => [id, []])),
  );
  const roads = new PackedList<{ facts: RoadFacts; refs: number[] }>();
  const outlines = new PackedList<Way>();
  const interpolations = new PackedList<Way>();
  const numberedNodes = new Map<number, Tags | undefined>();
  for await (const block of readOsm(file, "way")) {
    for (const { id, refs, tags } of block) {
      if (areaWays.has(id)) areaWays.set(id, keep(refs));
      if (!tags) continue;
      if (read.isRoad(tags)) {
        const [names, grade] = [read.namesOf(tags), read.gradeOf(tags)];
        if (names[0]) streets.offerRoad(id, names[0]);
        else if (grade > GRADE.service) continue;
        roads.push({ facts: { names, grade, postcode: read.postcodeOf(tags) }, refs: keep(refs) });
      } else if (tags["addr:interpolation"] && !tags["addr:housenumber"]) {
        interpolations.push({ id, tags, refs: keep(refs) });
        for (const ref of refs) numberedNodes.set(ref, undefined);
      } else if (isSpot(tags)) {
        outlines.push({ id, tags, refs: keep(isVenue(tags) ? refs : cornersOf(refs)) });
      }
    }
  }
  return {
    nodes: new NodeTable(nodeIds.values),
    areaWays,
    roads,
    outlines,
    interpolations,
    numberedNodes,
  };
}

export async function readFeatures(file: string, listener: FeatureListener) {
  const { streets, areas } = await readRelations(file);
  const { nodes, numberedNodes, ...ways } = await readWays(file, { streets, areas });
  for await (const block of readOsm(file, "node")) {
    for (const { id, lat, lon: lng, tags: own } of block) {
      nodes.offer(id, lat, lng);
      if (!own || (!isSpot(own) && read.entranceRankOf(own) === undefined)) continue;
      const tags = streets.withStreet("node", id, own);
      if (numberedNodes.has(id)) numberedNodes.set(id, tags);
      listener.spot(tags, { lat, lng });
    }
  }

  const pointsOf = (refs: number[]) =>
    refs.map((id) => nodes.get(id)).filter((at) => at !== undefined);

  function emitOutline(tags: Tags, parts: number[][]) {
    const corners = pointsOf(parts.flatMap(cornersOf));
    const outline = isVenue(tags) ? parts.map(pointsOf).filter((way) => way.length > 1) : undefined;
    if (corners.length > 0) listener.spot(tags, middleOf(corners), outline);
  }

  for (const { facts, refs } of ways.roads) {
    for (const run of nodes.runsOf(refs)) listener.road(facts, pointsOf(run));
  }
  for (const { id, tags, refs } of ways.interpolations) {
    for (const run of nodes.runsOf(refs)) {
      const line = run.map((ref) => ({
        ...(nodes.get(ref) as Point),
        tags: numberedNodes.get(ref),
      }));
      listener.interpolation(streets.withStreet("way", id, tags), line);
    }
  }
  for (const { id, tags, refs } of ways.outlines)
    emitOutline(streets.withStreet("way", id, tags), [refs]);
  for (const { id, tags, wayIds } of areas) {
    const parts = wayIds.map((wayId) => ways.areaWays.get(wayId) ?? []);
    emitOutline(streets.withStreet("relation", id, tags), parts);
  }
}
