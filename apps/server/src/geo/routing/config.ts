// Valhalla's own config generator needs Python, so the settings that it demands are written out.
import { join } from "node:path";
import { LIMITS } from "@ride-cargo/core";

/** Valhalla's default of 35 km would give a point at sea a route. */
export const SNAP_METRES = 1000;
export const WIDEST_RADIUS_METRES = 200;

/** Road times to stops within this straight distance come from one search. */
export const ONE_SEARCH_METRES = 20_000;
/** Valhalla turns it into the cost at which that search gives up, and sizes its queue by it. */
const MATRIX_METRES = 200_000;

/** Junctions that a road must lead to, and be reached from, to count as part of the network. */
export const REACH = { usual: 50, thorough: 200 };

const LONGEST_TRIP_METRES = 5_000_000;
const GRAPH_CACHE_BYTES_PER_THREAD = 256 * 2 ** 20;
/** Room that each thread keeps between searches; a longer search grows past it. */
const RESERVED_LABELS = 100_000;

const travelLimits = {
  max_distance: LONGEST_TRIP_METRES,
  max_locations: 2,
  max_matrix_distance: MATRIX_METRES,
  max_matrix_location_pairs: LIMITS.routeTimeTargets,
};

const hierarchyLimits = (arterialMetres: number) => ({
  hierarchy_limits: {
    max_up_transitions: { 1: 400, 2: 100 },
    expand_within_distance: { 0: 1e8, 1: arterialMetres, 2: 5000 },
  },
});

export const graphFileIn = (graphDir: string) => join(graphDir, "tiles.tar");
export const timeZoneFileIn = (graphDir: string) => join(graphDir, "timezone.sqlite");

export const valhallaConfig = (graphDir: string, log: "std_out" | "") => ({
  logging: { type: log, color: false },
  mjolnir: {
    tile_dir: graphDir,
    // All threads map this one file. From loose tiles, each would read a copy of its own.
    tile_extract: graphFileIn(graphDir),
    timezone: timeZoneFileIn(graphDir),
    max_cache_size: GRAPH_CACHE_BYTES_PER_THREAD,
    // The default cache indexes the whole globe, in 8 MB a thread.
    use_simple_mem_cache: true,
    include_bicycle: false,
    include_pedestrian: false,
    data_processing: { use_admin_db: false },
  },
  loki: {
    actions: ["route", "sources_to_targets", "locate"],
    use_connectivity: true,
    service_defaults: {
      radius: 0,
      minimum_reachability: REACH.usual,
      search_cutoff: SNAP_METRES,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    source_to_target_algorithm: "timedistancematrix",
    max_reserved_labels_count_dijkstras: RESERVED_LABELS,
    max_reserved_labels_count_astar: RESERVED_LABELS,
    max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
    costmatrix: hierarchyLimits(20_000),
    bidirectional_astar: hierarchyLimits(20_000),
    unidirectional_astar: hierarchyLimits(100_000),
  },
  // Map matching is never called, but the engine won't start without its settings.
  meili: {
    mode: "auto",
    customizable: [],
    default: {
      sigma_z: 4.07,
      gps_accuracy: 5,
      beta: 3,
      max_route_distance_factor: 5,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 2000,
      interpolation_distance: 10,
      search_radius: 50,
      turn_penalty_factor: 0,
    },
    grid: { size: 500, cache_size: 1 },
  },
  service_limits: {
    auto: travelLimits,
    truck: travelLimits,
    pedestrian: {
      ...travelLimits,
      min_multimodal_walking_distance: 1,
      max_multimodal_walking_distance: 10_000,
    },
    skadi: { max_shape: 0, min_resample: 10 },
    isochrone: {
      max_contours: 0,
      max_time_contour: 0,
      max_distance: 0,
      max_locations: 0,
      max_distance_contour: 0,
    },
    trace: {
      max_distance: 0,
      max_gps_accuracy: 0,
      max_search_radius: 0,
      max_shape: 0,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_exclude_polygons_vertices: 0,
    max_reachability: REACH.thorough,
    max_radius: WIDEST_RADIUS_METRES,
    max_timedep_distance: 0,
    max_timedep_distance_matrix: MATRIX_METRES,
    max_alternates: 0,
  },
});
