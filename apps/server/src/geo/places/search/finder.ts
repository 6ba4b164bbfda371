import type { Point } from "@ride-cargo/core";
import type { Store } from "../store";
import type { Query } from "./query";
import type { Ranking } from "./ranking";
import type { Scored } from "./scores";

export interface Search {
  store: Store;
  readQuery(text: string): Query;
  rank: Ranking;
  near: Point | null;
}

/** One way to read the typed text. It finds nothing where that reading doesn't fit. */
export type Finder = (text: string, search: Search) => Scored[];
