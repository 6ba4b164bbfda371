import { readKind } from "../text/kinds";
import type { Finder } from "./finder";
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
  return rank
    .byKind(typed.kind, readQuery(typed.rest), near, MOST_OF_A_KIND)
    .map(({ entryId, score }) => ({
      place: store.entry(entryId),
      score: lead + score,
    }));
};
