import { z } from "zod";
import { clientTime, idempotencyHeaders } from "../../fields/scalars";
import {
  openOrderSchema,
  orderPageSchema,
  orderSchema,
  trackedRouteSchema,
} from "../../schemas/order";
import * as orders from "../../schemas/orderRequests";
import { presenceReportSchema } from "../../schemas/presence";
import { newRatingSchema, ratingSchema } from "../../schemas/rating";
import { takingsByDayQuerySchema, takingsByDaySchema, takingsSchema } from "../../schemas/takings";
import type { Endpoint } from "../endpoint";

// Any text is taken, so that an id that can't exist is "not found" like any other.
const orderAddress = z.object({ id: z.string() });

export const ORDER_ENDPOINTS = {
  placeOrder: {
    method: "POST",
    path: "/orders",
    summary: "Place an order; 200 when its key is repeated",
    headers: idempotencyHeaders,
    body: orders.newOrderSchema,
    status: 201,
    response: orderSchema,
    refusals: ["no_route", "active_order", "key_reused"],
    repeatable: true,
    // Even a refused order runs the router.
    rate: { user: 120 },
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
    etag: true,
  },
  order: {
    method: "GET",
    path: "/orders/:id",
    summary: "One order; 410 tells other providers why it is gone",
    params: orderAddress,
    status: 200,
    response: orderSchema,
    refusals: ["not_found", "already_taken", "cancelled", "expired"],
    conflictStatus: 410,
    etag: true,
  },
  orderRoute: {
    method: "GET",
    path: "/orders/:id/route",
    summary: "The route that the order's ETA follows, for its two parties",
    params: orderAddress,
    status: 200,
    response: trackedRouteSchema,
    refusals: ["not_found", "no_route"],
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
      "rate_limited",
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
    repeatable: true,
  },
  takings: {
    method: "GET",
    path: "/me/takings",
    summary: "Jobs completed since a time, and their sum",
    query: z.object({ since: clientTime }),
    status: 200,
    response: takingsSchema,
  },
  takingsByDay: {
    method: "GET",
    path: "/me/takings/days",
    summary: "Completed jobs and their sum, for each day in a time zone",
    query: takingsByDayQuerySchema,
    status: 200,
    response: takingsByDaySchema,
  },
} as const satisfies Record<string, Endpoint>;
