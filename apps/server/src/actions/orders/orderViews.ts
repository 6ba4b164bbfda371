/** What each kind of reader sees of an order. */
import {
  fromCents,
  isJob,
  overdueTime,
  type Order,
  type Role,
  type VehicleCard,
} from "@ride-cargo/core";
import { toTimestamp, toTimestampOrNull } from "../../services/clock";
import type { OrderDetails } from "../../storage/orderDetails";
import { stopsOf } from "../../storage/orders";
import type { OrderRow, WithdrawalRow } from "../../storage/tables";
import { averageRating } from "../accounts/accountViews";

export function roleIn(order: OrderRow, userId: string): Role | null {
  if (order.customerId === userId) return "customer";
  return order.providerId === userId ? "provider" : null;
}

function expiryOf({ status, dueAt, statusAt }: OrderRow) {
  if (status === "open") return dueAt;
  return status === "expired" ? statusAt : null;
}

export const overdueTimeOf = ({ status, statusAt, durationMin }: OrderRow) =>
  status === "in_progress" ? overdueTime(statusAt, durationMin) : null;

/** Nothing of who is involved: how an open order looks to providers. The other views add to it. */
export function anonymousView(order: OrderRow): Order {
  const stops = stopsOf(order);
  return {
    id: order.id,
    reference: order.reference,
    kind: order.kind,
    pickup: stops?.pickup ?? null,
    dropoff: stops?.dropoff ?? null,
    distanceKm: order.distanceKm,
    durationMin: order.durationMin,
    passengers: order.passengers,
    cargoDescription: order.cargoDescription,
    cargoWeightKg: order.cargoWeightKg,
    cargoPhotoUrl: order.cargoPhotoUrl,
    scheduledAt: toTimestampOrNull(order.scheduledAt),
    suggestedPrice: fromCents(order.suggestedCents),
    offeredPrice: fromCents(order.offeredCents),
    currency: order.currency,
    comment: order.comment,
    status: order.status,
    createdAt: toTimestamp(order.createdAt),
    updatedAt: toTimestamp(order.updatedAt),
    expiresAt: toTimestampOrNull(expiryOf(order)),
    // The rest is null in nearly every open order, and compresses best in one piece.
    cancelledBy: order.cancelledBy,
    cancelReason: order.cancelReason,
    arrivedAt: toTimestampOrNull(order.arrivedAt),
    overdueAt: toTimestampOrNull(overdueTimeOf(order)),
    reopenedAt: toTimestampOrNull(order.reopenedAt),
    reopenReason: null,
    rating: null,
    customerId: null,
    providerId: null,
    vehicleId: null,
    customer: null,
    provider: null,
    tracking: null,
  };
}

function providerCard(order: OrderDetails): Order["provider"] {
  if (order.providerName === null) return null;
  const ratingCount = order.ratingCount ?? 0;
  return {
    name: order.providerName,
    photoUrl: order.providerPhotoUrl,
    phone: isJob(order.status) ? order.providerPhone : null,
    ratingAvg: averageRating(order.ratingSum ?? 0, ratingCount),
    ratingCount,
    vehicle: order.vehicleCard ? (JSON.parse(order.vehicleCard) as VehicleCard) : null,
  };
}

/** For the order's customer and its provider. */
export const partyView = (order: OrderDetails, readerId: string): Order =>
  Object.assign(anonymousView(order), {
    customerId: order.customerId,
    providerId: order.providerId,
    vehicleId: order.vehicleId,
    reopenReason: readerId === order.customerId ? order.reopenReason : null,
    rating: order.stars === null ? null : { stars: order.stars, comment: order.ratingComment },
    customer: {
      name: order.customerName,
      photoUrl: order.customerPhotoUrl,
      phone: isJob(order.status) ? order.customerPhone : null,
    },
    provider: providerCard(order),
  });

/** The order as its former provider left it, with nothing of what happened later. */
export function withdrawnView(order: OrderDetails, withdrawal: WithdrawalRow): Order {
  const asLeft: OrderDetails = {
    ...order,
    status: "cancelled",
    cancelledBy: "provider",
    cancelReason: withdrawal.reason,
    updatedAt: withdrawal.updatedAt,
    arrivedAt: withdrawal.arrivedAt,
    reopenedAt: withdrawal.reopenedAt,
    providerId: withdrawal.providerId,
    providerName: null,
    vehicleId: null,
    stars: null,
  };
  return partyView(asLeft, withdrawal.providerId);
}
