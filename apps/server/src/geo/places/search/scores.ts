// Every way of finding places scores on one scale, on which explaining all the typed text is 1.
import type { Point, SearchResult } from "@ride-cargo/core";
import CheapRuler from "cheap-ruler";

export interface Scored {
  place: SearchResult;
  score: number;
}

export const byScore = (a: Scored, b: Scored) => b.score - a.score;

/** Added for a name that was typed in full. */
export const COMPLETENESS = 0.22;
/** The most that distance can cost: less than a prefix or a typo does. */
export const REMOTENESS = 0.08;
/** Above any name but a town's: "hospital" means a hospital, not the bus stop called that. */
export const BEFORE_NAMES = 1.35;
const HALF_REMOTE_KM = 4;

/** Gives what a place's distance from the user takes off its score. */
export function remotenessFrom(near: Point | null) {
  if (!near) return () => 0;
  const ruler = new CheapRuler(near.lat);
  return (lat: number, lng: number) => {
    const km = ruler.distance([near.lng, near.lat], [lng, lat]);
    return (REMOTENESS * km) / (km + HALF_REMOTE_KM);
  };
}

/** Keeps the `count` items that score highest, best first. */
export function createShortlist<Item extends { score: number }>(count: number) {
  const items: Item[] = [];
  let toBeat = -Infinity;
  return {
    items,
    wouldTake: (score: number) => score > toBeat,
    add(item: Item) {
      items.splice(items.findLastIndex(({ score }) => score >= item.score) + 1, 0, item);
      items.length = Math.min(items.length, count);
      toBeat = items[count - 1]?.score ?? -Infinity;
    },
  };
}
