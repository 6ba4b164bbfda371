// Where a region is, judged by its roads: a file's own bounding box is often missing or far too big.
import { straightLineKm, type Bounds, type Point } from "@ride-cargo/core";
import { addTo, cheapest } from "../places/collections";
import type { Network } from "./network";

/** Roads with an empty square of this size between them and the rest are a group of their own. */
const GROUP_CELL_DEGREES = 0.2;
/** A group smaller than this share of the biggest is a stray. */
const STRAY_SHARE = 0.05;
const DENSITY_CELL_DEGREES = 0.01;

/** More columns than any of the grids has, so that each cell gets its own number. */
const ROW = 1e6;
const NEIGHBOURHOOD = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

const cellOf = ({ lat, lng }: Point, degrees: number) =>
  Math.floor(lat / degrees) * ROW + Math.floor(lng / degrees);

/** A network is never empty, so each list here has a lowest item. */
const lowestBy = <Item>(items: Iterable<Item>, score: (item: Item) => number) =>
  cheapest(items, score) as Item;

export function boundsAround(points: Iterable<Point>): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

/** Each group of touching cells, with the number of points in it. */
function groupsOf(points: Iterable<Point>) {
  const counts = new Map<number, number>();
  for (const point of points) {
    const cell = cellOf(point, GROUP_CELL_DEGREES);
    counts.set(cell, (counts.get(cell) ?? 0) + 1);
  }
  const groups: { cells: number[]; size: number }[] = [];
  // Both loops see changes made while they run, which makes this a flood fill.
  for (const start of counts.keys()) {
    const cells = new Set([start]);
    let size = 0;
    for (const cell of cells) {
      size += counts.get(cell) ?? 0;
      counts.delete(cell);
      for (const step of NEIGHBOURHOOD) if (counts.has(cell + step)) cells.add(cell + step);
    }
    groups.push({ cells: [...cells], size });
  }
  return groups;
}

export function boundsOf({ roads, pointOf }: Network): Bounds {
  function* points(isKept: (point: Point) => boolean) {
    for (const { refs } of roads) yield* refs.map(pointOf).filter(isKept);
  }
  const groups = groupsOf(points(() => true));
  const biggest = lowestBy(groups, ({ size }) => -size);
  const kept = new Set(
    groups.flatMap(({ cells, size }) => (size >= biggest.size * STRAY_SHARE ? cells : [])),
  );
  return boundsAround(points((point) => kept.has(cellOf(point, GROUP_CELL_DEGREES))));
}

/** A point on a street, amid the thickest patch of streets. */
export function centerOf({ roads, pointOf }: Network): Point {
  const streets = roads.filter(({ kind }) => kind !== "motorway" && kind !== "lane");
  const grid = new Map<number, Point[]>();
  // One point a road, so that a winding pass doesn't outweigh a town.
  for (const { refs } of streets.length > 0 ? streets : roads) {
    const start = pointOf(refs[0]);
    addTo(grid, cellOf(start, DENSITY_CELL_DEGREES), start);
  }
  const around = (cell: number) => NEIGHBOURHOOD.map((step) => grid.get(cell + step) ?? []);
  const sizeAround = (cell: number) => around(cell).reduce((sum, { length }) => sum + length, 0);
  const patch = around(lowestBy(grid.keys(), (cell) => -sizeAround(cell))).flat();
  const mean = (axis: keyof Point) =>
    patch.reduce((sum, point) => sum + point[axis], 0) / patch.length;
  const middle = { lat: mean("lat"), lng: mean("lng") };
  return lowestBy(patch, (point) => straightLineKm(point, middle));
}

/** Trips from end to end of the roads that start nearest to `center`. */
export function tripsNear({ roads, pointOf }: Network, center: Point, count: number) {
  return roads
    .map(({ refs }) => ({ refs, km: straightLineKm(pointOf(refs[0]), center) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, count)
    .map(({ refs }): [Point, Point] => {
      const [from] = refs;
      return [pointOf(from), pointOf(refs.findLast((ref) => ref !== from) ?? from)];
    });
}
