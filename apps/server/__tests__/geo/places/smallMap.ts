import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Point } from "@ride-cargo/core";
import { afterAll, expect } from "vitest";
import { encodeOsm, type OsmMap, type OsmRelation, type OsmTags } from "../../../src/geo/osmWriter";
import { accessPointOf } from "../../../src/geo/places/accessPoint";
import { buildStore } from "../../../src/geo/places/build/buildStore";
import { namePoint } from "../../../src/geo/places/reverse";
import { createSearch } from "../../../src/geo/places/search/createSearch";
import { openStore } from "../../../src/geo/places/store";

type Position = [eastKm: number, northKm: number];

/** Maps lie at 60° north, where a degree of longitude is half a degree of latitude. */
export const at = (eastKm: number, northKm: number) => ({
  lat: 60 + northKm / 111.2,
  lng: 10 + eastKm / 55.6,
});

/** Matches a position to within half a metre. */
export const closeTo = ({ lat, lng }: Point) => ({
  lat: expect.closeTo(lat, 5),
  lng: expect.closeTo(lng, 5),
});

export function drawMap() {
  const map: Required<OsmMap> = { nodes: [], ways: [], relations: [] };
  const node = (position: Position, tags: OsmTags = {}) =>
    map.nodes.push({ id: map.nodes.length + 1, ...at(...position), tags });
  const wayOf = (refs: number[], tags: OsmTags) =>
    map.ways.push({ id: map.ways.length + 1, refs, tags });
  const way = (tags: OsmTags, ...line: Position[]) =>
    wayOf(
      line.map((position) => node(position)),
      tags,
    );
  return {
    map,
    node,
    way,
    wayOf,
    /** A rectangle between two corners. */
    area([west, south]: Position, [east, north]: Position, tags: OsmTags) {
      const first = node([west, south]);
      const others = [node([east, south]), node([east, north]), node([west, north])];
      return wayOf([first, ...others, first], tags);
    },
    relation: (tags: OsmTags, ...members: OsmRelation["members"]) =>
      map.relations.push({ id: map.relations.length + 1, members, tags }),
    /** 400 m long, running east. */
    street: (name: string, [east, north]: Position, tags: OsmTags = {}) =>
      way({ highway: "residential", name, ...tags }, [east, north], [east + 0.4, north]),
    house: (street: string, number: string, position: Position, tags: OsmTags = {}) =>
      node(position, { "addr:street": street, "addr:housenumber": number, ...tags }),
  };
}

/** Call at the top of a test file: it cleans up after the file's tests. It starts no thread. */
export async function openMap(map: OsmMap) {
  const dir = await mkdtemp(join(tmpdir(), "places-"));
  afterAll(() => rm(dir, { recursive: true }));
  const osmFile = join(dir, "map.osm.pbf");
  await writeFile(osmFile, encodeOsm(map));
  const summary = await buildStore(osmFile, dir, () => {});
  const store = openStore(dir);
  const find = createSearch(store);
  const search = (text: string, near: Point | null = at(0, 0)) => find(text, near);
  return {
    dir,
    summary,
    search,
    first: (text: string, near?: Point | null) => search(text, near)[0],
    labels: (text: string, near?: Point) => search(text, near).map(({ label }) => label),
    reverse: (point: Point) => namePoint(point, store),
    accessPoint: (point: Point) => accessPointOf(point, store),
  };
}
