import { z } from "zod";
import { performanceReportSchema } from "../../schemas/performance";
import type { Endpoint } from "../endpoint";

export const MONITORING_ENDPOINTS = {
  health: {
    method: "GET",
    path: "/health",
    summary: "Whether database, routing and search are ready",
    guest: true,
    status: 200,
    response: z.object({ status: z.literal("ok") }),
  },
  reportPerformance: {
    method: "POST",
    path: "/performance",
    summary: "Log start-up time and slow or failed calls",
    guest: true,
    body: performanceReportSchema,
    status: 204,
    rate: { user: 20, address: 600 },
    anonymous: true,
  },
} as const satisfies Record<string, Endpoint>;
