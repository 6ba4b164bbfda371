import { straightLineKm, type Point } from "@ride-cargo/core";
import { cheapest, groupBy } from "../collections";
import { finderOf } from "../nearby";
import { middleOf } from "../shapes";

export type Cluster<Item> = [Item, ...Item[]];

/** Groups items that share a key and are linked by gaps of at most `gapKm`. */
export function* clustersOf<Item extends Point>(
  items: Item[],
  keyOf: (item: Item) => string,
  gapKm: number,
  pointsOf: (item: Item) => Point[] = (item) => [item],
): Generator<Cluster<Item>> {
  for (const group of groupBy(items, keyOf).values()) {
    if (group.length === 1) {
      yield group as Cluster<Item>;
      continue;
    }
    const pointsNear = finderOf(
      group.flatMap((item) => pointsOf(item).map(({ lat, lng }) => ({ lat, lng, item }))),
    );
    const left = new Set(group);
    for (const first of left) {
      left.delete(first);
      const cluster: Cluster<Item> = [first];
      for (const member of cluster) {
        if (left.size === 0) break;
        for (const point of pointsOf(member)) {
          for (const { item } of pointsNear(point, Infinity, gapKm, ({ item }) => left.has(item))) {
            if (left.delete(item)) cluster.push(item);
          }
        }
      }
      yield cluster;
    }
  }
}

/** The most central of the members with the lowest `drawbackOf`. */
export function representativeOf<Item extends Point>(
  cluster: Cluster<Item>,
  drawbackOf: (item: Item) => number = () => 0,
) {
  const middle = middleOf(cluster);
  const costOf = (item: Item) => drawbackOf(item) * 1e5 + straightLineKm(item, middle);
  return cheapest(cluster, costOf) ?? cluster[0];
}
