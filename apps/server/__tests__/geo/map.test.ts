import { VectorTile } from "@mapbox/vector-tile";
import { MAX_TILE_ZOOM, straightLineKm } from "@ride-cargo/core";
import { PbfReader } from "pbf";
import { beforeAll, expect, test } from "vitest";
import { encodeOsm } from "../../src/geo/osmWriter";
import { at, grid, road, toOsm, town } from "./support/maps";
import { newSite } from "./support/site";

const STRAY = at(900_000, 900_000);
const BEYOND_BORDER = at(700, -900);

let geo;
beforeAll(async () => {
  const { nodes, ways } = toOsm(
    [
      ...grid(6),
      road({ highway: "motorway" }, at(1000, 0), at(20_000, 0)),
      road({ name: "Clipped Road" }, at(400, 0), at(400, -100), BEYOND_BORDER, at(800, 0)),
      road({}, STRAY, at(900_100, 900_000)),
      { tags: { route: "ferry" }, points: [at(0, 0), at(-300_000, 0)] },
    ],
    [town("Ærø 李", at(500, 500))],
  );
  const inExtract = nodes.filter((node) => node.lat !== BEYOND_BORDER.lat);
  geo = await newSite(encodeOsm({ nodes: inExtract, ways })).open();
});

function tileOver({ lat, lng }, z) {
  const down = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { z, x: Math.floor((lng / 360 + 0.5) * 2 ** z), y: Math.floor(down * 2 ** z) };
}

async function featuresOf(layerName, zoom) {
  const address = tileOver(at(500, 200), zoom);
  const layer = new VectorTile(new PbfReader(await geo.tile(address))).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) =>
    layer.feature(i).toGeoJSON(address.x, address.y, zoom),
  );
}

const kindsAt = async (zoom) =>
  (await featuresOf("roads", zoom)).map(({ properties }) => properties.kind).sort();

async function expectLine(name, ends) {
  const { geometry } = (await featuresOf("names", 14)).find((f) => f.properties.name === name);
  expect(geometry.type).toBe("LineString");
  const drawn = geometry.coordinates
    .map(([lng, lat]) => ({ lat, lng }))
    .sort((a, b) => a.lng - b.lng || a.lat - b.lat);
  expect(straightLineKm(drawn[0], ends[0])).toBeLessThan(0.002);
  expect(straightLineKm(drawn.at(-1), ends[1])).toBeLessThan(0.002);
}

test("the bounds hold the roads, but no ferry line or far-off stray", () => {
  const [southWest, northEast] = [at(0, -100), at(20_000, 1000)];
  expect(geo.area.bounds).toEqual({
    south: southWest.lat,
    west: southWest.lng,
    north: northEast.lat,
    east: northEast.lng,
  });
});

test("the centre is a street corner in the town, not the middle of the bounds", () => {
  expect(geo.area.center).toEqual(at(400, 400));
});

test("low zooms carry only the big roads and no street names", async () => {
  expect(await kindsAt(6)).toEqual(["motorway"]);
  expect(await kindsAt(11)).toEqual(["motorway", "street"]);
  expect(await featuresOf("names", 11)).toEqual([]);
});

test("a street's pieces form one named line, in its true place", () =>
  expectLine("Row 1", [at(0, 200), at(1000, 200)]));

test("a road stops where the extract lacks its nodes", () =>
  expectLine("Clipped Road", [at(400, -100), at(400, 0)]));

test("towns are named", async () => {
  const [{ properties }] = await featuresOf("towns", 10);
  expect(properties).toEqual({ kind: "town", name: "Ærø 李" });
});

test("tiles outside the region are empty", async () => {
  for (const zoom of [8, MAX_TILE_ZOOM]) {
    expect(await geo.tile(tileOver(STRAY, zoom))).toHaveLength(0);
    expect(await geo.tile({ z: zoom, x: 0, y: 0 })).toHaveLength(0);
  }
});
