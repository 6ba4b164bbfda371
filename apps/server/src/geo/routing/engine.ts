// The one place that calls Valhalla.
import { pointSchema, type Point } from "@ride-cargo/core";
import { Actor } from "@valhallajs/valhallajs";
import { z } from "zod";
import type { RoutedVehicle } from "../types";
import { LEAP_YEAR, type DayOfYear } from "./closures";
import { valhallaConfig } from "./config";
import { osrmStepSchema, type OsrmStep } from "./steps";
import { CAR, costingOf } from "./vehicles";

/** A point, with Valhalla's own options for finding its road. */
export interface Location extends Point {
  minimum_reachability?: number;
  radius?: number;
  search_cutoff?: number;
  node_snap_tolerance?: number;
  heading?: number;
  heading_tolerance?: number;
  display_lat?: number;
  display_lon?: number;
  search_filter?: {
    exclude_tunnel?: true;
    exclude_ferry?: true;
    exclude_restricted?: true;
    min_road_class?: "residential";
  };
}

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

export interface Road {
  /** Its nearest point to the one asked about. */
  point: Point;
  wayId: number;
  inCarPark: boolean;
  /** Junctions that it is reached from and that it leads to, counted up to the reach asked for. */
  reachIn: number;
  reachOut: number;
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

const edgeSchema = z.object({
  correlated_lat: z.number(),
  correlated_lon: z.number(),
  inbound_reach: z.number(),
  outbound_reach: z.number(),
  edge: z.object({ classification: z.object({ use: z.string() }) }),
  edge_info: z.object({ way_id: z.number() }),
});
const locateReplySchema = z.tuple([z.object({ edges: z.array(edgeSchema) })]);

// The binding files each thread's state under its Actor's memory address. Were an Actor
// collected, a later one at the same address would answer from the old graph.
const actors = new Map<string, Actor>();

function actorFor(graphDir: string): Actor {
  const actor = actors.get(graphDir) ?? new Actor(valhallaConfig(graphDir, ""));
  actors.set(graphDir, actor);
  return actor;
}

function toValhalla({ lat, lng, ...options }: Location) {
  // Valhalla would wrap a longitude of 367 round the globe.
  pointSchema.parse({ lat, lng });
  return { lat, lon: lng, ...options };
}

const FURTHEST_ROAD_LATITUDE = 85;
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

/** Nearest first: the roads within the radius, or else the nearest one and the nearest with reach. */
export async function findRoads(
  graphDir: string,
  location: Location,
  vehicle: RoutedVehicle,
): Promise<Road[]> {
  // At the pole Valhalla looks past the edge of its grid, and throws.
  if (Math.abs(location.lat) > FURTHEST_ROAD_LATITUDE) return [];
  const query = { locations: [toValhalla(location)], ...costingOf(vehicle), verbose: true };
  const [{ edges }] = locateReplySchema.parse(await actorFor(graphDir).locate(query));
  return edges.map((edge) => ({
    point: { lat: edge.correlated_lat, lng: edge.correlated_lon },
    wayId: edge.edge_info.way_id,
    inCarPark: ["parking_aisle", "drive_through"].includes(edge.edge.classification.use),
    reachIn: edge.inbound_reach,
    reachOut: edge.outbound_reach,
  }));
}
