import type { Place, Point, SearchResult } from "@ride-cargo/core";

export interface Places {
  /** Best match first; `near` favours closer places. */
  search(text: string, near: Point | null): Promise<SearchResult[]>;
  /** A label for any point on Earth, which keeps the point asked for. */
  reverse(point: Point): Promise<Place>;
}

export interface PlaceIndex extends Places {
  /** Where to look for each stop's road: its own street, an airport's terminal, or where it is. */
  accessPoints(stops: Point[]): Promise<Point[]>;
  close(): Promise<void>;
}
