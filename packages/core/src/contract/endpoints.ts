/** The HTTP API. The server must handle every entry, and clients can call nothing else. */
import { z } from "zod";
import { clientTime, timestamp } from "../fields/scalars";
import { LIMITS } from "../limits";
import * as account from "../schemas/account";
import { openOrderSchema, orderPageSchema, orderSchema } from "../schemas/order";
import * as orders from "../schemas/orderRequests";
import { performanceReportSchema } from "../schemas/performance";
import * as place from "../schemas/place";
import { presenceReportSchema } from "../schemas/presence";
import { newRatingSchema, ratingSchema } from "../schemas/rating";
import { newVehicleSchema, vehicleSchema } from "../schemas/vehicle";
import type { RefusalCode } from "./refusals";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH";
  path: string;
  summary: string;
  /** Needs no token. */
  guest?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Takes a multipart body with one field, `file`. */
  multipart?: true;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType;
  /** Answers with bytes of this type in place of JSON. */
  media?: string;
  /** Beyond those that any call can meet. */
  refusals?: readonly RefusalCode[];
}

// Any text is taken, so that an id that can't exist is "not found" like any other.
const orderAddress = z.object({ id: z.string() });

export const ENDPOINTS = {
  health: {
    method: "GET",
    path: "/health",
    summary: "Whether database, routing and search are ready",
    guest: true,
    status: 200,
    response: z.object({ status: z.literal("ok") }),
  },
  region: {
    method: "GET",
    path: "/region",
    summary: "The area served",
    guest: true,
    status: 200,
    response: place.regionSchema,
  },
  tile: {
    method: "GET",
    path: "/tiles/:z/:x/:y",
    summary: "A vector tile of the region's roads",
    guest: true,
    params: place.tileAddressSchema,
    status: 200,
    media: "application/vnd.mapbox-vector-tile",
  },
  upload: {
    method: "POST",
    path: "/uploads",
    summary: "Store a JPEG for a photo field",
    guest: true,
    multipart: true,
    status: 201,
    response: z.object({ url: z.string() }),
  },
  photo: {
    method: "GET",
    path: "/uploads/:file",
    summary: "A photo, once attached",
    guest: true,
    params: z.object({ file: z.string() }),
    status: 200,
    media: "image/jpeg",
    refusals: ["not_found"],
  },
  reportPerformance: {
    method: "POST",
    path: "/performance",
    summary: "Log start-up time and slow or failed calls",
    guest: true,
    body: performanceReportSchema,
    status: 204,
  },
  register: {
    method: "POST",
    path: "/auth/register",
    summary: "Create an account",
    guest: true,
    body: account.registrationSchema,
    status: 201,
    response: account.sessionSchema,
    refusals: ["email_taken"],
  },
  signIn: {
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    guest: true,
    body: account.credentialsSchema,
    status: 200,
    response: account.sessionSchema,
    refusals: ["wrong_credentials"],
  },
  signOut: {
    method: "POST",
    path: "/auth/logout",
    summary: "Revoke this token",
    status: 204,
  },
  forgotPassword: {
    method: "POST",
    path: "/auth/forgot",
    summary: "Mail a reset code",
    guest: true,
    body: account.forgottenPasswordSchema,
    status: 202,
    refusals: ["mail_unavailable"],
  },
  resetPassword: {
    method: "POST",
    path: "/auth/reset",
    summary: "Set a new password and sign out every device",
    guest: true,
    body: account.passwordResetSchema,
    status: 204,
  },
  me: {
    method: "GET",
    path: "/me",
    summary: "The signed-in account",
    status: 200,
    response: account.meSchema,
  },
  changeMe: {
    method: "PATCH",
    path: "/me",
    summary: "Change the account or its mode",
    body: account.profileChangeSchema,
    status: 200,
    response: account.meSchema,
    refusals: ["forbidden", "email_taken"],
  },
  takings: {
    method: "GET",
    path: "/me/takings",
    summary: "Jobs completed since a time, and their sum",
    query: z.object({ since: clientTime }),
    status: 200,
    response: account.takingsSchema,
  },
  requestDeletion: {
    method: "POST",
    path: "/me/deletion",
    summary: "Close the account and have its data removed",
    status: 200,
    response: z.object({ deletionRequestedAt: timestamp }),
    refusals: ["active_order"],
  },
  submitVehicle: {
    method: "POST",
    path: "/vehicles",
    summary: "Add or replace the account's vehicle",
    body: newVehicleSchema,
    status: 201,
    response: vehicleSchema,
    refusals: ["active_job"],
  },
  searchPlaces: {
    method: "GET",
    path: "/places",
    summary: "Find addresses, streets and places",
    query: place.placeSearchSchema,
    status: 200,
    response: z.array(place.placeSchema),
  },
  namePoint: {
    method: "GET",
    path: "/places/reverse",
    summary: "Label a point",
    query: place.pointQuerySchema,
    status: 200,
    response: place.placeSchema,
  },
  route: {
    method: "GET",
    path: "/route",
    summary: "The road route between two points",
    query: place.routeQuerySchema,
    status: 200,
    response: place.routeSchema,
    refusals: ["no_route"],
  },
  placeOrder: {
    method: "POST",
    path: "/orders",
    summary: "Place an order; 200 when its key is repeated",
    headers: z.looseObject({
      "idempotency-key": z.string().min(1).max(LIMITS.shortText).optional(),
    }),
    body: orders.newOrderSchema,
    status: 201,
    response: orderSchema,
    refusals: ["no_route", "active_order", "key_reused"],
  },
  history: {
    method: "GET",
    path: "/orders",
    summary: "The account's orders and jobs, newest first",
    query: orders.historyQuerySchema,
    status: 200,
    response: orderPageSchema,
  },
  openOrders: {
    method: "GET",
    path: "/orders/open",
    summary: "Open orders that fit the provider's vehicle",
    query: orders.openOrdersQuerySchema,
    status: 200,
    response: z.array(openOrderSchema),
    refusals: ["forbidden", "offline"],
  },
  order: {
    method: "GET",
    path: "/orders/:id",
    summary: "One order; 410 tells other providers why it is gone",
    params: orderAddress,
    status: 200,
    response: orderSchema,
    refusals: ["not_found", "already_taken", "cancelled", "expired"],
  },
  acceptOrder: {
    method: "POST",
    path: "/orders/:id/accept",
    summary: "Take an open order",
    params: orderAddress,
    status: 200,
    response: orderSchema,
    refusals: [
      "forbidden",
      "not_found",
      "withdrawn",
      "already_taken",
      "cancelled",
      "expired",
      "active_job",
      "offline",
      "does_not_fit",
      "too_far",
    ],
  },
  changeStatus: {
    method: "POST",
    path: "/orders/:id/status",
    summary: "Take a job step, or cancel",
    params: orderAddress,
    body: orders.statusChangeSchema,
    status: 200,
    response: orderSchema,
    refusals: ["forbidden", "not_found", "bad_transition"],
  },
  reportPresence: {
    method: "PUT",
    path: "/presence",
    summary: "Report being online, and where",
    body: presenceReportSchema,
    status: 204,
    refusals: ["forbidden"],
  },
  rateTrip: {
    method: "POST",
    path: "/ratings",
    summary: "Rate a completed order; 200 on an identical repeat",
    body: newRatingSchema,
    status: 201,
    response: ratingSchema,
    refusals: ["forbidden", "not_found", "already_rated", "not_completed"],
  },
} as const satisfies Record<string, Endpoint>;
