import { routeStepSchema, type RouteStep } from "@ride-cargo/core";
import { z } from "zod";

export const osrmStepSchema = z.object({
  name: z.string(),
  distance: z.number(),
  duration: z.number(),
  maneuver: z.object({
    type: z
      .string()
      .transform((type) => type.replace("rotary", "roundabout"))
      .pipe(routeStepSchema.shape.type),
    modifier: routeStepSchema.shape.modifier.default(null),
    exit: z.int().nullable().default(null),
    instruction: z.string(),
    location: z.tuple([z.number(), z.number()]),
  }),
});
export type OsrmStep = z.output<typeof osrmStepSchema>;

export const toSteps = (steps: OsrmStep[], trafficFactor: number) =>
  steps.map(({ name, distance, duration, maneuver }): RouteStep => {
    const { type, modifier, exit, instruction, location } = maneuver;
    return {
      type,
      modifier,
      exit,
      street: name || null,
      text: instruction.replace(/\.$/, ""),
      distanceM: Math.round(distance),
      durationSec: Math.round(duration * trafficFactor),
      lat: location[1],
      lng: location[0],
    };
  });
