/** Whole drives on the real router's routes, with 10 m of drifting GPS noise. */
import { beforeAll, describe, expect, test } from "vitest";
import { recordDrive } from "../../../../bench/guidance/gps";
import { replay, totalOf } from "../../../../bench/guidance/replay";
import { randomRoutes } from "../../../../bench/guidance/routes";
import { takeWrongTurns } from "../../../../bench/guidance/wrongTurn";
import { seededRandom } from "../../../../bench/search/random";
import { at, grid, mapFile, road } from "./support/maps";
import { newSite } from "./support/site";

/** Two villages, joined by ten hairpins whose legs are 20 m apart. */
function mountainPass() {
  const hairpins = Array.from({ length: 10 }, (_, bend) => {
    const east = bend % 2 ? 0 : 250;
    return [at(east, 500 + bend * 20), at(east, 520 + bend * 20)];
  });
  const pass = [at(0, 400), at(0, 500), ...hairpins.flat(), at(0, 800)];
  const tags = { highway: "secondary", name: "Pass Road" };
  return mapFile([...grid(3), road(tags, ...pass), ...grid(3, [0, 800])]);
}

/** Carriageways 14 m apart that meet only at their ends, with a district off each. */
function dualCarriageway() {
  const tags = { highway: "primary", oneway: "yes", name: "Boulevard" };
  const junctions = [-400, 0, 200, 400, 800];
  const eastbound = junctions.map((east) => at(east, 500));
  const westbound = junctions.toReversed().map((east) => at(east, 514));
  return mapFile([
    road(tags, ...eastbound, westbound[0]),
    road(tags, ...westbound, eastbound[0]),
    road({ name: "South Gate" }, at(200, 400), at(200, 500)),
    road({ name: "North Gate" }, at(400, 514), at(400, 540)),
    ...grid(3),
    ...grid(3, [0, 540]),
  ]);
}

describe.each([
  ["the demo's city", 100, null],
  ["a mountain pass", 50, mountainPass()],
  ["a dual carriageway", 50, dualCarriageway()],
])("in %s, on %d routes", (_, count, map) => {
  let geo, routes;
  beforeAll(async () => {
    geo = await newSite(map).open(map ? {} : { regionFile: null });
    routes = await randomRoutes(geo, count, seededRandom(1));
  });

  test("every turn is shown and spoken once and in time, and both sides' ETAs agree", () => {
    const random = seededRandom(2);
    const total = totalOf(routes.map((route) => replay(route, recordDrive(route, random))));
    expect(total.turns).toBeGreaterThan(3 * count);
    expect(total).toMatchObject({
      "not shown in time": 0,
      "not spoken in time": 0,
      "spoken twice": 0,
      "jumps back": 0,
      "wrong arrivals": 0,
      "ETAs a minute apart": 0,
    });
    expect(total["false reroutes"]).toBeLessThan(total.km / 100);
    expect(total["cut short"]).toBeLessThan(total.sentences / 100);
  });

  test("a missed turn brings a new route within 10 s or 100 m, starting forwards", async () => {
    const turns = await takeWrongTurns(geo, routes.slice(0, 40), seededRandom(3));
    const atJunctions = turns.filter(({ atJunction }) => atJunction);
    expect(atJunctions.length).toBeGreaterThan(1);
    expect(atJunctions.filter(({ inTime, forwards }) => !inTime || !forwards)).toEqual([]);
  });
});
