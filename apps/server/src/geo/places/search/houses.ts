// Finds the typed house number on a street that matched.
import type { Point, SearchResult } from "@ride-cargo/core";
import { partsOfLabel, streetAndNumber, toLabel } from "../label";
import { pointAtShare } from "../shapes";
import type { Store } from "../store";
import { houseKey } from "../text/houseNumbers";
import { weightOf, type QueryWord } from "./query";
import type { Match } from "./ranking";
import { REMOTENESS } from "./scores";
import { typedNumbers } from "./typedNumbers";

export interface House {
  place: SearchResult;
  /** The typed words that it takes for its number, and what that adds to the street's score. */
  number: QueryWord[];
  gain: number;
}

const LONGEST_NUMBER = 7;
/** Of two streets with one name, the one that has the number comes first, however far off. */
const UNMAPPED_PENALTY = REMOTENESS + 0.01;
const SECOND_CHOICE_PENALTY = 0.01;
/** A house whose number is further off than this says little about where the typed one is. */
const NEIGHBOURING_NUMBERS = 30;
const SETBACK_KM = 0.2;

/** The number with the capitals and spaces that it was typed with. */
function asTyped(number: QueryWord[], typed: string) {
  const folded = number.map(({ text, gap }, at) => (at > 0 ? gap + text : text)).join("");
  const start = typed.toLowerCase().indexOf(folded);
  const original = typed.slice(start, start + folded.length);
  return original.toLowerCase() === folded ? original : folded;
}

/** The street, beside the house with the closest number. */
function besideNeighbour(entryId: number, number: number, { houseClosestTo, roads }: Store) {
  const house = houseClosestTo(entryId, number);
  if (!house || house.gap > NEIGHBOURING_NUMBERS) return undefined;
  return roads.nearest(house, SETBACK_KM, roads.surfaceOf(entryId))?.point;
}

function interpolated(entryId: number, number: number, store: Store): Point | undefined {
  const range = store.rangeWith(entryId, number);
  if (!range) return undefined;
  const { first, last, addressId } = range;
  return pointAtShare(store.addresses.pointsOf(addressId), (number - first) / (last - first));
}

/** A number without a house of its own stays in the label, for the driver. */
function estimated(entryId: number, number: string, store: Store): SearchResult {
  const street = store.entry(entryId);
  const [name, ...details] = partsOfLabel(street.label);
  const label = toLabel(streetAndNumber(name, number), ...details);
  const point = interpolated(entryId, parseInt(number), store);
  if (point) return { label, ...point };
  const { lat, lng } = besideNeighbour(entryId, parseInt(number), store) ?? street;
  return { label, lat, lng, unmappedNumber: number };
}

/** The house that takes the most of the words from `start` on: "12 a" before "12". */
function mappedHouse(entryId: number, words: QueryWord[], start: number, store: Store) {
  for (const run = words.slice(start, start + LONGEST_NUMBER); run.length > 0; run.pop()) {
    const house = store.houseNumbered(entryId, houseKey(run.map(({ text }) => text)));
    if (house) return { ...house, run };
  }
  return undefined;
}

export function housesOf(match: Match, words: QueryWord[], typed: string, store: Store): House[] {
  const { entryId, explained } = match;
  return typedNumbers(words, match, store.isPostcode).flatMap(
    ({ start, number, mayBePostcode }, choice) => {
      const houses: House[] = [];
      function add(place: SearchResult, run: QueryWord[], penalty = 0) {
        const share = weightOf(run.filter(({ mask }) => !(mask & explained))) / weightOf(words);
        const gain = Math.max(0, share - penalty - choice * SECOND_CHOICE_PENALTY);
        houses.push({ place, number: run, gain });
      }

      const mapped = mappedHouse(entryId, words, start, store);
      if (mapped) add({ label: mapped.label, lat: mapped.lat, lng: mapped.lng }, mapped.run);
      // "7b" isn't quite the typed "7", nor "12" the typed "12c", so both are offered.
      const isShorter = mapped && mapped.run.length < number.length;
      const isExact = mapped?.rank === 0 && !isShorter;
      if (!isExact && !mayBePostcode && store.takesNumber(entryId)) {
        const place = estimated(entryId, asTyped(number, typed), store);
        add(place, number, isShorter || !place.unmappedNumber ? 0 : UNMAPPED_PENALTY);
      }
      return houses;
    },
  );
}
