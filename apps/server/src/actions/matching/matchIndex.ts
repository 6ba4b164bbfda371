import {
  compareBeforeDistance,
  isAskedFor,
  LIMITS,
  matchOrders,
  ROUNDING_KM,
  straightLineKm,
  suits,
  type Candidate,
  type Capacity,
  type Match,
  type OpenOrderSort,
  type OpenOrdersQuery,
  type Point,
  type Rank,
} from "@ride-cargo/core";
import { around } from "geokdbush";
import KDBush from "kdbush";

const POINTS_IN_A_LEAF = 16;
/** The tree wraps a longer distance round the globe. */
const HALF_THE_GLOBE_KM = 20_000;
/** Looked at beyond the cut, so that a few orders at one address seldom need a second search. */
const SPARE = 4;

/** Orders that only their distance ranks. The tree is built when it is next searched. */
class Tier<T extends Candidate> {
  readonly orders: T[] = [];
  private tree: KDBush | null = null;

  constructor(readonly rank: Rank) {}

  add(order: T) {
    this.orders.push(order);
    this.tree = null;
  }

  remove(order: T) {
    this.orders.splice(this.orders.indexOf(order), 1);
    this.tree = null;
  }

  nearest({ lat, lng }: Point, count: number, km: number, isWanted: (order: T) => boolean) {
    const { orders } = this;
    if (!this.tree) {
      this.tree = new KDBush(orders.length, POINTS_IN_A_LEAF);
      for (const { pickup } of orders) this.tree.add(pickup.lng, pickup.lat);
      this.tree.finish();
    }
    const orderAt = (place: number) => orders[place] as T;
    return around(this.tree, lng, lat, count, km, (place) => isWanted(orderAt(place))).map(orderAt);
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
    const farthestKm = Math.min(query.radiusKm, reachKm) + ROUNDING_KM;
    const searchKm = farthestKm < HALF_THE_GLOBE_KM ? farthestKm : Infinity;

    /** Widens the search until nothing unseen could make the cut. */
    function bestOf(tier: Tier<T>, room: number) {
      for (let count = room + SPARE; ; count *= 4) {
        const seen = tier.nearest(query, count, searchKm, isWanted);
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
