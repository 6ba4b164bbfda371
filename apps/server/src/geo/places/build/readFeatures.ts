import type { Point } from "@ride-cargo/core";
import { readOsm } from "../../region/osmReader";
import { lowerBound } from "../collections";
import { middleOf } from "./clusters";
import { addressOf, categoryOf, isStreet, namesOf, type Tags } from "./tags";

type OsmElement = { id: number; tags?: Tags } & (
  | { type: "node"; lat: number; lon: number }
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: { type: string; ref: number; role: string }[] }
);

export interface FeatureListener {
  street(tags: Tags, line: Point[]): void;
  /** A node, or the middle of an outline. */
  spot(tags: Tags, point: Point): void;
}

async function scan(file: string, visit: (element: OsmElement) => void) {
  for await (const block of readOsm(file)) (block as OsmElement[]).forEach(visit);
}

const isNamedStreet = (tags: Tags) => isStreet(tags) && namesOf(tags).length > 0;
const isSpot = (tags: Tags) => Boolean(addressOf(tags) ?? (tags.name && categoryOf(tags)));

/** Holds the positions of just the nodes asked for, in 24 bytes each. */
function nodeTable(wanted: number[]) {
  const ids = Float64Array.from(wanted).sort();
  const positions = new Float64Array(ids.length * 2).fill(NaN);
  return {
    offer(id: number, { lat, lng }: Point) {
      const row = lowerBound(ids, id);
      if (ids[row] === id) positions.set([lat, lng], row * 2);
    },
    /** Undefined for a node beyond the edge of the extract. */
    get(id: number): Point | undefined {
      const row = lowerBound(ids, id);
      const [lat = NaN, lng = NaN] = [positions[row * 2], positions[row * 2 + 1]];
      return ids[row] === id && !Number.isNaN(lat) ? { lat, lng } : undefined;
    },
  };
}

/** A few corners are enough to find an outline's middle. */
function cornersOf(refs: number[]) {
  const ring = refs[0] === refs.at(-1) ? refs.slice(1) : refs;
  const stride = Math.ceil(ring.length / 8);
  return ring.filter((_, position) => position % stride === 0);
}

/**
 * Reads the file three times, each pass learning what the next must keep, so that the millions of
 * nodes that search has no use for are never held.
 */
export async function readFeatures(file: string, listener: FeatureListener) {
  const areas: { tags: Tags; wayIds: number[] }[] = [];
  await scan(file, (element) => {
    const { tags } = element;
    if (element.type !== "relation" || tags?.type !== "multipolygon") return;
    if (!isSpot(tags) && !isNamedStreet(tags)) return;
    const outer = element.members.filter(({ type, role }) => type === "way" && role !== "inner");
    areas.push({ tags, wayIds: outer.map(({ ref }) => ref) });
  });

  const areaWays = new Map<number, number[]>(
    areas.flatMap(({ wayIds }) => wayIds.map((id) => [id, []])),
  );
  // Tags wait as JSON, a fraction of the size of a million small objects.
  const ways: { json: string; refs: number[] }[] = [];
  await scan(file, (element) => {
    if (element.type !== "way") return;
    const { id, refs, tags = {} } = element;
    if (areaWays.has(id)) areaWays.set(id, cornersOf(refs));
    if (isNamedStreet(tags)) ways.push({ json: JSON.stringify(tags), refs });
    else if (isSpot(tags)) ways.push({ json: JSON.stringify(tags), refs: cornersOf(refs) });
  });

  const nodes = nodeTable([...ways.map(({ refs }) => refs), ...areaWays.values()].flat());
  await scan(file, (element) => {
    if (element.type !== "node") return;
    const point = { lat: element.lat, lng: element.lon };
    nodes.offer(element.id, point);
    if (element.tags && isSpot(element.tags)) listener.spot(element.tags, point);
  });

  function emitOutline(tags: Tags, refs: number[]) {
    const corners = refs.flatMap((id) => nodes.get(id) ?? []);
    if (corners.length > 0) listener.spot(tags, middleOf(corners));
  }

  /** A way that leaves the extract and comes back is two lines, not one that cuts across. */
  function emitStreet(tags: Tags, refs: number[]) {
    let line: Point[] = [];
    for (const point of [...refs.map(nodes.get), undefined]) {
      if (point) line.push(point);
      else {
        if (line.length > 1) listener.street(tags, line);
        line = [];
      }
    }
  }

  for (let way = ways.pop(); way; way = ways.pop()) {
    const tags = JSON.parse(way.json) as Tags;
    (isNamedStreet(tags) ? emitStreet : emitOutline)(tags, way.refs);
  }
  for (const { tags, wayIds } of areas) {
    const refs = wayIds.flatMap((id) => areaWays.get(id) ?? []);
    emitOutline(isStreet(tags) ? { place: "square", ...tags } : tags, refs);
  }
}
