/** An order as the server shows it. */
import { z } from "zod";
import { timestamp } from "../fields/scalars";
import { pointSchema } from "./place";
import { vehicleCardSchema } from "./vehicle";

export const orderKindSchema = z.enum(["passenger", "cargo"], "Choose passenger or cargo");
export type OrderKind = z.output<typeof orderKindSchema>;

export const orderStatusSchema = z.enum([
  "open",
  "accepted",
  "arrived",
  "in_progress",
  "completed",
  "cancelled",
  "expired",
]);
export type OrderStatus = z.output<typeof orderStatusSchema>;

export const actorSchema = z.enum(["customer", "provider", "system"]);
export type Actor = z.output<typeof actorSchema>;

export const NO_SHOW_REASON = "Customer didn't show";

/** The reasons for withdrawing that the customer is shown. Any other text stays private. */
export const WITHDRAWAL_REASONS = [
  NO_SHOW_REASON,
  "Vehicle problem",
  "Can't get to the pickup",
  "Not as described in the order",
  "Something else came up",
] as const;

const stopSchema = pointSchema.extend({ label: z.string() });

const partySchema = z.object({
  name: z.string(),
  photoUrl: z.string().nullable(),
  phone: z.string().nullable().describe("Only while the job is active"),
});
export type Party = z.output<typeof partySchema>;

const providerCardSchema = partySchema.extend({
  ratingAvg: z.number(),
  ratingCount: z.int(),
  vehicle: vehicleCardSchema.nullable().describe("Null once the provider's data is deleted"),
});
export type ProviderCard = z.output<typeof providerCardSchema>;

const trackingSchema = pointSchema.extend({
  heading: z.int().nullable().describe("Degrees clockwise from north"),
  updatedAt: timestamp,
  stale: z.boolean(),
  etaMin: z.int().nullable(),
  routeId: z.string().nullable().describe("Names the route that the ETA follows"),
});
export type Tracking = z.output<typeof trackingSchema>;

/** The provider's way to their next stop, from where they were when it was found. */
export const trackedRouteSchema = z.object({ routeId: z.string(), polyline: z.string() });
export type TrackedRoute = z.output<typeof trackedRouteSchema>;

export const orderSchema = z.object({
  id: z.string(),
  reference: z.string().describe("A short code to read out"),
  customerId: z.string().nullable(),
  providerId: z.string().nullable(),
  vehicleId: z.string().nullable(),
  kind: orderKindSchema,
  pickup: stopSchema.nullable().describe("Null once the customer's data is deleted"),
  dropoff: stopSchema.nullable().describe("Null once the customer's data is deleted"),
  distanceKm: z.number(),
  durationMin: z.int(),
  passengers: z.int().nullable(),
  cargoDescription: z.string().nullable(),
  cargoWeightKg: z.number().nullable(),
  cargoPhotoUrl: z.string().nullable(),
  scheduledAt: timestamp.nullable(),
  suggestedPrice: z.number(),
  offeredPrice: z.number(),
  currency: z.string(),
  comment: z.string().nullable(),
  status: orderStatusSchema,
  cancelledBy: actorSchema.nullable(),
  cancelReason: z.string().nullable(),
  createdAt: timestamp,
  updatedAt: timestamp.describe("Rises with every change of status"),
  expiresAt: timestamp.nullable().describe("Set while open, and kept once expired"),
  arrivedAt: timestamp.nullable(),
  overdueAt: timestamp.nullable().describe("While in progress: from when its customer may cancel"),
  reopenedAt: timestamp.nullable().describe("When a provider last withdrew"),
  reopenReason: z.string().nullable().describe("Why, if a fixed reason; for the customer alone"),
  rating: z.object({ stars: z.int(), comment: z.string().nullable() }).nullable(),
  customer: partySchema.nullable(),
  provider: providerCardSchema.nullable(),
  tracking: trackingSchema.nullable(),
});
export type Order = z.output<typeof orderSchema>;

const routedOrderSchema = orderSchema.extend({ pickup: stopSchema, dropoff: stopSchema });

/** An order that still has its addresses, as every active one does. */
export type RoutedOrder = z.output<typeof routedOrderSchema>;

export const isRouted = (order: Order): order is RoutedOrder =>
  order.pickup !== null && order.dropoff !== null;

export const openOrderSchema = routedOrderSchema.extend({ pickupDistanceKm: z.number() });
export type OpenOrder = z.output<typeof openOrderSchema>;

export const orderPageSchema = z.object({
  items: z.array(orderSchema),
  nextCursor: z.string().nullable(),
});
export type OrderPage = z.output<typeof orderPageSchema>;
