import { routeStepSchema, type RouteStep } from "@ride-cargo/core";
import { z } from "zod";

export const osrmStepSchema = z.object({
  name: z.string(),
  ref: z.string().optional(),
  distance: z.number(),
  duration: z.number(),
  maneuver: z.object({
    // A rotary is a roundabout with a name.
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

/** Rounds a series so that its sum stays the rounded sum of what went in. */
function runningRounder() {
  let total = 0;
  return (value: number) => {
    const before = Math.round(total);
    total += value;
    return Math.round(total) - before;
  };
}

/** Valhalla lists names as "E 45/Oscarsleden", and a voice would say "slash". */
const plainText = (instruction: string, street: string) =>
  instruction
    .replace(/\.$/, "")
    .replaceAll("/", ", ")
    .replace(street.replaceAll("/", ", "), () => street);

export function toSteps(steps: OsrmStep[], trafficFactor: number): RouteStep[] {
  const [metres, seconds] = [runningRounder(), runningRounder()];
  return steps.map(({ name, ref, distance, duration, maneuver }) => {
    const { type, modifier, exit, instruction, location } = maneuver;
    const [street = ""] = (name || (ref ?? "")).split("; ");
    const [lng, lat] = location;
    return {
      type,
      modifier,
      exit,
      street: street || null,
      text: plainText(instruction, street),
      distanceM: metres(distance),
      durationSec: seconds(duration * trafficFactor),
      lat,
      lng,
    };
  });
}
