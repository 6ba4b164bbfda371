// Lines in flat arrays, outside the JavaScript heap, with an index of where each lies.
import { straightLineKm, type Point } from "@ride-cargo/core";
import { units, UNITS_PER_DEGREE } from "../osmWriter";
import { cheapest } from "./collections";
import { appendLists, type Lists } from "./lists";
import { boxFinderOf, indexBoxes, type BoxIndex } from "./nearby";
import { nearestOnLine } from "./shapes";

export interface Lines {
  /** Each line's latitudes and longitudes in turn. */
  coordinates: Lists;
  boxes: BoxIndex;
}

export interface NearLine {
  id: number;
  /** The line's nearest point, and the distance to it. */
  point: Point;
  km: number;
}

function pointsIn({ starts, items }: Lists, id: number) {
  const points: Point[] = [];
  const degrees = (at: number) => (items[at] ?? 0) / UNITS_PER_DEGREE;
  for (let at = starts[id] ?? 0; at < (starts[id + 1] ?? 0); at += 2) {
    points.push({ lat: degrees(at), lng: degrees(at + 1) });
  }
  return points;
}

export function collectLines() {
  const lists = appendLists();
  return {
    /** Takes two points or more, and gives the line's id. */
    add: (line: Point[]) => lists.add(line.flatMap(({ lat, lng }) => [units(lat), units(lng)])),
    finish(): Lines {
      const coordinates = lists.finish();
      const count = coordinates.starts.length - 1;
      return { coordinates, boxes: indexBoxes(count, (id) => pointsIn(coordinates, id)) };
    },
  };
}

export function openLines({ coordinates, boxes }: Lines) {
  const boxesNear = boxFinderOf(boxes);
  const pointsOf = (id: number) => pointsIn(coordinates, id);

  function measure(id: number, from: Point): NearLine {
    const point = nearestOnLine(pointsOf(id), from);
    return { id, point, km: straightLineKm(from, point) };
  }

  const within = (from: Point, maxKm: number, isWanted?: (id: number) => boolean) =>
    boxesNear(from, Infinity, maxKm, isWanted)
      .map((id) => measure(id, from))
      .filter(({ km }) => km <= maxKm);

  /** The nearest box needn't hold the nearest line, but its line limits how far to look. */
  function nearest(from: Point, maxKm: number, isWanted: (id: number) => boolean = () => true) {
    const [id] = boxesNear(from, 1, maxKm, isWanted);
    if (id === undefined) return undefined;
    const first = measure(id, from);
    const nearer = within(
      from,
      Math.min(first.km, maxKm),
      (other) => other !== id && isWanted(other),
    );
    return cheapest(nearer, ({ km }) => km) ?? (first.km <= maxKm ? first : undefined);
  }

  return { pointsOf, within, nearest };
}
