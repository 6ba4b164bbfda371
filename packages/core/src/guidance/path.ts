import codec from "@mapbox/polyline";
import CheapRuler from "cheap-ruler";
import { straightLineKm } from "../rules/geometry";
import type { Point } from "../schemas/place";

type LngLat = [lng: number, lat: number];
export const toLngLat = ({ lat, lng }: Point): LngLat => [lng, lat];
const toPoint = ([lng, lat]: LngLat): Point => ({ lat, lng });

export const decodePath = (polyline: string): Point[] =>
  codec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));

export const encodePath = (path: Point[]): string =>
  codec.encode(path.map(({ lat, lng }) => [lat, lng]));

/** The point `km` along a path, or its end. */
export const pointAlong = (path: Point[], km: number): Point =>
  toPoint(new CheapRuler(path[0]?.lat ?? 0).along(path.map(toLngLat), km));

export const metresBetween = (a: Point, b: Point) => straightLineKm(a, b) * 1000;

export const wholeDegrees = (degrees: number) => (Math.round(degrees) + 360) % 360;

/** Clockwise from north, 0–359. */
export const bearing = (from: Point, to: Point) =>
  wholeDegrees(new CheapRuler(from.lat).bearing(toLngLat(from), toLngLat(to)));

/** How far apart two headings are, 0–180. */
export const angleBetween = (a: number, b: number) => 180 - Math.abs(Math.abs(a - b) - 180);
