import { expect, test } from "vitest";
import { encodeOsm } from "../../../src/geo/osmWriter";
import { writeGraphInput } from "../../../src/geo/region/graphInput";
import { readNetwork } from "../../../src/geo/region/network";
import { NodeTable } from "../../../src/geo/region/nodeTable";
import { mayCarryVehicles } from "../../../src/geo/region/roadTags";
import { at, grid, mapFile, road, toOsm } from "../support/maps";
import { entitiesOf, saved } from "./files";

async function graphInputOf(map) {
  const { routing } = await readNetwork(saved(encodeOsm(map)));
  const file = saved("");
  await writeGraphInput(routing, "right", file);
  return file;
}

test("roads that fill several blocks all reach the graph, in their places", async () => {
  const map = toOsm(grid(65));
  const file = await graphInputOf(map);
  const ways = await entitiesOf(file, "way");
  expect(ways).toHaveLength(8320);
  expect(ways.map(({ refs }) => refs).join(" ")).toBe(map.ways.map(({ refs }) => refs).join(" "));
  expect((await entitiesOf(file, "node")).map(({ id, lat, lon }) => [id, lat, lon]).join()).toBe(
    map.nodes.map(({ id, lat, lng }) => [id, lat, lng]).join(),
  );
});

test("the graph gets barriers and turn restrictions, but no buildings or bus lines", async () => {
  const bollard = { ...at(100, 0), tags: { barrier: "bollard" } };
  const members = [
    { type: "way", ref: 2, role: "from" },
    { type: "node", ref: 3, role: "via" },
    { type: "way", ref: 1, role: "to" },
  ];
  const noTurn = { id: 7, members, tags: { type: "restriction", restriction: "no_right_turn" } };
  const file = await graphInputOf({
    ...toOsm([
      road({ name: "Ærø 李" }, at(0, 0), bollard, at(200, 0)),
      road({}, at(200, 0), at(200, 200)),
      { tags: { building: "yes" }, points: [at(10, 10), at(20, 10), at(20, 20), at(10, 10)] },
    ]),
    relations: [{ id: 8, members, tags: { type: "route", route: "bus" } }, noTurn],
  });
  expect(await entitiesOf(file)).toMatchObject([
    { type: "node", id: 1 },
    { type: "node", id: 2, tags: bollard.tags },
    { type: "node", id: 3 },
    { type: "node", id: 4 },
    { type: "way", id: 1, tags: { name: "Ærø 李" } },
    { type: "way", id: 2 },
    { type: "relation", ...noTurn },
  ]);
});

test.each([
  [{ highway: "track" }, true],
  [{ route: "ferry" }, true],
  [{ highway: "pedestrian", motor_vehicle: "destination" }, true],
  [{ highway: "cycleway", motorcar: "yes" }, true],
  [{ highway: "pedestrian" }, false],
  [{ highway: "footway", motor_vehicle: "no" }, false],
  [{ route: "hiking" }, false],
])("%o may carry vehicles: %s", (tags, expected) => {
  expect(mayCarryVehicles(tags)).toBe(expected);
});

test("a node table holds the nodes asked for, whatever their ids and places", () => {
  const table = new NodeTable([13e9, 5, 13e9, 0, 7]);
  expect(table.offer(6, 1, 1)).toBe(false);
  table.offer(13e9, -89.9999999, 180);
  table.offer(0, 0, 0);
  table.offer(5, 90, -180);
  expect([table.get(6), table.get(7)]).toEqual([undefined, undefined]);
  expect([...table]).toEqual([
    { id: 0, lat: 0, lng: 0 },
    { id: 5, lat: 90, lng: -180 },
    { id: 13e9, lat: -89.9999999, lng: 180 },
  ]);
});

test("two extracts joined end to end are refused, with the remedy", async () => {
  const joined = Buffer.concat([mapFile(grid(2)), mapFile(grid(3))]);
  await expect(readNetwork(saved(joined))).rejects.toThrow(/out of order.*osmium sort/);
});
