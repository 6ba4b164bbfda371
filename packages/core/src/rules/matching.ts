import { LIMITS, TIMING } from "../limits";
import type { OrderKind, OrderStatus } from "../schemas/order";
import type { OpenOrderSort, OpenOrdersQuery, When } from "../schemas/orderRequests";
import type { Point } from "../schemas/place";
import { ROUNDING_KM, straightLineKm } from "./geometry";
import { isInFuture } from "./timing";

export interface Capacity {
  seats: number;
  capacityKg: number;
}

export interface Load {
  kind: OrderKind;
  passengers: number | null;
  cargoWeightKg: number | null;
}

export interface Presence extends Point {
  online: boolean;
  recordedAt: number;
}

/** What ranks an order, whoever is asking. */
export interface Rank {
  offeredPrice: number;
  when: When;
}

export interface Candidate extends Load, Rank {
  id: string;
  pickup: Point;
}

export const fits = (vehicle: Capacity, load: Load) =>
  load.kind === "passenger"
    ? (load.passengers ?? 0) <= vehicle.seats
    : (load.cargoWeightKg ?? 0) <= vehicle.capacityKg;

export const isAvailable = ({ online, recordedAt }: Presence, now: number) =>
  online && now - recordedAt < TIMING.unavailableAfterMs && !isInFuture(recordedAt, now);

export const isWithinReach = (position: Point, pickup: Point) =>
  straightLineKm(position, pickup) <= LIMITS.matchRadiusKm;

/** Why an order can no longer be taken, or null while it can. */
export function whyGone(status: OrderStatus) {
  if (status === "open") return null;
  return status === "cancelled" || status === "expired" ? status : "already_taken";
}

export interface AcceptAttempt {
  order: Load & { pickup: Point; status: OrderStatus };
  vehicle: Capacity;
  presence: Presence | null;
  withdrew: boolean;
  hasJob: boolean;
  now: number;
}

/** The first reason that stops a provider from taking an order. */
export function acceptRefusal({ order, vehicle, presence, withdrew, hasJob, now }: AcceptAttempt) {
  if (withdrew) return "withdrawn";
  const gone = whyGone(order.status);
  if (gone) return gone;
  if (hasJob) return "active_job";
  if (!presence || !isAvailable(presence, now)) return "offline";
  if (!fits(vehicle, order)) return "does_not_fit";
  return isWithinReach(presence, order.pickup) ? null : "too_far";
}

export interface Match<T> {
  order: T;
  pickupDistanceKm: number;
}

export const suits = (load: Load, vehicle: Capacity, { kind }: Pick<OpenOrdersQuery, "kind">) =>
  (!kind || load.kind === kind) && fits(vehicle, load);

export const isAskedFor = (rank: Rank, { when }: Pick<OpenOrdersQuery, "when">) =>
  !when || rank.when === when;

/** Orders for now come first, and then, if asked for, the better paid. */
export const compareBeforeDistance = (a: Rank, b: Rank, sort: OpenOrderSort) =>
  Number(a.when === "later") - Number(b.when === "later") ||
  (sort === "price" ? b.offeredPrice - a.offeredPrice : 0);

/**
 * A provider's open list. `position` is their stored one, which bounds the list whatever point the
 * query names.
 */
export function matchOrders<T extends Candidate>(
  orders: Iterable<T>,
  vehicle: Capacity,
  position: Point,
  query: OpenOrdersQuery,
): Match<T>[] {
  // Most pickups are so near the point that they need no second measuring.
  const surelyReachedKm = LIMITS.matchRadiusKm - straightLineKm(query, position) - ROUNDING_KM;
  const matches: Match<T>[] = [];
  for (const order of orders) {
    if (!isAskedFor(order, query) || !suits(order, vehicle, query)) continue;
    const pickupDistanceKm = straightLineKm(query, order.pickup);
    if (pickupDistanceKm > query.radiusKm) continue;
    if (pickupDistanceKm < surelyReachedKm || isWithinReach(position, order.pickup)) {
      matches.push({ order, pickupDistanceKm });
    }
  }
  // The id keeps orders at one address in the same rows, whichever process answers.
  const bestFirst = (a: Match<T>, b: Match<T>) =>
    compareBeforeDistance(a.order, b.order, query.sort) ||
    a.pickupDistanceKm - b.pickupDistanceKm ||
    (a.order.id < b.order.id ? -1 : 1);
  return matches.sort(bestFirst).slice(0, LIMITS.openOrdersListed);
}
