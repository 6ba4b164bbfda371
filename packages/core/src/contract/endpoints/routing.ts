import { z } from "zod";
import {
  routeQuerySchema,
  routeSchema,
  routeTimeSchema,
  routeTimesQuerySchema,
} from "../../schemas/route";
import type { Endpoint } from "../endpoint";

export const ROUTING_ENDPOINTS = {
  route: {
    method: "GET",
    path: "/route",
    summary: "The road route between two points, with its steps if asked",
    query: routeQuerySchema,
    status: 200,
    response: routeSchema,
    refusals: ["no_route"],
    rate: { user: 120 },
  },
  routeTimes: {
    method: "GET",
    path: "/route/times",
    summary: "Distance and time by road to each of several stops, for the caller's vehicle",
    query: routeTimesQuerySchema,
    status: 200,
    response: z.array(routeTimeSchema.nullable()),
    refusals: ["forbidden"],
    rate: { user: 20 },
  },
} as const satisfies Record<string, Endpoint>;
