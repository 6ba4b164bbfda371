import { mkdirSync, readFileSync, rmSync, truncateSync, utimesSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { gzipSync } from "node:zlib";
import { beforeAll, describe, expect, test } from "vitest";
import { encodeOsm } from "../../src/geo/osmWriter";
import {
  at,
  grid,
  mapFile,
  NEWTOWN,
  NEWTOWN_TRIP,
  OLDTOWN,
  OLDTOWN_TRIP,
  road,
  toOsm,
} from "./support/maps";
import { newSite } from "./support/site";

test("a region is built once, and again only when the file's content changes", async () => {
  const site = newSite(OLDTOWN);
  const first = await site.open();
  expect(first.progress).toContain("Building routes over 24 roads…");
  expect(first.area.name).toBe("Oldtown");
  expect((await first.search("Row 2", null))[0].label).toContain("Row 2");
  await first.close();

  utimesSync(site.regionFile, 0, 0);
  const second = await site.open();
  expect(second.progress).toEqual([]);
  expect(second.area).toEqual(first.area);
  await second.close();

  site.save(NEWTOWN);
  const third = await site.open();
  expect(third.area.name).toBe("Newtown");
  expect(await third.route(...NEWTOWN_TRIP)).toMatchObject({ distanceKm: 0.6 });
  expect(await third.route(...OLDTOWN_TRIP)).toBeNull();
  expect(site.builds()).toHaveLength(1);
});

test.each([
  ["seaside-latest.osm.pbf", "seaside"],
  ["download (1)", "download (1)"],
])("%s opens by a relative path and, having no town, is named %s", async (fileName, name) => {
  const site = newSite(mapFile(grid(3)), fileName);
  const geo = await site.open({
    regionFile: relative(".", site.regionFile),
    dataDir: relative(".", site.dataDir),
  });
  expect(geo.area.name).toBe(name);
  expect(await geo.route(at(0, 200), at(400, 200))).toMatchObject({ distanceKm: 0.4 });
});

test("a build of format 1, or one that lost files, is replaced", async () => {
  const site = newSite(OLDTOWN);
  await (await site.open()).close();
  const harms = [
    (dir) => rmSync(join(dir, "graph"), { recursive: true }),
    (dir) => {
      const manifest = readFileSync(join(dir, "manifest.json"), "utf8");
      writeFileSync(join(dir, "manifest.json"), manifest.replace(/"key":"\d+/, '"key":"1'));
    },
  ];
  for (const harm of harms) {
    const [before] = site.builds();
    harm(before);
    const geo = await site.open();
    expect(await geo.route(...OLDTOWN_TRIP)).toMatchObject({ distanceKm: 0.6 });
    expect(site.builds()).toEqual([expect.not.stringContaining(before)]);
    await geo.close();
  }
});

test("start-up fails when the graph doesn't route", async () => {
  const site = newSite(OLDTOWN);
  await (await site.open()).close();
  const file = join(site.builds()[0], "manifest.json");
  const manifest = JSON.parse(readFileSync(file, "utf8"));
  writeFileSync(file, JSON.stringify({ ...manifest, probe: NEWTOWN_TRIP }));
  await expect(site.open()).rejects.toThrow(/finds no routes. Delete that folder/);
});

test("a file replaced during its build is not taken for the old content", async () => {
  const site = newSite(OLDTOWN);
  const onProgress = (message) => message.includes("Drawing") && site.save(NEWTOWN);
  await expect(site.open({ onProgress })).rejects.toThrow("changed while it was being read");
  expect(site.builds()).toEqual([]);
});

describe("a bad file is refused by its cause and leaves the previous region", () => {
  const site = newSite(OLDTOWN);
  let builds;
  beforeAll(async () => {
    await (await site.open()).close();
    builds = site.builds();
  });

  const xml = '<?xml version="1.0"?><osm version="0.6"></osm>';
  const line = (tags) => mapFile([road(tags, at(0, 0), at(500, 0))]);
  const holding = (bytes) => (path) => writeFileSync(path, bytes);
  const flipped = Buffer.from(NEWTOWN).fill(0xff, NEWTOWN.length - 40, NEWTOWN.length - 20);
  // A sparse file takes no room, but reading it would outlast the test.
  const huge = (path) => {
    writeFileSync(path, NEWTOWN);
    truncateSync(path, 80e9);
  };

  test.each([
    ["missing", () => {}, "does not exist"],
    ["folder", mkdirSync, "is a folder"],
    ["planet", huge, "is 80,000 MB, and the limit is 400 MB. Cut out the area that you serve"],
    ["empty", holding(""), "is empty"],
    ["XML", holding(xml), "is XML"],
    ["gzip", holding(gzipSync(xml)), "is a gzip archive"],
    ["HTML", holding("\n<!DOCTYPE html><title>Not found</title>"), "is an HTML page"],
    ["text", holding("hello"), "is in an unknown format"],
    ["cut in the header", holding(NEWTOWN.subarray(0, 30)), "is cut off"],
    ["cut in the last block", holding(NEWTOWN.subarray(0, -1)), "is cut off"],
    ["cut after the header", holding(encodeOsm({ nodes: [], ways: [] })), "ends before its roads"],
    [
      "cut after the nodes",
      holding(encodeOsm({ ...toOsm(grid(3)), ways: [] })),
      "ends before its roads",
    ],
    ["overwritten", holding(flipped), "is damaged"],
    ["footpaths", holding(line({ highway: "footway" })), "holds no roads that a car may"],
    ["closed roads", holding(line({ motor_vehicle: "no" })), "holds no roads that a car may"],
    ["impassable", holding(line({ impassable: "yes" })), "holds no roads that a car may"],
  ])("%s", async (name, make, cause) => {
    const regionFile = join(site.dir, `${name}.osm.pbf`);
    make(regionFile);
    await expect(site.open({ regionFile })).rejects.toThrow(
      `The region file ${regionFile} ${cause}`,
    );
    expect(site.builds()).toEqual(builds);
  });

  test("which then opens without a build", async () => {
    const geo = await site.open();
    expect(geo.progress).toEqual([]);
    expect(await geo.route(...OLDTOWN_TRIP)).toMatchObject({ distanceKm: 0.6 });
  });
});
