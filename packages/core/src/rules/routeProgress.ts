/** Following a known route, so that an ETA needs the router only after a detour. */
import CheapRuler from "cheap-ruler";
import { decodePath } from "../guidance";
import type { Point } from "../schemas/place";
import type { Route } from "../schemas/route";
import { roundKm, straightLineKm } from "./geometry";

/** Wider than GPS error between buildings, narrower than a city block. */
const DETOUR_KM = 0.08;

/** Two passes over one street differ by the rounding of a polyline. */
const SAME_STREET_KM = 0.002;

type Position = [lng: number, lat: number];
const toPosition = ({ lat, lng }: Point): Position => [lng, lat];
const toPoint = ([lng, lat]: Position): Point => ({ lat, lng });

export * from "../guidance";

interface Progress {
  distanceKm: number;
  etaMin: number;
  /** The road still ahead, from the nearest point on it. */
  path: Point[];
  /** The traveller has left the route, so a new one is due. */
  detoured: boolean;
}

/** Where a route passes a spot twice, the first pass counts, so an ETA never promises too much. */
function firstPass(ruler: CheapRuler, line: Position[], here: Position) {
  const nearest = ruler.pointOnLine(line, here);
  const earlier = ruler.pointOnLine(line.slice(0, nearest.index + 1), here);
  const furtherKm = ruler.distance(here, earlier.point) - ruler.distance(here, nearest.point);
  return furtherKm < SAME_STREET_KM ? earlier : nearest;
}

/**
 * What is left of `route`, asked for from `origin`, for a traveller now at `position`.
 * Standing at the origin is no detour, however far it is from the nearest road.
 */
export function progressOn(route: Route, origin: Point, position: Point): Progress {
  const [start = origin, ...rest] = decodePath(route.polyline);
  const line = [start, ...rest].map(toPosition);
  const ruler = new CheapRuler(position.lat);
  const here = toPosition(position);
  const nearest = firstPass(ruler, line, here);
  const ahead = [nearest.point, ...line.slice(nearest.index + 1)];
  const fullKm = ruler.lineDistance(line);
  const share = fullKm > 0 ? ruler.lineDistance(ahead) / fullKm : 0;
  return {
    distanceKm: roundKm(route.distanceKm * share),
    etaMin: Math.max(1, Math.round(route.durationMin * share)),
    path: ahead.map(toPoint),
    detoured:
      ruler.distance(here, nearest.point) > DETOUR_KM &&
      straightLineKm(origin, position) > DETOUR_KM,
  };
}
