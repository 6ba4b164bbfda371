/** The stand-in's routes: straight lines from corner to corner, driven at 30 km/h. */
import {
  encodePath,
  roundKm,
  straightLineKm,
  type GuidedRoute,
  type Point,
  type RouteStep,
  type VehicleType,
} from "@ride-cargo/core";
import { PLACES } from "./places";
import { APPROACHES, ROAD_PLACES, ruler, type Corner } from "./roadPlaces";

const MINUTES_PER_KM = 2;
const OPEN_ROAD = "Straight Road";
const ON_THE_SPOT_M = 20;
const COMPASS = ["north", "east", "south", "west"];

const pair = ({ lng, lat }: Point): [number, number] => [lng, lat];
const bearing = (from: Point, to: Point) => (ruler.bearing(pair(from), pair(to)) + 360) % 360;
const isAt = (place: Point, point: Point) => straightLineKm(place, point) * 1000 < ON_THE_SPOT_M;

/** The start, then the corners that are still ahead of it. */
function cornersBetween(from: Point, to: Point): Corner[] {
  const corners = APPROACHES.find(({ place }) => isAt(place, to))?.corners ?? [];
  const passed = corners.findLastIndex(
    (corner, i) =>
      ruler.pointToSegmentDistance(pair(from), pair(corner), pair(corners[i + 1] ?? to)) <
      ON_THE_SPOT_M,
  );
  const start = { lat: from.lat, lng: from.lng, street: corners[passed]?.street ?? OPEN_ROAD };
  return [start, ...corners.slice(passed + 1)];
}

function manoeuvre(
  before: Point | undefined,
  corner: Corner,
  after: Point,
): Pick<RouteStep, "type" | "modifier" | "text"> {
  const heading = bearing(corner, after);
  if (!before) {
    const text = `Drive ${COMPASS[Math.round(heading / 90) % 4]} on ${corner.street}`;
    return { type: "depart", modifier: null, text };
  }
  const modifier = (heading - bearing(before, corner) + 360) % 360 < 180 ? "right" : "left";
  return { type: "turn", modifier, text: `Turn ${modifier} onto ${corner.street}` };
}

export function straightRoute(from: Point, to: Point, vehicle: VehicleType): GuidedRoute | null {
  const isOutOfReach = (end: Point) =>
    straightLineKm(end, PLACES.island) < 1 || (vehicle === "truck" && isAt(ROAD_PLACES.depot, end));
  if (isOutOfReach(from) || isOutOfReach(to)) return null;

  const corners = cornersBetween(from, to);
  let totalKm = 0;
  const steps = corners.map((corner, i): RouteStep => {
    const next = corners[i + 1] ?? to;
    const km = straightLineKm(corner, next);
    totalKm += km;
    return {
      ...corner,
      ...manoeuvre(corners[i - 1], corner, next),
      exit: null,
      distanceM: Math.round(km * 1000),
      durationSec: Math.round(km * MINUTES_PER_KM * 60),
    };
  });
  steps.push({
    lat: to.lat,
    lng: to.lng,
    type: "arrive",
    modifier: null,
    exit: null,
    street: corners.at(-1)?.street ?? null,
    text: "You have arrived",
    distanceM: 0,
    durationSec: 0,
  });
  const distanceKm = roundKm(totalKm);
  const durationMin = Math.max(1, Math.round(distanceKm * MINUTES_PER_KM));
  return { distanceKm, durationMin, polyline: encodePath([...corners, to]), steps };
}
