import type {
  Bounds,
  GuidedRoute,
  Point,
  Route,
  RouteTime,
  TileAddress,
  Vehicle,
} from "@ride-cargo/core";
import type { Places } from "./places/types";

/** A pickup or drop-off. It is reached where a vehicle can stop. */
export type Stop = Point;

/** Where a driver is, which may be on any road. */
export type DriverPosition = Point & { heading: number | null };

export type RoutedVehicle = Pick<Vehicle, "type" | "capacityKg">;

export interface RouteOptions {
  /** When the trip starts, in epoch ms, for roads that close by season. Now, if left out. */
  at?: number;
}

export interface VehicleRouteOptions extends RouteOptions {
  vehicle: RoutedVehicle;
}

/** Null stands for no way by road. Durations include the traffic factor. */
export interface Router {
  /** A car's route, which prices are set by. */
  route(from: Stop, to: Stop, options?: RouteOptions): Promise<Route | null>;
  /** One asked for in the `background`, as for an ETA, gives way to those that are not. */
  guidedRoute(
    from: DriverPosition | Stop,
    to: Stop,
    options: VehicleRouteOptions & { background?: boolean },
  ): Promise<GuidedRoute | null>;
  /** One for each stop, in order; or "busy", at once, when routes need the router. */
  routeTimes(
    from: Point,
    stops: Stop[],
    options: VehicleRouteOptions,
  ): Promise<(RouteTime | null)[] | "busy">;
  /** Whether a trip could start or end here. */
  hasRoadNear(point: Point): Promise<boolean>;
}

export interface Roads extends Router {
  /** An uncompressed vector tile, empty where there are no roads. */
  tile(address: TileAddress): Promise<Uint8Array>;
}

/** Everything the server knows about its region. Tests pass a stand-in. */
export interface Geo extends Roads, Places {
  area: { name: string; center: Point; bounds: Bounds };
  close(): Promise<void>;
}

/** Reports a step of a region build in words fit for the operator's terminal. */
export type ProgressListener = (message: string) => void;
