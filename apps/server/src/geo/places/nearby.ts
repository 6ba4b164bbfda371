// Finds what lies near a point. Indexes are in the Mercator projection, which keeps circles round.
import type { Point } from "@ride-cargo/core";
import Flatbush from "flatbush";
import { units } from "../osmWriter";
import { boundsAround } from "../region/area";

/** Null when there is nothing in it, which Flatbush doesn't allow. */
export type BoxIndex = ArrayBufferLike | null;

const RADIANS = Math.PI / 180;
const KM_PER_DEGREE = 111.2;
const LAST_LATITUDE = 85;

const radiansOf = (lat: number) => Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat)) * RADIANS;
const northingOf = (lat: number) => units(Math.asinh(Math.tan(radiansOf(lat))) / RADIANS);

export function indexBoxes(count: number, pointsOf: (id: number) => Point[]): BoxIndex {
  if (count === 0) return null;
  const index = new Flatbush(count, undefined, Int32Array);
  for (let id = 0; id < count; id++) {
    const { south, west, north, east } = boundsAround(pointsOf(id));
    index.add(units(west), northingOf(south), units(east), northingOf(north));
  }
  index.finish();
  return index.data;
}

/** Gives the ids of the boxes around a point, nearest first. */
export function boxFinderOf(data: BoxIndex) {
  const index = data && Flatbush.from(data);
  return (
    { lat, lng }: Point,
    count: number,
    maxKm: number,
    isWanted?: (id: number) => boolean,
  ) => {
    const reach = units(maxKm / KM_PER_DEGREE / Math.cos(radiansOf(lat)));
    return index?.neighbors(units(lng), northingOf(lat), count, reach, isWanted) ?? [];
  };
}

/** Gives the items around a point, nearest first. */
export function finderOf<Item extends Point>(items: readonly Item[]) {
  const idsNear = boxFinderOf(indexBoxes(items.length, (id) => items.slice(id, id + 1)));
  const itemAt = (id: number) => items[id] as Item;
  return (point: Point, count: number, maxKm: number, isWanted?: (item: Item) => boolean) =>
    idsNear(point, count, maxKm, isWanted && ((id) => isWanted(itemAt(id)))).map(itemAt);
}
