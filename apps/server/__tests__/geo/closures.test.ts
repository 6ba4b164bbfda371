import { beforeAll, expect, test } from "vitest";
import { closuresOf, dayAt } from "../../src/geo/routing/closures";
import { at, grid, mapFile, road } from "./support/maps";
import { CAR, endOf, heading, metresBetween, truck } from "./support/routes";
import { newSite } from "./support/site";

const highway = "primary";
const closed = (when, key = "motor_vehicle") => ({ [`${key}:conditional`]: `no @ (${when})` });

// Two towns: 5 km apart over a pass, and 17 km by the valley.
const [WEST, EAST] = [at(1200, 0), at(6200, 0)];
const site = newSite(
  mapFile([
    ...grid(8),
    ...grid(8, [6000, 0]),
    road({ highway, ...closed("Oct; Jul 04", "hgv") }, at(1400, 0), at(2000, 0)),
    road({ highway, ...closed("Nov-Apr") }, at(2000, 0), at(5000, 0)),
    road({ highway, ...closed("10:00-14:00") }, at(5000, 0), at(6000, 0)),
    road({ highway }, at(1400, 1400), at(1400, 6000), at(6000, 6000), at(6000, 1400)),
    road(closed("Jun-Aug", "vehicle"), at(0, 600), at(-100, 600)),
  ]),
);
let geo;
beforeAll(async () => {
  geo = await site.open();
});

const on = (date) => ({ at: Date.parse(`${date}T12:00Z`) });

test.each([
  ["2027-01-15", 17, 17],
  ["2028-02-29", 17, 17],
  ["2027-04-30", 17, 17],
  ["2027-05-01", 5, 5],
  ["2027-07-04", 5, 17],
  ["2027-10-31", 5, 17],
  ["2027-11-01", 17, 17],
])("on %s the other town is %i km away by car and %i by truck", async (date, carKm, truckKm) => {
  expect((await geo.route(WEST, EAST, on(date))).distanceKm).toBeCloseTo(carKm, 1);
  for (const [vehicle, km] of [
    [CAR, carKm],
    [truck(5000), truckKm],
  ]) {
    const options = { ...vehicle, ...on(date) };
    const guided = await geo.guidedRoute(heading(90, WEST), EAST, options);
    const [time] = await geo.routeTimes(WEST, [EAST], options);
    expect([guided.distanceKm, time.distanceKm].map(Math.round)).toEqual([km, km]);
  }
});

test("a stop on the pass is reached only while it is open", async () => {
  const hut = at(3500, 10);
  expect(await geo.route(WEST, hut, on("2027-01-15"))).toBeNull();
  expect(await geo.route(hut, WEST, on("2027-01-15"))).toBeNull();
  expect(await geo.route(WEST, hut, on("2027-06-15"))).toMatchObject({ distanceKm: 2.3 });
});

test("a stop on a street that is closed for the summer moves to its corner", async () => {
  const endOn = async (date) => endOf(await geo.route(WEST, at(-80, 600), on(date)));
  expect(metresBetween(await endOn("2027-05-31"), at(-80, 600))).toBeLessThan(2);
  expect(metresBetween(await endOn("2027-06-01"), at(0, 600))).toBeLessThan(2);
});

test.each([
  ["no @ Nov-Apr", ["11-01 04-30"]],
  ["no@(November - February)", ["11-01 02-29"]],
  ["no @ (Oct 15–May 1)", ["10-15 05-01"]],
  ["no @ (Nov 01-Apr 31)", ["11-01 04-30"]],
  ["no @ (Dec 24-26, Jan 01)", ["12-24 12-26", "01-01 01-01"]],
  ["destination @ (May); no @ (Dec-Mar; Su 08:00-12:00)", ["12-01 03-31"]],
  ["no @ (Jan); no @ (Mar)", ["01-01 01-31", "03-01 03-31"]],
  ["no @ (Jun,Jul 10:00-18:00)", []],
  ["no @ (Nov-Apr AND weight>7.5)", []],
  ["no @ (Nov-Apr) AND snow", []],
  ["no @ (2019 Nov 01-2020 Apr 30)", []],
  ["yes @ (May-Oct)", []],
])("%s closes a road on the days %j", (value, expected) => {
  const closures = closuresOf({ "access:conditional": value });
  expect(closures.map(({ first, last }) => `${first} ${last}`)).toEqual(expected);
});

test("the day is the region's own", () => {
  const time = Date.parse("2027-10-31T20:00Z");
  expect([dayAt(time, { lng: 12 }), dayAt(time, { lng: 175 })]).toEqual(["10-31", "11-01"]);
});
