import { readFileSync } from "node:fs";
import { isInside, straightLineKm } from "@ride-cargo/core";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { demoSourceFile } from "../../src/geo/region/demo";
import { expectGoodGuidance, expectQuickReroutes } from "./support/guidedDrives";
import { newSite } from "./support/site";

const streets = JSON.parse(readFileSync(demoSourceFile(), "utf8"))
  .features.filter(({ geometry, properties }) => geometry.type === "LineString" && properties.name)
  .map(({ geometry, properties }) => ({
    ...properties,
    points: geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
  }));

let geo;
beforeAll(async () => {
  geo = await newSite().open({ regionFile: null });
});

test("the demo region is Gothenburg, centred on its inner city", async () => {
  expect(geo.area.name).toBe("Gothenburg");
  expect(straightLineKm(geo.area.center, { lat: 57.703, lng: 11.97 })).toBeLessThan(1.5);
  const [place] = await geo.search("Linnégatan", null);
  expect(place.label).toMatch(/^Linnégatan, (Göteborg|Gothenburg)$/);
  expect(isInside(place, geo.area.bounds)).toBe(true);
});

test("a pin is named by a street, never by a bare number", async () => {
  const { label } = await geo.reverse({ lat: 57.7035, lng: 11.945 });
  expect(label).toBe("Lindholmspiren, Göteborg");
});

test("random pairs of named streets all have a route", async () => {
  const street = fc.nat(streets.length - 1).map((i) => streets[i].points[0]);
  const pairs = fc.sample(fc.tuple(street, street), { seed: 1, numRuns: 200, unbiased: true });
  const routes = await Promise.all(pairs.map((pair) => geo.route(...pair)));
  expect(pairs.filter((_, i) => !routes[i])).toEqual([]);
});

test("going against a one-way street takes a detour", async () => {
  const { points } = streets.find(
    ({ name, oneway, points }) =>
      name === "Vasagatan" && oneway === "yes" && straightLineKm(points[0], points.at(-1)) > 0.1,
  );
  const along = await geo.route(points[0], points.at(-1));
  const against = await geo.route(points.at(-1), points[0]);
  expect(along.distanceKm).toBeCloseTo(straightLineKm(points[0], points.at(-1)), 1);
  expect(against.distanceKm).toBeGreaterThan(along.distanceKm + 0.02);
});

test("the whole world's tile is tiny, and an inner-city one is small", async () => {
  const sizeOf = async (z, x, y) => (await geo.tile({ z, x, y })).length;
  expect(await sizeOf(0, 0, 0)).toSatisfy((bytes) => bytes > 0 && bytes < 1000);
  expect(await sizeOf(14, 8736, 4960)).toSatisfy((bytes) => bytes > 5000 && bytes < 40_000);
});

test("100 noisy drives are guided without a fault", () => expectGoodGuidance(geo, 100));

test("a missed turn is rerouted quickly, and forwards", () => expectQuickReroutes(geo));
