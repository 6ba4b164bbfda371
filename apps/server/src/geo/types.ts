import type { Bounds, Place, Point, Route, TileAddress } from "@ride-cargo/core";

export interface Roads {
  /** Null when no road joins the points. Durations include the traffic factor. */
  route(from: Point, to: Point): Promise<Route | null>;
  /** An uncompressed vector tile, empty where there are no roads. */
  tile(address: TileAddress): Promise<Uint8Array>;
}

export interface Places {
  /** Best match first; `near` favours closer places. */
  search(text: string, near: Point | null): Promise<Place[]>;
  /** A label for any point on Earth, which keeps the point asked for. */
  reverse(point: Point): Promise<Place>;
}

/** Everything the server knows about its region. Tests pass a stand-in. */
export interface Geo extends Roads, Places {
  area: { name: string; center: Point; bounds: Bounds };
  close(): Promise<void>;
}

/** Reports a step of a region build in words fit for the operator's terminal. */
export type ProgressListener = (message: string) => void;
