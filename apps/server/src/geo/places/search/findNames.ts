import { partsOfLabel } from "../label";
import { looseKeysOf } from "../text/abbreviations";
import { splitJoinedUnit, splitWordedUnit } from "../text/units";
import { toWords } from "../text/words";
import type { Finder, Search } from "./finder";
import { housesOf, type House } from "./houses";
import { maskOf, type QueryWord } from "./query";
import { byScore, type Scored } from "./scores";

type Found = Scored & { house: House | undefined; leftOver: QueryWord[] };

/** Keeps a stray word from putting some shop in the same street before the typed house. */
const IGNORED_NUMBER_PENALTY = 0.15;
/** "Ana Silva, 12 Main St": a person or firm that the map needn't know, then an address. */
const AFTER_ADDRESSEE = /^[^,\d]+,(.*\d.*)$/;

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

function lookUpWithUnit(typed: string, search: Search): Found[] {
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
  return unit ? found.map((each) => ({ ...each, place: { ...each.place, unit } })) : found;
}

const wordsLeftBy = ({ leftOver }: Found) =>
  leftOver.filter(({ role, weight }) => role === "word" && weight > 0);

function isAddressInFull({ house, place }: Found, typed: string) {
  const keysOf = (text: string) => looseKeysOf(text.replace(/[^ ,]*\d[^ ,]*/g, ""));
  const [street = ""] = keysOf(partsOfLabel(place.label)[0]);
  return house && keysOf(typed).some((key) => key.includes(street));
}

/** Whether what the whole text found is as good as the house that its address alone gives. */
function isAsGood(found: Found, house: Found) {
  // A shop whose name nearly fits says more than a number that the map lacks.
  const nameMayDiffer = !found.house && house.place.unmappedNumber;
  const left = wordsLeftBy(found).filter(({ afterComma }) => afterComma || !nameMayDiffer);
  return left.length <= wordsLeftBy(house).length;
}

/** Streets, addresses, towns and named places. */
export const findNames: Finder = (typed, search) => {
  const found = lookUpWithUnit(typed, search);
  const [best] = found;
  const address = AFTER_ADDRESSEE.exec(typed)?.[1];
  if (!address || (best && wordsLeftBy(best).length === 0)) return found;

  const houses = lookUpWithUnit(address, search);
  const [house] = houses;
  if (!house || !isAddressInFull(house, address)) return found;
  return best && isAsGood(best, house) ? found : houses;
};
