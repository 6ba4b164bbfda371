// Valhalla's searches: for one trip, and for the times of several.
import { z } from "zod";
import type { RoutedVehicle } from "../types";
import { LEAP_YEAR, type DayOfYear } from "./closures";
import { osrmStepSchema, type OsrmStep } from "./steps";
import { actorFor, toValhalla, type Location } from "./valhalla";
import { CAR, costingOf } from "./vehicles";

export interface Conditions {
  vehicle: RoutedVehicle;
  /** Without one, no road is closed for the season. */
  day?: DayOfYear;
}

export interface TripTime {
  metres: number;
  /** On empty roads. */
  seconds: number;
}

export interface Trip extends TripTime {
  polyline: string;
  /** Empty unless asked for. */
  steps: OsrmStep[];
}

/** Too long, in unconnected regions, no road near a point, or no way between the roads. */
const noRouteSchema = z.object({ code: z.literal([154, 170, 171, 442]) });

const routeReplySchema = z.object({
  routes: z.tuple([
    z.object({
      distance: z.number(),
      duration: z.number(),
      geometry: z.string(),
      legs: z.tuple([z.object({ steps: z.array(osrmStepSchema) })]),
    }),
  ]),
});

const oneRow = z.tuple([z.array(z.number().nullable())]);
const matrixReplySchema = z.object({
  sources_to_targets: z.object({ distances: oneRow, durations: oneRow }),
});

const SAME_TIME_THROUGHOUT = 3;

const toOptions = ({ vehicle, day }: Conditions) => ({
  ...costingOf(vehicle),
  ...(day && { date_time: { type: SAME_TIME_THROUGHOUT, value: `${LEAP_YEAR}-${day}T12:00` } }),
});

function nullIfNoRoute(error: unknown) {
  if (noRouteSchema.safeParse(error).success) return null;
  throw error;
}

export async function findTrip(
  graphDir: string,
  from: Location,
  to: Location,
  options: Conditions & { withSteps?: boolean } = { vehicle: CAR },
): Promise<Trip | null> {
  const query = {
    locations: [from, to].map(toValhalla),
    ...toOptions(options),
    directions_type: options.withSteps ? "instructions" : "none",
    language: "en-US",
    // Only this format honours precision 5.
    format: "osrm",
    shape_format: "polyline5",
  };
  const reply = await actorFor(graphDir).route(query).catch(nullIfNoRoute);
  if (!reply) return null;
  const [{ distance, duration, geometry, legs }] = routeReplySchema.parse(reply).routes;
  return { metres: distance, seconds: duration, polyline: geometry, steps: legs[0].steps };
}

/**
 * One search outwards from `from`, for `withinMetres` of road. Every target must have a road for the
 * vehicle: Valhalla answers for none of them otherwise.
 */
export async function findTripTimes(
  graphDir: string,
  from: Location,
  targets: Location[],
  options: Conditions & { withinMetres: number },
): Promise<(TripTime | null)[]> {
  const query = {
    sources: [toValhalla(from)],
    targets: targets.map(toValhalla),
    ...toOptions(options),
    expansion_max_distance: Math.round(options.withinMetres),
    verbose: false,
  };
  const reply = await actorFor(graphDir).matrix(query).catch(nullIfNoRoute);
  if (!reply) return targets.map(() => null);
  const { distances, durations } = matrixReplySchema.parse(reply).sources_to_targets;
  return distances[0].map((km, i) => {
    const seconds = durations[0][i] ?? null;
    return km === null || seconds === null ? null : { metres: km * 1000, seconds };
  });
}
