import type { Bounds, Point } from "../schemas/place";

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;
const SAME_SPOT_KM = 0.01;

/** More than two ways of working out one distance can differ by. */
export const ROUNDING_KM = 0.001;

/** Great-circle distance. */
export function straightLineKm(a: Point, b: Point): number {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastWest = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const haversine = northSouth + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const roundKm = (km: number) => Math.round(km * 100) / 100;

export const isInside = ({ lat, lng }: Point, { south, west, north, east }: Bounds) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const sameSpotProblem = (pickup: Point, dropoff: Point) =>
  straightLineKm(pickup, dropoff) < SAME_SPOT_KM ? "Pickup and drop-off are the same place" : null;
