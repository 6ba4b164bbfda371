import type { Point } from "@ride-cargo/core";
import { z } from "zod";
import type { RoutedVehicle } from "../types";
import { actorFor, toValhalla, type Location } from "./valhalla";
import { costingOf } from "./vehicles";

export interface Road {
  /** Its nearest point to the one asked about. */
  point: Point;
  metresAway: number;
  wayId: number;
  twoWay: boolean;
  inCarPark: boolean;
  /** Junctions that it is reached from and that it leads to, counted up to the reach asked for. */
  reachIn: number;
  reachOut: number;
}

const FURTHEST_ROAD_LATITUDE = 85;

const edgeSchema = z.object({
  correlated_lat: z.number(),
  correlated_lon: z.number(),
  inbound_reach: z.number(),
  outbound_reach: z.number(),
  distance: z.number(),
  edge: z.object({ forward: z.boolean(), classification: z.object({ use: z.string() }) }),
  edge_info: z.object({ way_id: z.number() }),
});
const locateReplySchema = z.tuple([z.object({ edges: z.array(edgeSchema) })]);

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
    metresAway: edge.distance,
    wayId: edge.edge_info.way_id,
    twoWay: edges.some(
      (other) =>
        other.edge_info.way_id === edge.edge_info.way_id &&
        other.edge.forward !== edge.edge.forward,
    ),
    inCarPark: ["parking_aisle", "drive_through"].includes(edge.edge.classification.use),
    reachIn: edge.inbound_reach,
    reachOut: edge.outbound_reach,
  }));
}
