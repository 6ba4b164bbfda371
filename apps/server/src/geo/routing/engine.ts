// The one place that calls Valhalla.
import { pointSchema, type Point } from "@ride-cargo/core";
import { Actor } from "@valhallajs/valhallajs";
import { z } from "zod";
import type { DriverPosition } from "../types";
import { osrmStepSchema, type OsrmStep } from "./steps";
import { CAR_COSTING, type Costing } from "./vehicles";
import { REACH, valhallaConfig } from "./config";

export interface Trip {
  metres: number;
  /** On empty roads. */
  seconds: number;
  polyline: string;
  steps: OsrmStep[];
}

const UNCONNECTED_ROADS = 442;
/** Too long, in unconnected regions, or no road near a point. */
const NO_ROUTE = [154, 170, 171, UNCONNECTED_ROADS];

const failureSchema = z.object({ code: z.number() });
const replySchema = z.object({
  routes: z.tuple([
    z.object({
      distance: z.number(),
      duration: z.number(),
      geometry: z.string(),
      legs: z.tuple([z.object({ steps: z.array(osrmStepSchema) })]),
    }),
  ]),
});

// The binding files each thread's state under its Actor's memory address. Were an Actor
// collected, a later one at the same address would answer from the old graph.
const actors = new Map<string, Actor>();

function actorFor(graphDir: string): Actor {
  const actor = actors.get(graphDir) ?? new Actor(valhallaConfig(graphDir, ""));
  actors.set(graphDir, actor);
  return actor;
}

function toLocation(end: Point | DriverPosition, reach: number) {
  // Valhalla would wrap a longitude of 367 round the globe.
  const { lat, lng } = pointSchema.parse(end);
  const heading = "heading" in end ? end.heading : null;
  return {
    lat,
    lon: lng,
    minimum_reachability: reach,
    search_filter: { exclude_ferry: true },
    ...(heading !== null && { heading: Math.floor(heading), heading_tolerance: 45, radius: 25 }),
  };
}

/** The trip, or Valhalla's code for why there is none. */
async function ask(
  graphDir: string,
  ends: Point[],
  reach: number,
  guided?: Costing,
): Promise<Trip | number> {
  const locations = ends.map((end) => toLocation(end, reach));
  try {
    const reply = await actorFor(graphDir).route({
      locations,
      ...(guided ?? CAR_COSTING),
      directions_type: guided ? "instructions" : "none",
      // Only this format honours precision 5.
      format: "osrm",
      shape_format: "polyline5",
    });
    const [{ distance, duration, geometry, legs }] = replySchema.parse(reply).routes;
    return { metres: distance, seconds: duration, polyline: geometry, steps: legs[0].steps };
  } catch (error) {
    const code = failureSchema.safeParse(error).data?.code;
    if (code !== undefined && NO_ROUTE.includes(code)) return code;
    throw error;
  }
}

export async function findTrip(graphDir: string, from: Point, to: Point, guided?: Costing) {
  let answer = await ask(graphDir, [from, to], REACH.usual, guided);
  // A point may lie in a big gated estate or port. Looking past one is too slow to do every time.
  if (answer === UNCONNECTED_ROADS)
    answer = await ask(graphDir, [from, to], REACH.thorough, guided);
  return typeof answer === "number" ? null : answer;
}
