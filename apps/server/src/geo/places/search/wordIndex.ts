// An inverted index in flat arrays. Words lead to spellings, the ways to write a name, and those to
// the entries that bear it. A name that a hundred towns share is thus matched once.
import type { Lists } from "../lists";

export interface WordIndex {
  /** Sorted, so that the words with one prefix lie together. */
  words: string[];
  /** For each word: how often the words before it are used, in names and contexts. */
  usesBefore: Uint32Array;
  /** For each word: its rarity among names. */
  rarities: Float32Array;
  /** For each word: spelling × SLOTS + the word's position in it. */
  inNames: Lists;
  /** For each word that isn't common: the entries that have it in their context. */
  inContexts: Lists;

  /** For each spelling: the summed rarity of its words. */
  weights: Float32Array;
  /** For each spelling: entry × 2, plus 1 unless it is the entry's main name. */
  bearers: Lists;

  /** For each entry: the words that may be typed beside its name, such as its town and street. */
  contexts: Lists;
  lats: Float32Array;
  lngs: Float32Array;
  prominence: Float32Array;

  /** For each kind of place: its entries. */
  ofKind: Lists;
}

/** A name's words are tracked as the bits of one integer. */
export const SLOTS = 32;

/** A small lead among equal matches: the town before the street before the café of that name. */
export const PROMINENCE = { town: 0.1, district: 0.04, street: 0.04, landmark: 0.04, venue: 0 };

/** A word used by more than this share of the names rules out too few to be worth listing. */
const COMMON_SHARE = 0.05;

/** How often the words from number `from` up to `to` are used. */
export const usesOf = ({ usesBefore }: Pick<WordIndex, "usesBefore">, from: number, to: number) =>
  (usesBefore[to] ?? 0) - (usesBefore[from] ?? 0);

export const isCommon = (
  index: Pick<WordIndex, "usesBefore" | "bearers">,
  from: number,
  to: number,
) => usesOf(index, from, to) > index.bearers.items.length * COMMON_SHARE;

/** How much a word with that many uses says about which place is meant: "street" says little. */
export const rarity = (uses: number, names: number) =>
  1 + Math.max(0, Math.log((names + 1) / (uses + 1)));
