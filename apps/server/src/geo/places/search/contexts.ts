import type { Query } from "./query";
import { MOST_WORDS } from "./typedWords";
import { isCommon, type WordIndex } from "./wordIndex";

/** A word found beside the name says a little less than one in it. */
const CONTEXT_QUALITY = 0.85;

/** Looks for typed words among an entry's town, district, street and postcode. */
export function createContextMatcher(index: WordIndex) {
  const { contexts, inContexts } = index;
  const rowLength = index.words.length;
  // A row for each typed word: how surely it means each word of the index, in per cent.
  const sureness = new Uint8Array(MOST_WORDS * rowLength);
  // For each entry, the typed words that its context holds, but for the common ones.
  const rareWords = new Int32Array(index.lats.length);

  /** What it gives holds until the next query. */
  return ({ words, terms }: Query) => {
    sureness.fill(0, 0, words.length * rowLength);
    rareWords.fill(0);
    let commonWords = 0;
    let anyWords = 0;
    const whole = terms.filter(({ part }) => part === undefined);
    for (const { from, to, mask, quality } of whole.sort((a, b) => a.quality - b.quality)) {
      words.forEach((word, position) => {
        const row = position * rowLength;
        if (word.mask & mask) sureness.fill(Math.round(quality * 100), row + from, row + to);
      });
      if (isCommon(index, from, to)) {
        commonWords |= mask;
        continue;
      }
      const entries = inContexts.items.subarray(inContexts.starts[from], inContexts.starts[to]);
      if (entries.length > 0) anyWords |= mask;
      for (const entryId of entries) rareWords[entryId] = (rareWords[entryId] ?? 0) | mask;
    }

    return {
      rareWords,
      /** The typed words that any entry's context may hold. */
      commonWords,
      /** The typed words that at least one context holds. */
      anyWords: anyWords | commonWords,

      /** The most that the words in `mask` can gain, beside those that are `explained`. */
      mostGain(mask: number, explained: number) {
        let weight = 0;
        for (const word of words)
          if (word.mask & mask && !(word.mask & explained)) weight += word.weight;
        return weight * CONTEXT_QUALITY;
      },

      /** The typed words that the entry's context adds to those `explained`, and their gain. */
      match(entryId: number, explained: number) {
        const possible = commonWords | (rareWords[entryId] ?? 0);
        const found = { mask: 0, gain: 0 };
        let row = -rowLength;
        for (const { mask, weight } of words) {
          row += rowLength;
          if (mask & explained || !(mask & possible)) continue;
          let best = 0;
          for (
            let at = contexts.starts[entryId] ?? 0;
            at < (contexts.starts[entryId + 1] ?? 0);
            at++
          ) {
            best = Math.max(best, sureness[row + (contexts.items[at] ?? 0)] ?? 0);
          }
          if (best > 0) found.mask |= mask;
          found.gain += (best / 100) * weight * CONTEXT_QUALITY;
        }
        return found;
      },
    };
  };
}
