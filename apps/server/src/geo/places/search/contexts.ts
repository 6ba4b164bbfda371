import type { Query } from "./query";
import { MOST_WORDS } from "./typedWords";
import type { WordIndex } from "./wordIndex";

/** A word found beside the name says a little less than one in it. */
export const CONTEXT_QUALITY = 0.85;

/** Looks for typed words among an entry's town, district, street and postcode. */
export function createContextMatcher({ words: vocabulary, contexts }: WordIndex) {
  const { starts, items } = contexts;
  // A row for each typed word: how surely it means each word of the index, in per cent.
  const sureness = new Uint8Array(MOST_WORDS * vocabulary.length);

  /** What it gives holds until the next query. */
  return ({ words, terms }: Query) => {
    sureness.fill(0, 0, words.length * vocabulary.length);
    const whole = terms.filter(({ part }) => part === undefined);
    for (const { from, to, mask, quality } of whole.sort((a, b) => a.quality - b.quality)) {
      words.forEach((word, position) => {
        const row = position * vocabulary.length;
        if (word.mask & mask) sureness.fill(Math.round(quality * 100), row + from, row + to);
      });
    }

    /** The typed words that the entry's context adds to those in `explained`, and their gain. */
    return (entryId: number, explained: number) => {
      const [from, to] = [starts[entryId] ?? 0, starts[entryId + 1] ?? 0];
      let [mask, gain, row] = [0, 0, 0];
      for (const word of words) {
        let best = 0;
        for (let at = word.mask & explained ? to : from; at < to; at++) {
          best = Math.max(best, sureness[row + (items[at] ?? 0)] ?? 0);
        }
        if (best > 0) mask |= word.mask;
        gain += (best / 100) * word.weight * CONTEXT_QUALITY;
        row += vocabulary.length;
      }
      return { mask, gain };
    };
  };
}
