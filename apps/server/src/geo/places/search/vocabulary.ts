import { lowerBound } from "../collections";
import { rarity, usesOf, type WordIndex } from "./wordIndex";

/** Word numbers from `from` up to `to`. */
export interface WordRange {
  from: number;
  to: number;
}

const LAST_CHARACTER = "\uffff";

/** Looks words up in the index's sorted list. Each look-up gives one range or none. */
export function createVocabulary(index: WordIndex) {
  const { words, bearers } = index;

  function exactly(word: string): WordRange[] {
    const from = lowerBound(words, word);
    return words[from] === word ? [{ from, to: from + 1 }] : [];
  }

  function startingWith(prefix: string): WordRange[] {
    const from = lowerBound(words, prefix);
    if (!words[from]?.startsWith(prefix)) return [];
    return [{ from, to: lowerBound(words, prefix + LAST_CHARACTER) }];
  }

  function* lettersAfter(prefix: string) {
    let word = words[lowerBound(words, `${prefix}\0`)];
    while (word?.startsWith(prefix)) {
      const letter = word.charAt(prefix.length);
      yield letter;
      word = words[lowerBound(words, prefix + letter + LAST_CHARACTER)];
    }
  }

  /** What was meant if one letter was added, swapped, left out or mistyped. */
  function corrections(word: string) {
    const found = new Set<string>();
    for (let at = 0; at < word.length; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      found.add(head + tail).add(head + tail.charAt(0) + word.charAt(at) + tail.slice(1));
      for (const letter of lettersAfter(head)) {
        found.add(head + letter + word.slice(at)).add(head + letter + tail);
      }
    }
    found.delete(word);
    return [...found];
  }

  function rarityOf(ranges: WordRange[]) {
    const uses = ranges.reduce((sum, { from, to }) => sum + usesOf(index, from, to), 0);
    return rarity(uses, bearers.items.length);
  }

  return { exactly, startingWith, corrections, rarityOf };
}

export type Vocabulary = ReturnType<typeof createVocabulary>;
