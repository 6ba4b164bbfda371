/** A path measured once, so that a place on it is found without walking it from the start. */
import CheapRuler from "cheap-ruler";
import type { Point } from "../schemas/place";
import { bearing, metresBetween, toLngLat, wholeDegrees } from "./path";

/** Arrays of numbers take a third of the memory of points, and the server holds one for each job. */
export interface Line {
  lats: number[];
  lngs: number[];
  /** From the start to each point. */
  metres: number[];
  lengthM: number;
}

/** The point of one segment that is nearest to a position. */
export interface Projection {
  alongM: number;
  awayM: number;
  heading: number;
}

export function measureLine(path: Point[]): Line {
  let lengthM = 0;
  const metres = path.map((point, i) => (lengthM += metresBetween(path[i - 1] ?? point, point)));
  return { lats: path.map(({ lat }) => lat), lngs: path.map(({ lng }) => lng), metres, lengthM };
}

/** How many of the ascending `values` are at most `limit`. */
export function countUpTo(values: number[], limit: number): number {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((values[middle] ?? Infinity) <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

const lastSegment = (line: Line) => Math.max(0, line.metres.length - 2);

const segmentAt = (line: Line, alongM: number) =>
  Math.max(0, Math.min(countUpTo(line.metres, alongM) - 1, lastSegment(line)));

function vertex({ lats, lngs, metres }: Line, index: number) {
  const i = Math.min(index, metres.length - 1);
  return { lat: lats[i] ?? 0, lng: lngs[i] ?? 0, alongM: metres[i] ?? 0 };
}

/** The point `metres` along a route, or its nearer end, and the way that the road runs there. */
export function positionAlong(line: Line, metres: number) {
  const segment = segmentAt(line, metres);
  const [a, b] = [vertex(line, segment), vertex(line, segment + 1)];
  const share = Math.max(0, Math.min(1, (metres - a.alongM) / (b.alongM - a.alongM || 1)));
  const point = { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
  return { point, heading: bearing(a, b), segment };
}

/** Projects `point` on each segment between `fromM` and `toM` that passes within `radiusM`. */
export function projectOnLine(
  line: Line,
  point: Point,
  { fromM, toM, radiusM }: { fromM: number; toM: number; radiusM: number },
): Projection[] {
  const ruler = new CheapRuler(point.lat, "metres");
  const here = toLngLat(point);
  const cutAt = (alongM: number) => toLngLat(positionAlong(line, alongM).point);
  const projections: Projection[] = [];
  const last = segmentAt(line, toM);
  for (let segment = segmentAt(line, fromM); segment <= last; segment++) {
    const [a, b] = [vertex(line, segment), vertex(line, segment + 1)];
    const [startM, endM] = [Math.max(a.alongM, fromM), Math.min(b.alongM, toM)];
    const start = startM > a.alongM ? cutAt(startM) : toLngLat(a);
    const end = endM < b.alongM ? cutAt(endM) : toLngLat(b);
    const nearest = ruler.pointOnLine([start, end], here);
    const awayM = ruler.distance(here, nearest.point);
    if (awayM <= radiusM) {
      const heading = wholeDegrees(ruler.bearing(toLngLat(a), toLngLat(b)));
      projections.push({ alongM: startM + (endM - startM) * nearest.t, awayM, heading });
    } else {
      // No road can come within the radius in fewer metres than it is outside it.
      segment = Math.max(segment, segmentAt(line, endM + awayM - radiusM) - 1);
    }
  }
  return projections;
}
