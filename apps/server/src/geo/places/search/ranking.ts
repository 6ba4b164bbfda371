import type { Point } from "@ride-cargo/core";
import { listAt } from "../lists";
import type { Kind } from "../text/kinds";
import { createContextMatcher } from "./contexts";
import { maskOf, weightOf, type Query, type Term } from "./query";
import { COMPLETENESS, createShortlist, remotenessFrom } from "./scores";
import { PROMINENCE, SLOTS, type WordIndex } from "./wordIndex";

export interface Match {
  entryId: number;
  score: number;
  /** Masks of the typed words found in the name, and found anywhere. */
  inName: number;
  explained: number;
}

const CANDIDATES = 60;
const OTHER_NAME_PENALTY = 0.03;
/** For finding just a part of what was typed as one word. */
const FRAGMENT_PENALTY = 0.3;
/** Less of the typed words explained than this is no match. */
const LEAST_EXPLAINED = 0.4;
/** Text such as "s b g k s b" matches half of a large map a little, and mustn't hold others up. */
const MOST_WEAK_MATCHES = 20_000;

/** Whether no word that counts is left over. A country that the map lacks doesn't count. */
export const explainsAll = ({ words }: Query, explained: number) =>
  words.every(({ mask, weight }) => weight === 0 || (explained & mask) === mask);

/** Pairs typed words with the words of every name at once, surest readings first. */
export function createRanking(index: WordIndex) {
  const { inNames, rarities, weights, bearers, lats, lngs, prominence } = index;
  const matchContexts = createContextMatcher(index);
  // One value for each spelling, reused by every search.
  const inName = new Int32Array(weights.length);
  const slotsTaken = new Int32Array(weights.length);
  const gains = new Float32Array(weights.length);
  const covered = new Float32Array(weights.length);
  // Those that hold a typed word, so that a search costs nothing for the rest of a large map.
  const matched = new Int32Array(weights.length);
  let matchCount = 0;

  function forgetMatches() {
    for (let at = 0; at < matchCount; at++) {
      const spelling = matched[at] ?? 0;
      inName[spelling] = slotsTaken[spelling] = gains[spelling] = covered[spelling] = 0;
    }
    matchCount = 0;
  }

  function matchNames({ from, to, mask, quality, gain, part }: Term) {
    for (let word = from; word < to; word++) {
      const cover = quality * (rarities[word] ?? 0);
      for (let at = inNames.starts[word] ?? 0; at < (inNames.starts[word + 1] ?? 0); at++) {
        const item = inNames.items[at] ?? 0;
        const spelling = Math.floor(item / SLOTS);
        const slot = 1 << (item % SLOTS);
        const taken = slotsTaken[spelling] ?? 0;
        const named = inName[spelling] ?? 0;
        if (taken & slot || named & mask) continue;
        if (part && !(taken & (slot >>> 1) && named & (mask >>> 1))) continue;
        if (!named) matched[matchCount++] = spelling;
        slotsTaken[spelling] = taken | slot;
        inName[spelling] = named | mask;
        covered[spelling] = (covered[spelling] ?? 0) + cover;
        gains[spelling] = (gains[spelling] ?? 0) + gain;
      }
    }
  }

  function byName(query: Query, near: Point | null, isWanted?: (entryId: number) => boolean) {
    const { words, terms } = query;
    forgetMatches();
    terms.forEach(matchNames);
    const contexts = matchContexts(query);
    const { anyWords, commonWords, rareWords } = contexts;

    const total = weightOf(words);
    const proper = words.filter(({ role }) => role === "word");
    const needed = proper.length > 0 ? proper : words;
    const neededMask = maskOf(needed);
    const leastGain = weightOf(needed) * LEAST_EXPLAINED;
    const remoteness = remotenessFrom(near);
    const best = createShortlist<Match>(CANDIDATES);
    let contextsRead = 0;
    const boundsFor = (named: number) => ({
      named,
      anyGain: contexts.mostGain(anyWords, named),
      commonGain: contexts.mostGain(commonWords, named),
    });
    let bounds = boundsFor(0);
    const mayWin = (gain: number, score: number, contextGain: number) =>
      gain + contextGain >= leastGain && best.wouldTake(score + contextGain / total);

    /** Most entries are ruled out by the best that they could score, before their context is read. */
    function offerBearers(spelling: number) {
      const named = inName[spelling] ?? 0;
      if (!(named & neededMask)) return;
      const gain = gains[spelling] ?? 0;
      const completeness = (covered[spelling] ?? 0) / (weights[spelling] ?? 1);
      const ofName = gain / total + COMPLETENESS * completeness;
      // Names that follow each other mostly hold the same typed words.
      if (bounds.named !== named) bounds = boundsFor(named);
      const { anyGain, commonGain } = bounds;
      if (!mayWin(gain, ofName + PROMINENCE.town, anyGain)) return;
      const needsRareWord = !mayWin(gain, ofName + PROMINENCE.town, commonGain);

      for (let at = bearers.starts[spelling] ?? 0; at < (bearers.starts[spelling + 1] ?? 0); at++) {
        const bearer = bearers.items[at] ?? 0;
        const entryId = bearer >> 1;
        const rare = (rareWords[entryId] ?? 0) & ~named;
        if ((needsRareWord && !rare) || (isWanted && !isWanted(entryId))) continue;
        const mostGain = rare ? contexts.mostGain(commonWords | rare, named) : commonGain;
        let score = ofName + (prominence[entryId] ?? 0) - (bearer & 1) * OTHER_NAME_PENALTY;
        if (!mayWin(gain, score, mostGain)) continue;
        score -= remoteness(lats[entryId] ?? 0, lngs[entryId] ?? 0);
        if (!mayWin(gain, score, mostGain)) continue;

        contextsRead++;
        const context = contexts.match(entryId, named);
        if (!mayWin(gain, score, context.gain)) continue;
        score += context.gain / total;
        if (words.some(({ mask }) => named & mask && ~named & mask)) score -= FRAGMENT_PENALTY;
        best.add({ entryId, score, inName: named, explained: named | context.mask });
      }
    }

    // Names that hold most of the text go first: they set a score that few of the others can reach.
    const isStrong = (spelling: number) => (gains[spelling] ?? 0) > total / 2;
    for (let at = 0; at < matchCount; at++) {
      const spelling = matched[at] ?? 0;
      if (isStrong(spelling)) offerBearers(spelling);
    }
    contextsRead = 0;
    for (let at = 0; at < matchCount; at++) {
      const spelling = matched[at] ?? 0;
      if (contextsRead > MOST_WEAK_MATCHES) break;
      if (!isStrong(spelling)) offerBearers(spelling);
    }
    return best.items;
  }

  /** The nearest places of a kind whose context holds all of `where`. Scores are 0 or less. */
  function byKind(kind: Kind, where: Query, near: Point | null, count: number) {
    const contexts = matchContexts(where);
    if (!explainsAll(where, contexts.anyWords)) return [];
    const remoteness = remotenessFrom(near);
    const nearest = createShortlist<{ entryId: number; score: number }>(count);
    for (const entryId of listAt(index.ofKind, kind.id)) {
      const score = -remoteness(lats[entryId] ?? 0, lngs[entryId] ?? 0);
      if (nearest.wouldTake(score) && explainsAll(where, contexts.match(entryId, 0).mask)) {
        nearest.add({ entryId, score });
      }
    }
    return nearest.items;
  }

  return { byName, byKind };
}

export type Ranking = ReturnType<typeof createRanking>;
