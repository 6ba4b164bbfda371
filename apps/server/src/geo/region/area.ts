// Where a region is, judged by its roads: a file's own bounding box is often missing or far too big.
import { straightLineKm, type Bounds, type Point } from "@ride-cargo/core";
import type { Road } from "./network";

/** Roads with an empty square of this size between them and the rest are a group of their own. */
const GROUP_CELL_DEGREES = 0.2;
/** A group smaller than this share of the biggest is a stray. */
const STRAY_SHARE = 0.05;
const DENSITY_CELL_DEGREES = 0.01;

type Grid = Map<number, Point[]>;

/** More columns than any of the grids has, so that each cell gets its own number. */
const ROW = 1e6;
const NEIGHBOURHOOD = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

function toGrid(points: Point[], degrees: number): Grid {
  const grid: Grid = new Map();
  for (const point of points) {
    const key = Math.floor(point.lat / degrees) * ROW + Math.floor(point.lng / degrees);
    const cell = grid.get(key) ?? [];
    cell.push(point);
    grid.set(key, cell);
  }
  return grid;
}

const lowestBy = <Item>(items: Item[], score: (item: Item) => number) =>
  items.map((item) => ({ item, score: score(item) })).reduce((a, b) => (b.score < a.score ? b : a))
    .item;

function groupsOf(points: Point[]): Point[][] {
  const grid = toGrid(points, GROUP_CELL_DEGREES);
  const groups: Point[][] = [];
  // Both loops see changes made while they run, which makes this a flood fill.
  for (const start of grid.keys()) {
    const keys = new Set([start]);
    for (const key of keys) {
      for (const step of NEIGHBOURHOOD) if (grid.has(key + step)) keys.add(key + step);
    }
    groups.push([...keys].flatMap((key) => grid.get(key) ?? []));
    for (const key of keys) grid.delete(key);
  }
  return groups;
}

export function boundsOf(roads: Road[]): Bounds {
  const groups = groupsOf(roads.flatMap((road) => road.points));
  const biggest = lowestBy(groups, (group) => -group.length);
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const group of groups.filter(({ length }) => length >= biggest.length * STRAY_SHARE)) {
    for (const { lat, lng } of group) {
      bounds.south = Math.min(bounds.south, lat);
      bounds.west = Math.min(bounds.west, lng);
      bounds.north = Math.max(bounds.north, lat);
      bounds.east = Math.max(bounds.east, lng);
    }
  }
  return bounds;
}

/** A point on a street, amid the thickest patch of streets. */
export function centerOf(roads: Road[]): Point {
  const streets = roads.filter(({ kind }) => kind !== "motorway" && kind !== "lane");
  // One point a road, so that a winding pass doesn't outweigh a town.
  const starts = (streets.length > 0 ? streets : roads).map((road) => road.points[0]);
  const grid = toGrid(starts, DENSITY_CELL_DEGREES);
  const patches = [...grid.keys()].map((key) =>
    NEIGHBOURHOOD.flatMap((step) => grid.get(key + step) ?? []),
  );
  const patch = lowestBy(patches, ({ length }) => -length);
  const mean = (axis: keyof Point) =>
    patch.reduce((sum, point) => sum + point[axis], 0) / patch.length;
  const middle = { lat: mean("lat"), lng: mean("lng") };
  return lowestBy(patch, (point) => straightLineKm(point, middle));
}
