import { searchTextOf, type Point, type SearchResult } from "@ride-cargo/core";
import { namePoint } from "../reverse";
import type { Store } from "../store";
import { looksLikeCoordinates, readCoordinates } from "../text/coordinates";
import { findJunctions } from "./findJunctions";
import { findKind } from "./findKind";
import { findNames } from "./findNames";
import { findPostcodes } from "./findPostcodes";
import { createQueryReader } from "./query";
import { createRanking } from "./ranking";
import { byScore } from "./scores";
import { createVocabulary } from "./vocabulary";

const MOST_RESULTS = 8;
/** Results this far behind the best one are noise. */
const SCORE_SPREAD = 0.5;

export function createSearch(store: Store) {
  const readQuery = createQueryReader(createVocabulary(store.words));
  const rank = createRanking(store.words);

  return (typed: string, position: Point | null): SearchResult[] => {
    const near = position ?? store.centre;
    const text = searchTextOf(typed);
    const point = readCoordinates(text, near);
    if (point) return [namePoint(point, store)];
    if (looksLikeCoordinates(text)) return [];

    const results = [findNames, findJunctions, findPostcodes, findKind]
      .flatMap((find) => find(text, { store, readQuery, rank, near }))
      .sort(byScore);
    const leastScore = (results[0]?.score ?? 0) - SCORE_SPREAD;
    const byLabel = new Map<string, SearchResult>();
    for (const { place, score } of results) {
      if (score >= leastScore && !byLabel.has(place.label)) byLabel.set(place.label, place);
    }
    return [...byLabel.values()].slice(0, MOST_RESULTS);
  };
}
