import { routeQuerySchema, routeSchema } from "../../schemas/route";
import type { Endpoint } from "../endpoint";

export const ROUTING_ENDPOINTS = {
  route: {
    method: "GET",
    path: "/route",
    summary: "The road route between two points",
    query: routeQuerySchema,
    status: 200,
    response: routeSchema,
    refusals: ["no_route"],
    rate: { user: 120 },
  },
} as const satisfies Record<string, Endpoint>;
