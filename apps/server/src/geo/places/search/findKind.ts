import { readKind } from "../text/kinds";
import type { Finder } from "./finder";
import { withoutTypos } from "./query";
import { BEFORE_NAMES } from "./scores";

/** Leaves room in the list for places that are named so. */
const MOST_OF_A_KIND = 5;
/** "Hotel Central" is more likely a name than any hotel on Central Street. */
const AFTER_NAMES = 0.9;

/** "pharmacy", "nearest hospital", "supermarket Vaduz". */
export const findKind: Finder = (text, { store, readQuery, rank, near }) => {
  const typed = readKind(text);
  if (!typed) return [];
  const lead = typed.isWhole && !typed.rest ? BEFORE_NAMES : AFTER_NAMES;
  // With a slip in it, the rest is more likely the place's own name than where it is.
  const where = withoutTypos(readQuery(typed.rest));
  return rank.byKind(typed.kind, where, near, MOST_OF_A_KIND).map(({ entryId, score }) => ({
    place: store.entry(entryId),
    score: lead + score,
  }));
};
