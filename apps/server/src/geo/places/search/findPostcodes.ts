import { partsOfLabel } from "../label";
import type { Store } from "../store";
import { nameKey, toWords, withoutCountry } from "../text/words";
import type { Finder } from "./finder";
import { BEFORE_NAMES, remotenessFrom } from "./scores";

/** Canada's "K1A 0B1" is six runs of letters and digits. */
const MOST_PARTS = 6;
/** What follows the town may be a country, which the map lacks, or a street, which goes first. */
const WITHOUT_LAST_PART = 1.1;

function areasOf(text: string, store: Store) {
  const inTown = (code: string[], town: string[]) =>
    store
      .postcodeAreas(code.join(""))
      .filter(({ label }) =>
        nameKey(partsOfLabel(label)[1] ?? "").startsWith(nameKey(town.join(" "))),
      );

  const words = toWords(withoutCountry(text));
  return words
    .slice(0, MOST_PARTS)
    .flatMap((_, last) => [
      ...inTown(words.slice(0, last + 1), words.slice(last + 1)),
      ...inTown(words.slice(-last - 1), words.slice(0, -last - 1)),
    ]);
}

/** A postcode alone, or with its town before or after it. */
export const findPostcodes: Finder = (text, { store, near }) => {
  const remoteness = remotenessFrom(near);
  const scored = (part: string, score: number) =>
    areasOf(part, store).map((place) => ({
      place,
      score: score - remoteness(place.lat, place.lng),
    }));
  const whole = scored(text, BEFORE_NAMES);
  return whole.length > 0 ? whole : scored(text.replace(/,[^,\d]*$/, ""), WITHOUT_LAST_PART);
};
