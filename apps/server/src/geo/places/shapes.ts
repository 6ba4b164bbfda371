import { pointAlong, type Point } from "@ride-cargo/core";
import CheapRuler from "cheap-ruler";

/** The ways around an area, in any order and direction. */
export type Outline = Point[][];

const toPair = ({ lng, lat }: Point): [number, number] => [lng, lat];
const toPoint = ([lng, lat]: [number, number]): Point => ({ lat, lng });

export const middleOf = (points: Point[]): Point => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
});

/** The line needs two points. */
export const nearestOnLine = (line: Point[], point: Point) =>
  toPoint(new CheapRuler(point.lat).pointOnLine(line.map(toPair), toPair(point)).point);

/** The point at a share of the line's length, from 0 to 1. */
export const pointAtShare = (line: Point[], share: number) =>
  pointAlong(line, new CheapRuler(line[0]?.lat ?? 0).lineDistance(line.map(toPair)) * share);

/** Counts the edges due east of the point, so the ways needn't be joined into rings first. */
export function encloses(outline: Outline, { lat, lng }: Point) {
  let inside = false;
  for (const way of outline) {
    way.forEach((to, position) => {
      const from = way[position - 1];
      if (!from || from.lat > lat === to.lat > lat) return;
      const crossing = from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat);
      if (crossing > lng) inside = !inside;
    });
  }
  return inside;
}
