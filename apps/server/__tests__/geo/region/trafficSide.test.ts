import { expect, test } from "vitest";
import { writeGraphInput } from "../../../src/geo/region/graphInput";
import { readNetwork } from "../../../src/geo/region/network";
import { trafficSideOf } from "../../../src/geo/region/trafficSide";
import { at, grid, mapFile, road } from "../support/maps";
import { entitiesOf, saved } from "./files";

const read = async (roads) =>
  (await readNetwork(saved(mapFile([...grid(2, [-900, -900]), ...roads])))).routing;

const reversed = ({ tags, points }) => ({ tags, points: points.toReversed() });
const inPieces = ({ tags, points }) => points.slice(1).map((to, i) => road(tags, points[i], to));

function clockwise(east = 0, tags = {}) {
  const circle = [at(east, 20), at(east + 20, 0), at(east, -20), at(east - 20, 0), at(east, 20)];
  return road({ junction: "roundabout", ...tags }, ...circle);
}

/** Northbound traffic takes the western carriageway. */
const keepingLeft = (tags, apart = 15) => [
  road(tags, at(0, 100), at(0, 300)),
  road(tags, at(apart, 300), at(apart, 100)),
];
const AVENUE = { highway: "primary", oneway: "yes", name: "Avenue" };

test.each([
  ["a roundabout", [clockwise()]],
  ["a roundabout drawn an arm at a time", inPieces(clockwise())],
  ["a roundabout drawn against its traffic", [reversed(clockwise(0, { oneway: "-1" }))]],
  ["two roundabouts of three", [reversed(clockwise()), clockwise(200), clockwise(400)]],
  ["a roundabout, over one divided road", [clockwise(), ...keepingLeft(AVENUE).map(reversed)]],
  ["a divided road", keepingLeft(AVENUE)],
  ["a motorway with only a number", keepingLeft({ highway: "motorway", ref: "M1" })],
])("the side is told by %s", async (_, roads) => {
  expect(trafficSideOf(await read(roads))).toBe("left");
  expect(trafficSideOf(await read(roads.map(reversed)))).toBe("right");
});

test.each([
  ["clockwise", "left"],
  ["anticlockwise", "right"],
])("a mini-roundabout marked %s means %s", async (direction, side) => {
  const middle = { ...at(100, 0), tags: { highway: "mini_roundabout", direction } };
  expect(trafficSideOf(await read([road({}, at(0, 0), middle, at(200, 0))]))).toBe(side);
});

test.each([
  ["two-way streets", []],
  ["the aisles of a car park", keepingLeft({ ...AVENUE, highway: "service" })],
  ["a race track", keepingLeft({ ...AVENUE, highway: "raceway" })],
  ["one-way streets a block apart", keepingLeft(AVENUE, 120)],
])("nothing is told by %s, which leaves the right", async (_, roads) => {
  expect(trafficSideOf(await read(roads))).toBe("right");
});

test("the graph gets the region's side on every road that doesn't name its own", async () => {
  const exception = road({ driving_side: "right" }, at(500, 0), at(600, 0));
  const file = saved("");
  await writeGraphInput(await read([exception]), "left", file);
  const sides = (await entitiesOf(file, "way")).map(({ tags }) => tags.driving_side);
  expect(sides).toEqual(["left", "left", "left", "left", "right"]);
});
