import { decodePath, straightLineKm } from "@ride-cargo/core";
import { Actor } from "@valhallajs/valhallajs";
import { afterEach, beforeAll, expect, test, vi } from "vitest";
import { buildGraph } from "../../src/geo/routing/buildGraph";
import { isSearchWaiting } from "../../src/geo/routing/queue";
import { at, grid, mapFile, road } from "./support/maps";
import { CAR, endOf, heading } from "./support/routes";
import { newSite } from "./support/site";

// A town of 3 km square, with a feature on each side.
const site = newSite(
  mapFile([
    ...grid(16),
    road({ highway: "primary", maxspeed: "60" }, at(3000, 0), at(13_000, 0)),
    road({ oneway: "yes" }, at(0, 0), at(-500, 0), at(-500, 200), at(0, 200)),
    road({ highway: "service" }, at(1000, -100), at(1100, -100)),
    { tags: { route: "ferry", motor_vehicle: "yes" }, points: [at(0, 3000), at(0, 9000)] },
    ...grid(9, [1000, 3300]),
    ...grid(3, [-8000, 0]),
  ]),
);
let geo;
beforeAll(async () => {
  geo = await site.open();
});
afterEach(() => vi.restoreAllMocks());

test("a route follows the roads, in a precision-5 polyline", async () => {
  const route = await geo.route(at(2900, 200), at(4234, 0));
  expect(route.distanceKm).toBeCloseTo(1.534, 1);
  expect(String(route.distanceKm)).toMatch(/^\d\.\d\d$/);
  expect(straightLineKm(decodePath(route.polyline)[0], at(2900, 200))).toBeLessThan(0.002);
  expect(straightLineKm(endOf(route), at(4234, 0))).toBeLessThan(0.002);
});

test("the traffic factor applies before rounding to whole minutes", async () => {
  const sixAndAThirdMinutes = [at(4000, 0), at(10_333, 0)];
  const busy = await site.open({ trafficFactor: 2 });
  expect((await geo.route(...sixAndAThirdMinutes)).durationMin).toBe(6);
  expect((await busy.route(...sixAndAThirdMinutes)).durationMin).toBe(13);
});

test("a trip to the same spot takes a minute and still has two points", async () => {
  for (const spot of [at(200, 200), at(250, 200)]) {
    const route = await geo.route(spot, spot);
    expect(route).toMatchObject({ distanceKm: 0, durationMin: 1 });
    expect(decodePath(route.polyline).length).toBeGreaterThanOrEqual(2);
  }
});

test("one-way streets are honoured", async () => {
  expect((await geo.route(at(-100, 0), at(-400, 0))).distanceKm).toBe(0.3);
  expect((await geo.route(at(-400, 0), at(-100, 0))).distanceKm).toBe(1.1);
});

test.each([
  ["a stray lane", at(1050, -100), at(1050, 0)],
  ["a whole walled estate", at(1400, 3300), at(1400, 3000)],
])("a point on %s is served from the nearest connected road", async (_, point, kerb) => {
  const route = await geo.route(at(200, 200), point);
  expect(straightLineKm(endOf(route), kerb)).toBeLessThan(0.01);
});

test.each([
  ["2 km from any road", at(1000, -2000)],
  ["at sea, on a ferry line", at(0, 7000)],
  ["on an island", at(-7800, 200)],
  ["in another country", { lat: 10, lng: -10 }],
  ["across the globe", { lat: -45, lng: 170 }],
  ["on the date line", { lat: 85, lng: 180 }],
  ["at the pole", { lat: 90, lng: 180 }],
])("there is no route to or from a point %s", async (_, point) => {
  expect(await geo.route(at(200, 200), point)).toBeNull();
  expect(await geo.route(point, at(200, 200))).toBeNull();
});

test("a point has a road near if a trip could end there", async () => {
  expect(await geo.hasRoadNear(at(1000, -900))).toBe(true);
  expect(await geo.hasRoadNear(at(1000, -2000))).toBe(false);
  expect(await geo.hasRoadNear(at(0, 7000))).toBe(false);
});

test("road times are those of the routes, in order, whatever stops are among them", async () => {
  const from = at(-400, 0);
  const stops = [
    at(1000, -2000),
    at(-330, 0),
    at(-7800, 200),
    at(1400, 3300),
    { lat: 10, lng: -10 },
    at(12_000, 0),
    from,
  ];
  const times = await geo.routeTimes(from, stops, CAR);
  expect(times.map((time) => time && time.distanceKm)).toEqual([
    null,
    1.33,
    null,
    5,
    null,
    13.01,
    0,
  ]);
  for (const [i, stop] of stops.entries()) {
    expect(times[i]?.durationMin).toBe((await geo.route(from, stop))?.durationMin);
  }
});

