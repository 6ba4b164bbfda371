import type { QueryWord } from "./query";
import type { Match } from "./ranking";

const MOST_DIGITS = 5;
const ORDINAL_ENDING = /^(st|nd|rd|th)$/;

/** The numbers next to a name that may be its house number, likeliest first. */
export function typedNumbers(
  words: QueryWord[],
  { inName, explained }: Match,
  isPostcode: (text: string) => boolean,
) {
  const isInName = ({ mask, role }: QueryWord) => role === "word" && Boolean(mask & inName);
  const [name, nameEnd] = [words.findIndex(isInName), words.findLastIndex(isInName)];
  const isOrdinal = (next?: QueryWord) => next?.gap === "" && ORDINAL_ENDING.test(next.text);
  const isFree = ({ role, mask, text }: QueryWord, at: number) =>
    role === "number" &&
    text.length <= MOST_DIGITS &&
    !(mask & explained) &&
    !isOrdinal(words[at + 1]);
  const before = words.findLastIndex((word, at) => at < name && isFree(word, at));
  const after = words.findIndex((word, at) => at > name && isFree(word, at));

  function readAt(start: number) {
    const [digits, ...rest] = start < 0 ? [] : words.slice(start);
    if (!digits) return [];
    const end = rest.findIndex(({ role, mask }) => role !== "suffix" || mask & inName);
    // As in "Ringstraße, 1010 Wien". Before a name, long numbers are American houses.
    const startsTown = digits.gap.includes(",") && rest[0]?.gap.trim() === "";
    const standsLikeOne = start > name && (digits.text.length > 4 || startsTown);
    const mayBePostcode = digits.text.length >= 4 && (standsLikeOne || isPostcode(digits.text));
    return { start, number: [digits, ...(end < 0 ? rest : rest.slice(0, end))], mayBePostcode };
  }

  /** The "1" of "kiosk 1" or "#1" numbers something else, if another number can be the house. */
  function isLabelled(at: number) {
    const [previous, gap = ""] = [words[at - 1], words[at]?.gap];
    const followsStrayWord = previous?.role === "word" && !(previous.mask & explained);
    return gap.includes("#") || (followsStrayWord && !gap.includes(","));
  }

  const numbers = (name - before <= after - nameEnd ? [before, after] : [after, before])
    .flatMap(readAt)
    .sort((a, b) => Number(a.mayBePostcode) - Number(b.mayBePostcode));
  const unlabelled = numbers.filter(({ start }) => !isLabelled(start));
  return unlabelled.some(({ mayBePostcode }) => !mayBePostcode) ? unlabelled : numbers;
}
