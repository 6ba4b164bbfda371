// Works out which words of the index each typed word can mean, and how surely.
import { cheapest } from "../collections";
import { otherFormsOf } from "../text/abbreviations";
import { readTypedWords, type TypedWord } from "./typedWords";
import type { Vocabulary, WordRange } from "./vocabulary";

/** Sets of typed words are bit masks. A word that may be a compound has a bit for each part. */
export type QueryWord = TypedWord & { mask: number; weight: number };

/** One reading of some of the typed text. */
export interface Term extends WordRange {
  mask: number;
  quality: number;
  /** Quality times the weight of the text read. */
  gain: number;
  /** Set for a part of a compound, which counts only in a name and right after the part before. */
  part?: number;
}

export interface Query {
  words: QueryWord[];
  /** In the order in which they may claim a name's words. */
  terms: Term[];
}

export const weightOf = (words: QueryWord[]) => words.reduce((sum, { weight }) => sum + weight, 0);
export const maskOf = (words: QueryWord[]) => words.reduce((all, { mask }) => all | mask, 0);

type Reading = WordRange & { quality: number };

const QUALITY = {
  exact: 1,
  otherForm: 0.97,
  lastPrefix: 0.78,
  prefix: 0.72,
  typo: 0.62,
  typoInPrefix: 0.52,
};
/** Typing a compound apart, or words together, is a little less sure than typing it as written. */
const RESPACED = 0.96;
const MASK_BITS = 31;
const MOST_PARTS = 4;
const LONGEST_WORD = 40;
/** The share of the rarest word's weight that text other than words has. */
const NUMBER_SHARE = { number: 0.25, suffix: 0.05, postcode: 0.15 };

export const withoutTypos = ({ words, terms }: Query): Query => ({
  words,
  terms: terms.filter(({ quality }) => quality > QUALITY.typo),
});

const rated = (ranges: WordRange[], quality: number) =>
  ranges.map(({ from, to }): Reading => ({ from, to, quality }));

/** Equal gains keep a compound's parts in order when the terms are sorted. */
const equallySure = (readings: Reading[]) => rated(readings, QUALITY.exact);

/** Whole words go first, or "j lima" would be spent as one misspelling of "lima". */
const turnOf = ({ quality, part }: Term) =>
  quality > QUALITY.lastPrefix && part === undefined ? 0 : 1;

export function createQueryReader(vocabulary: Vocabulary) {
  const { exactly, startingWith, corrections, rarityOf } = vocabulary;

  const inFull = (text: string) => [
    ...rated(exactly(text), QUALITY.exact),
    ...rated(otherFormsOf(text).flatMap(exactly), QUALITY.otherForm),
  ];

  /** Groups of readings, the surest first. */
  function readingsOf(text: string, isLast: boolean): Reading[][] {
    const full = inFull(text);
    const prefixes = rated(startingWith(text), isLast ? QUALITY.lastPrefix : QUALITY.prefix);
    const mayBeTypo = text.length >= (full.length > 0 ? 4 : 3) && text.length <= LONGEST_WORD;
    const meant = mayBeTypo ? corrections(text) : [];
    const unfinished = text.length >= 5 && full.length === 0 ? meant.flatMap(startingWith) : [];
    return [
      full,
      prefixes,
      rated(meant.flatMap(exactly), QUALITY.typo),
      rated(unfinished, QUALITY.typoInPrefix),
    ];
  }

  /** The fewest and commonest known words that spell the text, as in "karl marx strasse". */
  function partsOf(text: string, count: number): string[] | undefined {
    if (count === 1) return inFull(text).length > 0 ? [text] : undefined;
    const splits: string[][] = [];
    for (let at = 1; at < text.length; at++) {
      const head = text.slice(0, at);
      const rest = exactly(head).length > 0 && partsOf(text.slice(at), count - 1);
      if (rest) splits.push([head, ...rest]);
    }
    return cheapest(splits, (parts) => parts.reduce((sum, part) => sum + 1 / part.length, 0));
  }

  function compoundParts({ text, role }: TypedWord, spareBits: number) {
    if (role !== "word" || text.length < 4 || text.length > LONGEST_WORD) return [];
    for (let count = 2; count <= Math.min(MOST_PARTS, spareBits + 1); count++) {
      const parts = partsOf(text, count);
      if (parts) return parts;
    }
    return [];
  }

  function weigh({ text, role, afterComma }: TypedWord, readings: Reading[][]) {
    if (role !== "word") return NUMBER_SHARE[role] * rarityOf([]);
    const surest = readings.find((group) => group.length > 0);
    // What follows a comma places the name, and may well be a country or state that the map lacks.
    if (afterComma) return surest ? rarityOf(surest) / 2 : 0;
    // Likewise a stray letter or two, such as a floor or a door.
    return surest ? rarityOf(surest) : rarityOf([]) * Math.min(1, text.length / 5);
  }

  return (text: string): Query => {
    const typed = readTypedWords(text);
    const words: QueryWord[] = [];
    const terms: Term[] = [];
    function add(readings: Reading[], mask: number, weight: number, factor = 1, part?: number) {
      for (const { from, to, quality: sureness } of readings) {
        const quality = sureness * factor;
        terms.push({ from, to, mask, quality, gain: quality * weight, part });
      }
    }

    let bit = 0;
    typed.forEach((word, position) => {
      const wordsLeft = typed.length - position;
      const isLast = wordsLeft === 1;
      const readings = word.role === "word" ? readingsOf(word.text, isLast) : [inFull(word.text)];
      const weight = weigh(word, readings);
      const parts = compoundParts(word, MASK_BITS - bit - wordsLeft);
      const bits = Math.max(1, parts.length);
      const mask = (2 ** bits - 1) << bit;
      words.push({ ...word, mask, weight });
      add(readings.flat(), mask, weight);
      parts.forEach((part, offset) =>
        add(equallySure(inFull(part)), 1 << (bit + offset), weight / bits, RESPACED, offset),
      );
      bit += bits;

      for (let count = 2; count <= Math.min(MOST_PARTS, words.length); count++) {
        const run = words.slice(-count);
        if (run.some(({ role }) => role !== "word")) break;
        const joined = run.map((member) => member.text).join("");
        add(
          count === 2 ? readingsOf(joined, isLast).slice(0, 3).flat() : inFull(joined),
          maskOf(run),
          weightOf(run),
          RESPACED,
        );
      }
    });
    return { words, terms: terms.sort((a, b) => turnOf(a) - turnOf(b) || b.gain - a.gain) };
  };
}