test("twenty road times take one search", async () => {
  const [matrix, route] = ["matrix", "route"].map((call) => vi.spyOn(Actor.prototype, call));
  const stops = Array.from({ length: 20 }, (_, i) => at(100 * (i + 1), 400));
  const times = await geo.routeTimes(at(0, 400), stops, CAR);
  expect(times.map((time) => time.distanceKm)).toEqual(stops.map((_, i) => (i + 1) / 10));
  expect(matrix).toHaveBeenCalledOnce();
  expect(route).not.toHaveBeenCalled();
});

test("an impossible longitude is refused, not wrapped round", async () => {
  const { lat, lng } = at(400, 400);
  await expect(geo.route(at(0, 0), { lat, lng: lng + 360 })).rejects.toThrow("Longitude");
});

test("equal requests share one search, at once or later", async () => {
  const search = vi.spyOn(Actor.prototype, "route");
  const ask = () => geo.route(at(600, 600), at(1400, 600));
  const answers = [...(await Promise.all([ask(), ask(), ask()])), await ask()];
  expect(answers.map((route) => route.distanceKm)).toEqual([0.8, 0.8, 0.8, 0.8]);
  expect(search).toHaveBeenCalledOnce();
});

test("a failure of the router is thrown, and not remembered", async () => {
  vi.spyOn(Actor.prototype, "route").mockRejectedValueOnce(new Error("std::bad_alloc"));
  const ask = () => geo.route(at(600, 800), at(1400, 800));
  await expect(ask()).rejects.toThrow("bad_alloc");
  expect(await ask()).toMatchObject({ distanceKm: 0.8 });
});

test("a burst takes two of the pool's four threads", async () => {
  const { route } = Actor.prototype;
  let running = 0;
  let most = 0;
  vi.spyOn(Actor.prototype, "route").mockImplementation(function (query) {
    most = Math.max(most, ++running);
    return route.call(this, query).finally(() => running--);
  });
  await Promise.all(Array.from({ length: 40 }, (_, i) => geo.route(at(0, 0), at(50 * i, 1000))));
  expect(most).toBe(2);
});

/** Holds back the answers to searches with steps, until `release`. */
function holdGuidedSearches() {
  const { route } = Actor.prototype;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = vi.fn(() => released);
  vi.spyOn(Actor.prototype, "route").mockImplementation(async function (query) {
    if (query.directions_type !== "none") await held();
    return route.call(this, query);
  });
  return { held, release };
}

const guideTen = (options) =>
  Promise.all(
    Array.from({ length: 10 }, (_, i) =>
      geo.guidedRoute(heading(90, at(50 + i, 0)), at(800, 800), { ...CAR, ...options }),
    ),
  );
const askTimes = () => geo.routeTimes(at(0, 0), [at(600, 0)], CAR);

test("a customer's route passes the ETAs that wait, and road times are refused", async () => {
  const { held, release } = holdGuidedSearches();
  const etas = guideTen({ background: true });
  await vi.waitFor(() => expect(isSearchWaiting()).toBe(true));
  expect(held).toHaveBeenCalledTimes(2);

  expect(await geo.route(at(0, 1200), at(700, 1200))).toMatchObject({ distanceKm: 0.7 });
  expect(await askTimes()).toBe("busy");
  release();
  expect(await etas).not.toContain(null);
});

test("road times are refused while guidance waits, and answered after", async () => {
  const { held, release } = holdGuidedSearches();
  const guidance = guideTen();
  await vi.waitFor(() => expect(isSearchWaiting()).toBe(true));
  expect(held).toHaveBeenCalledTimes(2);

  expect(await askTimes()).toBe("busy");
  release();
  await guidance;
  expect(await askTimes()).toMatchObject([{ distanceKm: 0.6 }]);
});

test("of a burst of calls for road times, three are answered and none is queued", async () => {
  const answers = await Promise.all(Array.from({ length: 30 }, askTimes));
  expect(answers.filter((answer) => answer !== "busy")).toHaveLength(3);
});

test("a crash of the graph builder is an error that says why", async () => {
  const broken = newSite("not a map");
  await expect(buildGraph(broken.regionFile, broken.dataDir, () => {})).rejects.toThrow(
    /The route builder stopped with .*PBF error/,
  );
});
