import type { Point } from "@ride-cargo/core";
import CheapRuler from "cheap-ruler";
import type { Query, Term } from "./query";
import { countIn, rarity, SLOTS, type WordIndex } from "./wordIndex";

export interface Match {
  entryId: number;
  /** The share of the typed text that is explained, plus the smaller amounts below. */
  score: number;
  /** Masks of the typed words found in the name, and found anywhere. */
  inName: number;
  explained: number;
}

const CANDIDATES = 60;
/** For a name that was typed in full. */
const COMPLETENESS = 0.22;
/** The most that distance can cost: less than a prefix or a typo does. */
const REMOTENESS = 0.08;
const HALF_REMOTE_KM = 4;
const CONTEXT_QUALITY = 0.85;
/** For finding just a part of what was typed as one word. */
const FRAGMENT_PENALTY = 0.3;
/** Less of the typed words explained than this is no match. */
const LEAST_EXPLAINED = 0.4;

export const weightOf = (words: Query["words"]) =>
  words.reduce((sum, { weight }) => sum + weight, 0);

/** Pairs typed words with the words of every name at once, surest readings first. */
export function createRanking(index: WordIndex) {
  const { inNames, inContext, entryIds, lats, lngs, prominence, weights } = index;
  const count = entryIds.length;
  // One value for each spelling, reused by every search.
  const inName = new Int32Array(count);
  const explained = new Int32Array(count);
  const slotsTaken = new Int32Array(count);
  const gains = new Float32Array(count);
  const covered = new Float32Array(count);

  function explain(spelling: number, mask: number, gain: number) {
    explained[spelling] = (explained[spelling] ?? 0) | mask;
    gains[spelling] = (gains[spelling] ?? 0) + gain;
  }

  function matchNames({ from, to, mask, quality, gain, part }: Term) {
    for (let word = from; word < to; word++) {
      const cover = quality * rarity(countIn(inNames, word, word + 1), count);
      for (let at = inNames.starts[word] ?? 0; at < (inNames.starts[word + 1] ?? 0); at++) {
        const item = inNames.items[at] ?? 0;
        const spelling = Math.floor(item / SLOTS);
        const slot = 1 << (item % SLOTS);
        const taken = slotsTaken[spelling] ?? 0;
        if (taken & slot || (explained[spelling] ?? 0) & mask) continue;
        if (part && !(taken & (slot >>> 1) && (explained[spelling] ?? 0) & (mask >>> 1))) continue;
        slotsTaken[spelling] = taken | slot;
        covered[spelling] = (covered[spelling] ?? 0) + cover;
        explain(spelling, mask, gain);
      }
    }
  }

  function matchContext({ from, to, mask, gain }: Term) {
    for (let at = inContext.starts[from] ?? 0; at < (inContext.starts[to] ?? 0); at++) {
      const spelling = inContext.items[at] ?? 0;
      const found = explained[spelling] ?? 0;
      if (found && !(found & mask)) explain(spelling, mask, gain * CONTEXT_QUALITY);
    }
  }

  return ({ words, terms }: Query, near: Point | null): Match[] => {
    for (const tally of [explained, slotsTaken, gains, covered]) tally.fill(0);
    terms.forEach(matchNames);
    inName.set(explained);
    terms.filter(({ part }) => part === undefined).forEach(matchContext);

    const total = weightOf(words);
    const proper = words.filter(({ role }) => role === "word");
    const needed = proper.length > 0 ? proper : words;
    const neededMask = needed.reduce((all, { mask }) => all | mask, 0);
    const leastGain = weightOf(needed) * LEAST_EXPLAINED;
    const ruler = new CheapRuler(near?.lat ?? 0);
    const best: Match[] = [];
    for (let spelling = 0; spelling < count; spelling++) {
      const gain = gains[spelling] ?? 0;
      const named = inName[spelling] ?? 0;
      if (!(named & neededMask) || gain < leastGain) continue;
      const completeness = (covered[spelling] ?? 0) / (weights[spelling] ?? 1);
      let score = gain / total + COMPLETENESS * completeness + (prominence[spelling] ?? 0);
      const toBeat = best[CANDIDATES - 1]?.score ?? -Infinity;
      if (score <= toBeat) continue;

      const found = explained[spelling] ?? 0;
      if (words.some(({ mask }) => found & mask && ~found & mask)) score -= FRAGMENT_PENALTY;
      if (near) {
        const km = ruler.distance([near.lng, near.lat], [lngs[spelling] ?? 0, lats[spelling] ?? 0]);
        score -= (REMOTENESS * km) / (km + HALF_REMOTE_KM);
      }
      if (score <= toBeat) continue;
      const match = { entryId: entryIds[spelling] ?? 0, score, inName: named, explained: found };
      best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, match);
      best.length = Math.min(best.length, CANDIDATES);
    }
    return best;
  };
}
