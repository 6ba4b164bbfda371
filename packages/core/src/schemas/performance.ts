import { z } from "zod";
import { DAY_MS, LIMITS } from "../limits";

// No free text, so nothing personal can reach the log through it.
const sampleSchema = z.object({
  event: z.enum(["startup", "slow_call", "failed_call"]),
  durationMs: z.int().min(0).max(DAY_MS),
  call: z
    .string()
    .regex(/^[a-zA-Z]{1,40}$/)
    .optional()
    .describe("An operationId of this API"),
  httpStatus: z.int().min(100).max(599).optional(),
});
export type PerformanceSample = z.output<typeof sampleSchema>;

export const performanceReportSchema = z.object({
  platform: z.enum(["ios", "android", "web", "macos", "windows"]),
  samples: z.array(sampleSchema).min(1).max(LIMITS.performanceSamples),
});
