import { straightLineKm, type Point } from "@ride-cargo/core";
import { cheapest, groupBy } from "../collections";
import { indexPoints, nearestIn } from "../nearby";

export type Cluster<Item> = [Item, ...Item[]];

/** Groups items that share a key and are linked by gaps of at most `gapKm`. */
export function clustersOf<Item extends Point>(
  items: Item[],
  keyOf: (item: Item) => string,
  gapKm: number,
  pointsOf: (item: Item) => Point[] = (item) => [item],
): Cluster<Item>[] {
  return [...groupBy(items, keyOf).values()].flatMap((group) => {
    if (group.length === 1) return group.map((item): Cluster<Item> => [item]);
    const owners = group.flatMap((item) => pointsOf(item).map(() => item));
    const index = indexPoints(group.flatMap(pointsOf));
    const left = new Set(group);
    const clusters: Cluster<Item>[] = [];
    for (const first of left) {
      left.delete(first);
      const cluster: Cluster<Item> = [first];
      for (const member of cluster) {
        if (left.size === 0) break;
        const reached = pointsOf(member).flatMap((at) => nearestIn(index, at, Infinity, gapKm));
        for (const owner of reached.map((id) => owners[id])) {
          if (owner && left.delete(owner)) cluster.push(owner);
        }
      }
      clusters.push(cluster);
    }
    return clusters;
  });
}

export const middleOf = (points: Point[]): Point => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
});

/** The most central of the members with the lowest `drawbackOf`. */
export function representativeOf<Item extends Point>(
  cluster: Cluster<Item>,
  drawbackOf: (item: Item) => number = () => 0,
) {
  const middle = middleOf(cluster);
  const costOf = (item: Item) => drawbackOf(item) * 1e5 + straightLineKm(item, middle);
  return cheapest(cluster, costOf) ?? cluster[0];
}
