import fc from "fast-check";
import { decodePath, encodePath, pointAlong, progressOn, straightLineKm } from "../src";
import { holds, ORIGIN, pointAt } from "./support";

const routeOf = (path, distanceKm, durationMin) => ({
  polyline: encodePath(path),
  distanceKm,
  durationMin,
});

const CORNER = [ORIGIN, pointAt(3), pointAt(3, 1)] as const;
const ROUTE = routeOf(CORNER, 4, 12);

test("polylines use the published precision-5 encoding", () => {
  const path = [
    { lat: 38.5, lng: -120.2 },
    { lat: 40.7, lng: -120.95 },
    { lat: 43.252, lng: -126.453 },
  ];
  expect(encodePath(path)).toBe("_p~iF~ps|U_ulLnnqC_mqNvxq`@");
  expect(decodePath(encodePath(path))).toEqual(path);
});

test.each([
  ["at the start", ORIGIN, 4, 12, 3],
  ["a quarter along", pointAt(1), 3, 9, 3],
  ["beside the road", pointAt(1, 0.05), 3, 9, 3],
  ["round the corner", pointAt(3, 0.4), 0.6, 2, 2],
  ["at the end", pointAt(3, 1), 0, 1, 2],
])("what is left %s", (_, position, distanceKm, etaMin, points) => {
  const progress = progressOn(ROUTE, ORIGIN, position);
  expect(progress).toMatchObject({ distanceKm, etaMin, detoured: false });
  expect(progress.path).toHaveLength(points);
});

test("leaving the road is a detour, but waiting far from it at the origin is not", () => {
  expect(progressOn(ROUTE, ORIGIN, pointAt(1, 0.1)).detoured).toBe(true);
  const yard = pointAt(0, 0.5);
  expect(progressOn(ROUTE, yard, yard)).toMatchObject({ detoured: false, distanceKm: 4 });
  expect(progressOn(ROUTE, yard, pointAt(0, 0.7)).detoured).toBe(true);
});

describe("a route that doubles back", () => {
  test("tells the two sides of a divided road apart", () => {
    const route = routeOf([ORIGIN, pointAt(1), pointAt(1, 0.02), pointAt(0, 0.02)], 2.02, 6);
    expect(progressOn(route, ORIGIN, pointAt(0.25)).distanceKm).toBe(1.77);
    expect(progressOn(route, ORIGIN, pointAt(0.25, 0.02)).distanceKm).toBe(0.25);
  });

  test("on one street, counts the turn as still ahead until the start is passed", () => {
    const street = (km) => pointAt(km * 0.6, km * 0.8);
    const route = routeOf([ORIGIN, street(1), street(-2)], 4, 12);
    const left = (km) => progressOn(route, ORIGIN, street(km)).distanceKm;
    const outward = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
    expect(outward.map(left)).toEqual([4, 3.9, 3.8, 3.7, 3.6, 3.5, 3.4, 3.3, 3.2, 3.1]);
    expect(left(-0.5)).toBe(1.5);
  });

  test("round a block to its start has all of it left at first", () => {
    const route = routeOf([ORIGIN, pointAt(1), pointAt(1, 1), pointAt(0, 1), ORIGIN], 4, 12);
    expect(progressOn(route, ORIGIN, pointAt(0, 0.001)).distanceKm).toBe(4);
  });
});

test.each([
  ["two equal points", [ORIGIN, ORIGIN]],
  ["one point", [ORIGIN]],
  ["no points", []],
])("a zero-length route of %s has nothing left", (_, path) => {
  const route = routeOf(path, 0, 1);
  const arrived = { distanceKm: 0, etaMin: 1, detoured: false };
  expect(progressOn(route, ORIGIN, ORIGIN)).toMatchObject(arrived);
  expect(progressOn(route, ORIGIN, pointAt(1)).detoured).toBe(true);
});

test("a point along a path turns its corners and stops at its end", () => {
  expect(straightLineKm(pointAlong([...CORNER], 3.5), pointAt(3, 0.5))).toBeLessThan(0.01);
  expect(pointAlong([...CORNER], 0)).toEqual(ORIGIN);
  expect(pointAlong([...CORNER], Infinity)).toEqual(CORNER[2]);
  expect(pointAlong([ORIGIN], 1)).toEqual(ORIGIN);
  expect(pointAlong([ORIGIN, ORIGIN], 1)).toEqual(ORIGIN);
});

test("what was driven and what is left add up to the route", () => {
  holds(
    fc.property(fc.nat(4000), (metres) => {
      const progress = progressOn(ROUTE, ORIGIN, pointAlong([...CORNER], metres / 1000));
      expect(Math.abs(progress.distanceKm + metres / 1000 - 4)).toBeLessThan(0.02);
      expect(progress.detoured).toBe(false);
    }),
  );
});
