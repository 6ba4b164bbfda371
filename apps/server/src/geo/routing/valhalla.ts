import { pointSchema, type Point } from "@ride-cargo/core";
import { Actor } from "@valhallajs/valhallajs";
import { valhallaConfig } from "./config";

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

// The binding files each thread's state under its Actor's memory address. Were an Actor
// collected, a later one at the same address would answer from the old graph.
const actors = new Map<string, Actor>();

export function actorFor(graphDir: string): Actor {
  const actor = actors.get(graphDir) ?? new Actor(valhallaConfig(graphDir, ""));
  actors.set(graphDir, actor);
  return actor;
}

export function toValhalla({ lat, lng, ...options }: Location) {
  // Valhalla would wrap a longitude of 367 round the globe.
  pointSchema.parse({ lat, lng });
  return { lat, lon: lng, ...options };
}
