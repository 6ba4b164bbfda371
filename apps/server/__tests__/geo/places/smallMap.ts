import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { encodeOsm, type OsmMap, type OsmTags } from "../../../src/geo/osmWriter";
import { buildPlaces, openPlaces } from "../../../src/geo/places";

type Position = [eastKm: number, northKm: number];

/** Maps lie at 60° north, where a degree of longitude is half a degree of latitude. */
export const at = (eastKm: number, northKm: number) => ({
  lat: 60 + northKm / 111.2,
  lng: 10 + eastKm / 55.6,
});

export function drawMap() {
  const map: OsmMap = { nodes: [], ways: [] };
  const node = (position: Position, tags: OsmTags = {}) =>
    map.nodes.push({ id: map.nodes.length + 1, ...at(...position), tags });
  const way = (line: Position[], tags: OsmTags) =>
    map.ways.push({ id: map.ways.length + 1, refs: line.map((position) => node(position)), tags });
  return {
    map,
    node,
    way,
    /** 400 m long, running east. */
    street: (name: string, [east, north]: Position, tags: OsmTags = {}) =>
      way(
        [0, 0.4].map((km): Position => [east + km, north]),
        { highway: "residential", name, ...tags },
      ),
    house: (street: string, number: string, position: Position, tags: OsmTags = {}) =>
      node(position, { "addr:street": street, "addr:housenumber": number, ...tags }),
  };
}

/** Call at the top of a test file: it cleans up after the file's tests. */
export async function openMap(map: OsmMap) {
  const dir = await mkdtemp(join(tmpdir(), "places-"));
  const osmFile = join(dir, "map.osm.pbf");
  await writeFile(osmFile, encodeOsm(map));
  const progress: string[] = [];
  const { mainTown } = await buildPlaces(osmFile, dir, (message) => progress.push(message));
  const places = await openPlaces(dir);
  afterAll(async () => {
    await places.close();
    await rm(dir, { recursive: true });
  });
  const labels = async (text: string, near = at(0, 0)) =>
    (await places.search(text, near)).map(({ label }) => label);
  return { dir, mainTown, progress, places, labels };
}
