import { z } from "zod";
import { clientTime, urlNumber } from "../fields/scalars";
import { LIMITS } from "../limits";
import { latitude, longitude, pointSchema, type Point } from "./place";
import { headingField } from "./presence";

const pointPair = z
  .string("Give the point as lat,lng")
  .transform((pair): unknown => pair.split(","))
  .pipe(z.tuple([urlNumber(latitude), urlNumber(longitude)], "Give the point as lat,lng"))
  .transform(([lat, lng]): Point => ({ lat, lng }));

export const toPointPair = ({ lat, lng }: Point) => `${lat},${lng}`;
export const toPointPairs = (points: Point[]) => points.map(toPointPair).join(";");

const urlFlag = z
  .enum(["true", "false"])
  .transform((flag) => flag === "true")
  .optional();

export const routeQuerySchema = z.object({
  from: pointPair,
  to: pointPair,
  at: clientTime.optional().describe("When the trip starts, if not now"),
  steps: urlFlag.describe("Turn by turn, for the caller's vehicle"),
  fromStop: urlFlag.describe("With steps, `from` is a pickup and not where the driver is"),
  heading: urlNumber(headingField)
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

const TARGETS_RULE = `Give at most ${LIMITS.routeTimeTargets} points, as lat,lng;lat,lng`;

export const routeTimesQuerySchema = z.object({
  from: pointPair,
  to: z
    .string(TARGETS_RULE)
    .transform((pairs) => pairs.split(";"))
    .pipe(z.array(pointPair).max(LIMITS.routeTimeTargets, TARGETS_RULE)),
});
export type RouteTimesQuery = z.output<typeof routeTimesQuerySchema>;
