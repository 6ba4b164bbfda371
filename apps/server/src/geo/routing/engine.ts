// The one place that calls Valhalla.
import { pointSchema, type Point } from "@ride-cargo/core";
import { Actor } from "@valhallajs/valhallajs";
import { z } from "zod";
import { REACH, valhallaConfig } from "./config";

export interface Trip {
  metres: number;
  /** On empty roads. */
  seconds: number;
  polyline: string;
}

const UNCONNECTED_ROADS = 442;
/** Too long, in unconnected regions, or no road near a point. */
const NO_ROUTE = [154, 170, 171, UNCONNECTED_ROADS];

const failureSchema = z.object({ code: z.number() });
const replySchema = z.object({
  routes: z.tuple([z.object({ distance: z.number(), duration: z.number(), geometry: z.string() })]),
});

// The binding files each thread's state under its Actor's memory address. Were an Actor
// collected, a later one at the same address would answer from the old graph.
const actors = new Map<string, Actor>();

function actorFor(graphDir: string): Actor {
  const actor = actors.get(graphDir) ?? new Actor(valhallaConfig(graphDir, ""));
  actors.set(graphDir, actor);
  return actor;
}

/** The trip, or Valhalla's code for why there is none. */
async function ask(graphDir: string, ends: Point[], reach: number): Promise<Trip | number> {
  // Valhalla would wrap a longitude of 367 round the globe.
  const locations = ends
    .map((point) => pointSchema.parse(point))
    .map(({ lat, lng }) => ({
      lat,
      lon: lng,
      minimum_reachability: reach,
      search_filter: { exclude_ferry: true },
    }));
  try {
    const reply = await actorFor(graphDir).route({
      locations,
      costing: "auto",
      directions_type: "none",
      // Only this format honours precision 5.
      format: "osrm",
      shape_format: "polyline5",
    });
    const [{ distance, duration, geometry }] = replySchema.parse(reply).routes;
    return { metres: distance, seconds: duration, polyline: geometry };
  } catch (error) {
    const code = failureSchema.safeParse(error).data?.code;
    if (code !== undefined && NO_ROUTE.includes(code)) return code;
    throw error;
  }
}

export async function findTrip(graphDir: string, from: Point, to: Point): Promise<Trip | null> {
  let answer = await ask(graphDir, [from, to], REACH.usual);
  // A point may lie in a big gated estate or port. Looking past one is too slow to do every time.
  if (answer === UNCONNECTED_ROADS) answer = await ask(graphDir, [from, to], REACH.thorough);
  return typeof answer === "number" ? null : answer;
}
