import { straightLineKm, type Point } from "@ride-cargo/core";
import CheapRuler from "cheap-ruler";
import { around } from "geokdbush";
import KDBush from "kdbush";
import { cheapest } from "./collections";

export function indexPoints(points: readonly Point[]) {
  const index = new KDBush(points.length, 16, Float32Array);
  for (const { lng, lat } of points) index.add(lng, lat);
  return index.finish();
}

/** Positions in the index, nearest first. */
export const nearestIn = (index: KDBush, { lng, lat }: Point, count: number, maxKm: number) =>
  around(index, lng, lat, count, maxKm);

/** Gives the items around a point, nearest first. */
export function finderOf<Item extends Point>(items: readonly Item[]) {
  const index = indexPoints(items);
  return (point: Point, count: number, maxKm: number) =>
    nearestIn(index, point, count, maxKm).flatMap((id) => items[id] ?? []);
}

/** Streets cut into pieces so short that the nearest piece is among the nearest midpoints. */
export interface StreetPieces {
  midpoints: ArrayBufferLike;
  /** Longitude and latitude of each piece's two ends. */
  ends: Float32Array;
  entryIds: Uint32Array;
}

const PIECE_KM = 0.05;
const PIECES_COMPARED = 12;

export function cutIntoPieces(lines: Iterable<{ entryId: number; line: Point[] }>): StreetPieces {
  const ends: number[] = [];
  const entryIds: number[] = [];
  const midpoints: Point[] = [];
  for (const { entryId, line } of lines) {
    line.forEach((to, position) => {
      const from = line[position - 1];
      if (!from) return;
      const count = Math.ceil(straightLineKm(from, to) / PIECE_KM);
      const at = (step: number) => ({
        lng: from.lng + ((to.lng - from.lng) * step) / count,
        lat: from.lat + ((to.lat - from.lat) * step) / count,
      });
      for (let step = 0; step < count; step++) {
        const [start, end] = [at(step), at(step + 1)];
        ends.push(start.lng, start.lat, end.lng, end.lat);
        midpoints.push(at(step + 0.5));
        entryIds.push(entryId);
      }
    });
  }
  return {
    midpoints: indexPoints(midpoints).data,
    ends: Float32Array.from(ends),
    entryIds: Uint32Array.from(entryIds),
  };
}

/** Gives the street whose line passes nearest to a point, leaving out `otherThan`. */
export function streetFinderOf({ midpoints, ends, entryIds }: StreetPieces) {
  const index = KDBush.from(midpoints);
  const end = (at: number): [number, number] => [ends[at] ?? 0, ends[at + 1] ?? 0];
  return ({ lng, lat }: Point, maxKm: number, otherThan?: number) => {
    const ruler = new CheapRuler(lat);
    const isWanted = (piece: number) => entryIds[piece] !== otherThan;
    const streets = around(index, lng, lat, PIECES_COMPARED, maxKm, isWanted).map((piece) => ({
      entryId: entryIds[piece] ?? 0,
      km: ruler.pointToSegmentDistance([lng, lat], end(piece * 4), end(piece * 4 + 2)),
    }));
    return cheapest(streets, ({ km }) => km);
  };
}
