import { splitJoinedUnit, splitWordedUnit } from "../text/units";
import { toWords } from "../text/words";
import type { Finder, Search } from "./finder";
import { housesOf, type House } from "./houses";
import { maskOf, type QueryWord } from "./query";
import { byScore, type Scored } from "./scores";

type Found = Scored & { house: House | undefined; leftOver: QueryWord[] };

/** Keeps a stray word from putting some shop in the same street before the typed house. */
const IGNORED_NUMBER_PENALTY = 0.15;

/** Best first. House numbers are not in the word index: the street is found, then its number. */
function lookUp(text: string, { store, readQuery, rank, near }: Search): Found[] {
  const query = readQuery(text);
  const found = rank.byName(query, near).flatMap((match) => {
    const houses = housesOf(match, query.words, text, store);
    return (houses.length > 0 ? houses : [undefined]).map((house): Found => {
      const explained = match.explained | maskOf(house?.number ?? []);
      return {
        place: house?.place ?? store.entry(match.entryId),
        score: match.score + (house?.gain ?? 0),
        house,
        leftOver: query.words.filter(({ mask }) => !(mask & explained)),
      };
    });
  });

  // Any street can take a number that it lacks. Only the best gains by it, or they'd fill the list.
  const guesses = found.filter(({ place }) => place.unmappedNumber).sort(byScore);
  for (const guess of guesses.slice(1)) guess.score -= guess.house?.gain ?? 0;

  const mapped = found.flatMap(({ house, place }) =>
    place.unmappedNumber ? [] : (house?.number ?? []),
  );
  for (const other of found) {
    if (!other.house && maskOf(other.leftOver) & maskOf(mapped))
      other.score -= IGNORED_NUMBER_PENALTY;
  }
  return found.sort(byScore);
}

/** Whether what looks like a flat is on the map: the bar "Porta 4", or the house "17/2". */
function accountsFor({ place, leftOver }: Found, unit: string) {
  const isInUnit = (word: string) => toWords(unit).includes(word);
  const guessedEnding = toWords(place.unmappedNumber ?? "").slice(1);
  if (guessedEnding.some(isInUnit)) return false;
  return leftOver.every(({ text, role }) => role !== "number" && !isInUnit(text));
}

/** Streets, addresses, towns and named places. */
export const findNames: Finder = (typed, search) => {
  let text = typed;
  let found = lookUp(text, search);
  const units: string[] = [];
  for (const split of [splitWordedUnit, splitJoinedUnit]) {
    const { rest, unit } = split(text) ?? {};
    if (!rest || !unit || (found[0] && accountsFor(found[0], unit))) continue;
    const without = lookUp(rest, search);
    if (without.length === 0) continue;
    [text, found] = [rest, without];
    units.push(unit);
  }
  const unit = units.join(" ");
  return unit ? found.map(({ place, score }) => ({ place: { ...place, unit }, score })) : found;
};
