/** Whole drives on the real router's routes, with 10 m of drifting GPS noise. */
import { expect } from "vitest";
import { recordDrive } from "../../../../../bench/guidance/gps";
import { replay, totalOf } from "../../../../../bench/guidance/replay";
import { randomRoutes } from "../../../../../bench/guidance/routes";
import { takeWrongTurns } from "../../../../../bench/guidance/wrongTurn";
import { seededRandom } from "../../../../../bench/search/random";

/** Every turn is shown and spoken once and in time, and both sides' ETAs agree. */
export async function expectGoodGuidance(geo, count) {
  const routes = await randomRoutes(geo, count, seededRandom(1));
  const random = seededRandom(2);
  const total = totalOf(routes.map((route) => replay(route, recordDrive(route, random))));
  expect(total.turns).toBeGreaterThan(2 * count);
  expect(total).toMatchObject({
    "not shown in time": 0,
    "not spoken in time": 0,
    "spoken twice": 0,
    "jumps back": 0,
  });
  expect(total["false reroutes"]).toBeLessThan(total.km / 100);
  expect(total["cut short"]).toBeLessThan(total.sentences / 100);
  // Now and then the noise reaches 30 m.
  expect(total["wrong arrivals"]).toBeLessThanOrEqual(1);
  expect(total["ETAs a minute apart"]).toBeLessThan(total.reports / 1000);
}

/** A missed turn brings a new route within 10 s or 100 m, starting forwards. */
export async function expectQuickReroutes(geo) {
  const routes = await randomRoutes(geo, 40, seededRandom(1));
  const turns = await takeWrongTurns(geo, routes, seededRandom(3));
  const atJunctions = turns.filter(({ atJunction }) => atJunction);
  expect(atJunctions.length).toBeGreaterThan(1);
  expect(atJunctions.filter(({ inTime, forwards }) => !inTime || !forwards)).toEqual([]);
}
