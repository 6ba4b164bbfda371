import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { openPlaces } from "../../../src/geo/places";
import { buildStore } from "../../../src/geo/places/build/buildStore";
import { at, drawMap, openMap } from "./smallMap";

/** Starting a thread from TypeScript source is slow on a busy machine. */
const SLOW = { timeout: 60_000 };

const { map, way } = drawMap();
way({ highway: "residential" }, [0, 0], [1, 0]);
const { dir, summary } = await openMap(map);
const places = await openPlaces(dir);
afterAll(() => places.close());

it("works on a map without a single name", async () => {
  expect(summary).toEqual({ mainTown: null, names: 0, addresses: 0 });
  expect(await places.accessPoints([at(0, 0), at(0, 1)])).toEqual([at(0, 0), at(0, 1)]);
  expect(await places.search("main street 1", at(0, 0))).toEqual([]);
  expect((await places.reverse(at(0, 0))).label).toBe("Pinned point, 60.00000, 10.00000");
});

it("rejects a call that fails in the worker, and answers the next", async () => {
  await expect(places.search(undefined as never, null)).rejects.toThrow(TypeError);
  expect(await places.search("a", null)).toEqual([]);
});

it("refuses to open a folder without an index", SLOW, async () => {
  await expect(openPlaces(join(dir, "missing"))).rejects.toThrow("ENOENT");
});

it("rejects a build from a file that is no map", async () => {
  const file = join(dir, "notes.txt");
  await writeFile(file, "Not a map");
  await expect(buildStore(file, join(dir, "out"), () => {})).rejects.toThrow(".osm.pbf");
});

it("finishes calls in flight on closing, and rejects later ones", SLOW, async () => {
  const second = await openPlaces(dir);
  const inFlight = Promise.all(["a", "b", "c"].map((text) => second.search(text, null)));
  await second.close();
  expect(await inFlight).toEqual([[], [], []]);
  await expect(second.reverse(at(0, 0))).rejects.toThrow("Place search is closed");
});
