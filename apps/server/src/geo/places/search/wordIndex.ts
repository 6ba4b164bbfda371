// An inverted index in flat arrays. Its unit is the spelling: one way to write one name of an entry.
import type { Point } from "@ride-cargo/core";
import { addTo, unique } from "../collections";
import { spellingsOf } from "../text/words";

export interface Findable extends Point {
  /** The main name first. */
  names: string[];
  context: string[];
  prominence: number;
}

/** Word number n owns the items from `starts[n]` up to `starts[n + 1]`. */
export interface Postings {
  starts: Uint32Array;
  items: Uint32Array;
}

export interface WordIndex {
  /** Sorted, so that the words with one prefix lie together. */
  words: string[];
  /** Items are spelling × SLOTS + the word's position in it. */
  inNames: Postings;
  /** Items are spellings. */
  inContext: Postings;
  /** These have one value for each spelling. */
  entryIds: Uint32Array;
  lats: Float32Array;
  lngs: Float32Array;
  prominence: Float32Array;
  /** The summed rarity of the spelling's words. */
  weights: Float32Array;
}

/** A name's words are tracked as the bits of one integer. */
export const SLOTS = 32;
const OTHER_NAME_PENALTY = 0.03;

export const countIn = ({ starts }: Postings, from: number, to: number) =>
  (starts[to] ?? 0) - (starts[from] ?? 0);

/** How much a word with that many uses says about which place is meant: "street" says little. */
export const rarity = (uses: number, spellings: number) =>
  1 + Math.max(0, Math.log((spellings + 1) / (uses + 1)));

function toPostings(words: string[], lists: Map<string, number[]>): Postings {
  const starts = new Uint32Array(words.length + 1);
  let total = 0;
  words.forEach((word, id) => (starts[id + 1] = total += lists.get(word)?.length ?? 0));
  const items = new Uint32Array(total);
  words.forEach((word, id) => items.set(lists.get(word) ?? [], starts[id]));
  return { starts, items };
}

export function buildWordIndex(findables: Iterable<Findable>): WordIndex {
  const inNames = new Map<string, number[]>();
  const inContext = new Map<string, number[]>();
  const rows: (Point & { entryId: number; prominence: number })[] = [];
  let entryId = 0;
  for (const { lat, lng, names, context, prominence } of findables) {
    const byName = names.map(spellingsOf);
    const contextWords = unique(context).filter(Boolean);
    for (const spelling of unique(byName.flat()).filter(Boolean)) {
      const words = spelling.split(" ", SLOTS);
      words.forEach((word, position) => addTo(inNames, word, rows.length * SLOTS + position));
      for (const word of contextWords) addTo(inContext, word, rows.length);
      const penalty = byName[0]?.includes(spelling) ? 0 : OTHER_NAME_PENALTY;
      rows.push({ lat, lng, entryId, prominence: prominence - penalty });
    }
    entryId++;
  }

  const weights = new Float32Array(rows.length);
  for (const items of inNames.values()) {
    for (const item of items) {
      const spelling = Math.floor(item / SLOTS);
      weights[spelling] = (weights[spelling] ?? 0) + rarity(items.length, rows.length);
    }
  }

  const words = unique([...inNames.keys(), ...inContext.keys()]).sort();
  return {
    words,
    inNames: toPostings(words, inNames),
    inContext: toPostings(words, inContext),
    entryIds: Uint32Array.from(rows, (row) => row.entryId),
    lats: Float32Array.from(rows, (row) => row.lat),
    lngs: Float32Array.from(rows, (row) => row.lng),
    prominence: Float32Array.from(rows, (row) => row.prominence),
    weights,
  };
}
