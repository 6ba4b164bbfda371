import {
  compareBeforeDistance,
  isAskedFor,
  LIMITS,
  matchOrders,
  ROUNDING_KM,
  straightLineKm,
  suits,
  toCartesian,
  type Candidate,
  type Capacity,
  type Cartesian,
  type Match,
  type OpenOrderSort,
  type OpenOrdersQuery,
  type Point,
  type Rank,
} from "@ride-cargo/core";
import FlatQueue from "flatqueue";

/** Looked at beyond the cut, so that a few orders at one address seldom need a second search. */
const SPARE = 4;

/** Orders that only their distance ranks. Up to many thousands, a scan is quicker than a tree. */
class Tier<T extends Candidate> {
  readonly orders: T[] = [];
  /** Each pickup's x, y and z, side by side so that a scan touches few of the orders. */
  private readonly pickups: number[] = [];

  constructor(readonly rank: Rank) {}

  add(order: T) {
    this.orders.push(order);
    this.pickups.push(...toCartesian(order.pickup));
  }

  remove(order: T) {
    const place = this.orders.indexOf(order);
    this.orders.splice(place, 1);
    this.pickups.splice(3 * place, 3);
  }

  /** Nearest first. Some may lie a little beyond `km`. */
  nearest(from: Cartesian, count: number, km: number, isWanted: (order: T) => boolean) {
    const { orders, pickups } = this;
    const [x, y, z] = from;
    const farthestFirst = new FlatQueue<T>();
    let limit = km ** 2;
    for (let place = 0; place < orders.length; place++) {
      const squared =
        (x - (pickups[3 * place] as number)) ** 2 +
        (y - (pickups[3 * place + 1] as number)) ** 2 +
        (z - (pickups[3 * place + 2] as number)) ** 2;
      if (squared >= limit || !isWanted(orders[place] as T)) continue;
      if (farthestFirst.length === count) farthestFirst.pop();
      farthestFirst.push(orders[place] as T, -squared);
      if (farthestFirst.length === count) limit = -(farthestFirst.peekValue() as number);
    }
    const found: T[] = [];
    while (farthestFirst.length > 0) found.push(farthestFirst.pop() as T);
    return found.reverse();
  }
}

/** Gives what `matchOrders` would for all its orders, while showing it only those near the top. */
export class MatchIndex<T extends Candidate> {
  private readonly byId = new Map<string, T>();
  /** Best first. */
  private readonly tiers: Record<OpenOrderSort, Tier<T>[]> = { nearest: [], price: [] };
  private readonly sorts = Object.keys(this.tiers) as OpenOrderSort[];

  values() {
    return [...this.byId.values()];
  }

  /** Replaces any order with the same id. */
  set(order: T) {
    this.delete(order.id);
    this.byId.set(order.id, order);
    for (const sort of this.sorts) this.tierOf(order, sort).add(order);
  }

  delete(id: string) {
    const order = this.byId.get(id);
    if (!order) return;
    this.byId.delete(id);
    for (const sort of this.sorts) {
      const tier = this.tierOf(order, sort);
      tier.remove(order);
      if (tier.orders.length === 0) this.tiers[sort].splice(this.tiers[sort].indexOf(tier), 1);
    }
  }

  match(
    isOffered: (order: T) => boolean,
    vehicle: Capacity,
    position: Point,
    query: OpenOrdersQuery,
  ) {
    const isWanted = (order: T) => suits(order, vehicle, query);
    const reachKm = straightLineKm(query, position) + LIMITS.matchRadiusKm;
    const searchKm = Math.min(query.radiusKm, reachKm) + ROUNDING_KM;
    const from = toCartesian(query);

    /** Widens the search until nothing unseen could make the cut. */
    function bestOf(tier: Tier<T>, room: number) {
      for (let count = room + SPARE; ; count *= 4) {
        const seen = tier.nearest(from, count, searchKm, isWanted);
        // Nearly all are on offer, so that is asked only of the few that the search has found.
        const best = matchOrders(seen.filter(isOffered), vehicle, position, query).slice(0, room);
        const [cut, farthest] = [best[room - 1], seen[count - 1]];
        if (!farthest) return best;
        if (cut && cut.pickupDistanceKm + ROUNDING_KM < straightLineKm(query, farthest.pickup)) {
          return best;
        }
      }
    }

    const matches: Match<T>[] = [];
    for (const tier of this.tiers[query.sort]) {
      if (!isAskedFor(tier.rank, query)) continue;
      matches.push(...bestOf(tier, LIMITS.openOrdersListed - matches.length));
      if (matches.length === LIMITS.openOrdersListed) break;
    }
    return matches;
  }

  private tierOf(order: T, sort: OpenOrderSort) {
    const tiers = this.tiers[sort];
    const place = tiers.findIndex(({ rank }) => compareBeforeDistance(order, rank, sort) <= 0);
    const next = tiers[place];
    if (next && compareBeforeDistance(order, next.rank, sort) === 0) return next;
    const tier = new Tier<T>({ offeredPrice: order.offeredPrice, when: order.when });
    tiers.splice(next ? place : tiers.length, 0, tier);
    return tier;
  }
}
