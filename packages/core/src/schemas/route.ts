import { z } from "zod";
import { clientTime, urlNumber } from "../fields/scalars";
import { latitude, longitude, placeSchema, pointSchema, type Point } from "./place";

const pointPair = z
  .string("Give the point as lat,lng")
  .transform((pair): unknown => pair.split(","))
  .pipe(z.tuple([urlNumber(latitude), urlNumber(longitude)], "Give the point as lat,lng"))
  .transform(([lat, lng]): Point => ({ lat, lng }));

export const toPointPair = ({ lat, lng }: Point) => `${lat},${lng}`;
export const toPointPairs = (points: Point[]) => points.map(toPointPair).join(";");

const HEADING_RULE = "Heading must be 0–359 degrees";
const stopLabel = placeSchema.shape.label.optional();

export const routeQuerySchema = z.object({
  from: pointPair,
  to: pointPair,
  fromLabel: stopLabel.describe("With steps, makes `from` a stop and not the driver's position"),
  toLabel: stopLabel,
  at: clientTime.optional().describe("When the trip starts, if not now"),
  steps: z.enum(["true", "false"]).optional().describe("Turn by turn, for the caller's vehicle"),
  heading: urlNumber(z.number(HEADING_RULE).min(0, HEADING_RULE).lt(360, HEADING_RULE))
    .optional()
    .describe("With steps, the way the vehicle faces, in degrees clockwise from north"),
});
export type RouteQuery = z.output<typeof routeQuerySchema>;

/** A manoeuvre at its point, and the road after it. `type` and `modifier` are OSRM's words. */
export const routeStepSchema = pointSchema.extend({
  type: z.enum([
    "depart",
    "turn",
    "new name",
    "continue",
    "merge",
    "on ramp",
    "off ramp",
    "fork",
    "end of road",
    "roundabout",
    "exit roundabout",
    "notification",
    "arrive",
  ]),
  modifier: z
    .enum([
      "uturn",
      "sharp right",
      "right",
      "slight right",
      "straight",
      "slight left",
      "left",
      "sharp left",
    ])
    .nullable(),
  exit: z.int().nullable().describe("Which exit of a roundabout, from 1"),
  street: z.string().nullable(),
  text: z.string().describe("The instruction, to show and to speak"),
  distanceM: z.number(),
  durationSec: z.number(),
});
export type RouteStep = z.output<typeof routeStepSchema>;

export const routeTimeSchema = z.object({ distanceKm: z.number(), durationMin: z.int() });
export type RouteTime = z.output<typeof routeTimeSchema>;

export const routeSchema = routeTimeSchema.extend({
  polyline: z.string().describe("Encoded polyline, precision 5"),
  steps: z.array(routeStepSchema).optional().describe("If asked for: from depart to arrive"),
});
export type Route = z.output<typeof routeSchema>;
export type GuidedRoute = Route & { steps: RouteStep[] };

const TARGETS_RULE = `Give at most 20 points, as lat,lng;lat,lng`;

export const routeTimesQuerySchema = z.object({
  from: pointPair,
  to: z
    .string(TARGETS_RULE)
    .transform((pairs) => pairs.split(";"))
    .pipe(z.array(pointPair).max(20, TARGETS_RULE)),
});
export type RouteTimesQuery = z.output<typeof routeTimesQuerySchema>;
