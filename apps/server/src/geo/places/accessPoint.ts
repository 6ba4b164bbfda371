// The road nearest to a place isn't always the one that it is reached from. This goes by the point
// alone, so a route, its price and its order agree whether or not a label comes with it.
import { straightLineKm, type Point } from "@ride-cargo/core";
import { airportAround } from "./airports";
import { cheapest } from "./collections";
import { UNNAMED, type RoadLines } from "./roads";
import type { Store } from "./store";

/** A point this near an address, and nearer to it than to a road, is in its building. */
const BUILDING_KM = 0.02;
/** How far an address may be from its stop. Where a driveway leads closer, the walk is shorter. */
const LONGEST_WALK_KM = { pastStreet: 0.2, pastDriveway: 0.06 };
const SAME_NODE_KM = 0.001;

/** The street's nearest kerb, or where a pedestrian part of it meets a road. */
function stopOn(streetId: number, point: Point, maxKm: number, roads: RoadLines) {
  const parts = roads.within(point, maxKm, roads.surfaceOf(streetId));
  const kerb = cheapest(
    parts.filter(({ id }) => roads.allowsStop(id)),
    ({ km }) => km,
  );
  const corners = parts
    .flatMap(({ id }) => (roads.allowsStop(id) ? [] : roads.pointsOf(id)))
    .filter((node) => straightLineKm(point, node) < (kerb?.km ?? maxKm))
    .filter((node) => roads.nearestStop(node, SAME_NODE_KM));
  return cheapest(corners, (corner) => straightLineKm(point, corner)) ?? kerb?.point;
}

function onOwnStreet(point: Point, { addresses, roads, streetOf }: Store) {
  const address = addresses.nearest(point, BUILDING_KM);
  const streetId = address && streetOf(address.id);
  if (!address || streetId === undefined) return undefined;
  const road = roads.nearestStop(point, LONGEST_WALK_KM.pastStreet);
  if (!road || road.km + SAME_NODE_KM < address.km) return undefined;
  const past = roads.entryOf(road.id) === UNNAMED ? "pastDriveway" : "pastStreet";
  return stopOn(streetId, point, LONGEST_WALK_KM[past], roads);
}

export function accessPointOf(point: Point, store: Store): Point {
  const { lat, lng } = onOwnStreet(point, store) ?? airportAround(point, store) ?? point;
  return { lat, lng };
}
