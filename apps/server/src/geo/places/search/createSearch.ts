import type { Place, Point } from "@ride-cargo/core";
import type { Store } from "../store";
import { houseKey } from "../text/houseNumbers";
import { createQueryReader, type QueryWord } from "./query";
import { createRanking, weightOf, type Match } from "./ranking";
import { createVocabulary } from "./vocabulary";

const MOST_RESULTS = 8;
/** Results this far behind the best one are noise. */
const SCORE_SPREAD = 0.5;
const LONGEST_NUMBER = 7;

/** The runs of words that may be the house number, likeliest first: "12 a", then "12". */
function numberReadings(words: QueryWord[], { inName, explained }: Match) {
  const name = words.findIndex(({ mask, role }) => role === "word" && mask & inName);
  const nameEnd = words.findLastIndex(({ mask, role }) => role === "word" && mask & inName);
  const isFree = ({ role, mask }: QueryWord) => role === "number" && !(mask & explained);
  const before = words.findLastIndex((word, at) => at < name && isFree(word));
  const after = words.findIndex((word, at) => at > name && isFree(word));
  const starts = name - before <= after - nameEnd ? [before, after] : [after, before];
  return starts
    .filter((start) => start >= 0)
    .flatMap((start) => {
      const run = words.slice(start, start + LONGEST_NUMBER);
      return run.map((_, dropped) => run.slice(0, run.length - dropped));
    });
}

export function createSearch(store: Store) {
  const readQuery = createQueryReader(createVocabulary(store.words));
  const rank = createRanking(store.words);

  /** House numbers are not in the word index: the street is found first, then its number. */
  function resolve(match: Match, words: QueryWord[]) {
    for (const run of numberReadings(words, match)) {
      const place = store.houseNumbered(match.entryId, houseKey(run.map(({ text }) => text)));
      const fresh = run.filter(({ mask }) => !(mask & match.explained));
      if (place) return { place, score: match.score + weightOf(fresh) / weightOf(words) };
    }
    return { place: store.entry(match.entryId), score: match.score };
  }

  return (text: string, near: Point | null): Place[] => {
    const query = readQuery(text);
    const results = rank(query, near ?? store.centre)
      .map((match) => resolve(match, query.words))
      .sort((a, b) => b.score - a.score);
    const leastScore = (results[0]?.score ?? 0) - SCORE_SPREAD;
    const byLabel = new Map<string, Place>();
    for (const { place, score } of results) {
      if (place && score >= leastScore && !byLabel.has(place.label))
        byLabel.set(place.label, place);
    }
    return [...byLabel.values()].slice(0, MOST_RESULTS);
  };
}
