import { LIMITS, RHYTHM } from "../limits";
import type { OrderKind, OrderStatus } from "../schemas/order";
import type { OpenOrdersQuery } from "../schemas/orderRequests";
import type { Point } from "../schemas/place";
import { straightLineKm } from "./geometry";

export interface Capacity {
  seats: number;
  capacityKg: number;
}

export interface Load {
  kind: OrderKind;
  passengers: number | null;
  cargoWeightKg: number | null;
}

export interface Sighting extends Point {
  online: boolean;
  recordedAt: number;
}

export interface Candidate extends Load {
  pickup: Point;
  offeredPrice: number;
  scheduledAt: string | number | null;
}

export const fits = (vehicle: Capacity, load: Load) =>
  load.kind === "passenger"
    ? (load.passengers ?? 0) <= vehicle.seats
    : (load.cargoWeightKg ?? 0) <= vehicle.capacityKg;

export const isAvailable = (sighting: Sighting, now: number) =>
  sighting.online && now - sighting.recordedAt < RHYTHM.unavailableAfterMs;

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
  sighting: Sighting | null;
  withdrew: boolean;
  hasJob: boolean;
  now: number;
}

/** The first reason that stops a provider from taking an order. */
export function acceptRefusal({ order, vehicle, sighting, withdrew, hasJob, now }: AcceptAttempt) {
  if (withdrew) return "withdrawn";
  const gone = whyGone(order.status);
  if (gone) return gone;
  if (hasJob) return "active_job";
  if (!sighting || !isAvailable(sighting, now)) return "offline";
  if (!fits(vehicle, order)) return "does_not_fit";
  return isWithinReach(sighting, order.pickup) ? null : "too_far";
}

export interface Match<T> {
  order: T;
  pickupDistanceKm: number;
}

const byDistance = (a: Match<Candidate>, b: Match<Candidate>) =>
  a.pickupDistanceKm - b.pickupDistanceKm;
const byPrice = (a: Match<Candidate>, b: Match<Candidate>) =>
  b.order.offeredPrice - a.order.offeredPrice || byDistance(a, b);
const nowFirst = (a: Match<Candidate>, b: Match<Candidate>) =>
  Number(a.order.scheduledAt !== null) - Number(b.order.scheduledAt !== null);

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
  const matches: Match<T>[] = [];
  for (const order of orders) {
    if ((query.kind && order.kind !== query.kind) || !fits(vehicle, order)) continue;
    const pickupDistanceKm = straightLineKm(query, order.pickup);
    if (pickupDistanceKm <= query.radiusKm && isWithinReach(position, order.pickup)) {
      matches.push({ order, pickupDistanceKm });
    }
  }
  const preferred = query.sort === "price" ? byPrice : byDistance;
  return matches
    .sort((a, b) => nowFirst(a, b) || preferred(a, b))
    .slice(0, LIMITS.openOrdersListed);
}
