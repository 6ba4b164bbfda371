import {
  angleBetween,
  decodePath,
  encodePath,
  metresBetween,
  pointAlong,
  positionAlong,
} from "../../src";
import { at, routeOf, TOWN } from "./support";

test("a path is encoded as in the polyline format's own example", () => {
  const path = [
    { lat: 38.5, lng: -120.2 },
    { lat: 40.7, lng: -120.95 },
    { lat: 43.252, lng: -126.453 },
  ];
  expect(encodePath(path)).toBe("_p~iF~ps|U_ulLnnqC_mqNvxq`@");
  expect(decodePath(encodePath(path))).toEqual(path);
});

test.each([
  [-5, [0, 0], 0, 0],
  [1800, [300, 1500], 90, 1],
  [Infinity, [1100, 1530], 90, 3],
])("%d m along a route is at %j", (metres, spot, heading, segment) => {
  const route = routeOf(TOWN);
  const position = positionAlong(route, metres);
  expect(position).toMatchObject({ heading, segment });
  expect(metresBetween(position.point, at(...spot))).toBeLessThan(2);
  expect(metresBetween(pointAlong(route.path, metres / 1000), at(...spot))).toBeLessThan(5);
});

test("a repeated point has the heading of the road before it", () => {
  const route = routeOf([
    [0, 0],
    [100, 0],
    [100, 0],
  ]);
  expect(positionAlong(route, 100).heading).toBe(90);
});

test("headings either side of north are close", () => {
  expect([angleBetween(350, 10), angleBetween(10, 350), angleBetween(90, 270)]).toEqual([
    20, 20, 180,
  ]);
});
