import { LRUCache } from "lru-cache";
import type { ProgressListener } from "../../types";
import { cutIntoPieces, indexPoints } from "../nearby";
import { buildWordIndex, type Findable } from "../search/wordIndex";
import { writeStore } from "../store";
import { postcodeWord, spellingsOf } from "../text/words";
import { addDetails, labelOf } from "./details";
import { settlementEntries, streetEntries, venueEntries, type Entry } from "./entries";
import { collectFeatures } from "./features";
import { housesOf, placeAddresses } from "./houses";
import { createLocalities, type Localities } from "./localities";

export interface BuildSummary {
  mainTown: string | null;
  names: number;
  addresses: number;
}

/** A small lead among equal matches: the town before the street before the café of that name. */
const PROMINENCE = { town: 0.1, district: 0.04, street: 0.04, landmark: 0.04, venue: 0 };

function* findables(entries: Entry[], localities: Localities): Generator<Findable> {
  const wordsOf = new LRUCache<string, string[]>({
    max: 10_000,
    memoMethod: (text) => spellingsOf(text).flatMap((spelling) => spelling.split(" ")),
  });
  for (const entry of entries) {
    const { lat, lng, names, town, details, context, postcodes, kind } = entry;
    const district = kind === "town" ? undefined : localities.districtOf(entry);
    const texts = [...(town?.commonNames ?? []), district?.name ?? [], ...details, ...context];
    const codes = postcodes.length > 0 ? postcodes : [localities.postcodeNear(entry) ?? []].flat();
    const words = texts.flat().flatMap((text) => wordsOf.memo(text));
    yield {
      lat,
      lng,
      names,
      context: [...words, ...codes.map(postcodeWord)],
      prominence: PROMINENCE[kind],
    };
  }
}

export async function buildStore(
  osmFile: string,
  outDir: string,
  onProgress: ProgressListener,
): Promise<BuildSummary> {
  onProgress("Reading streets, addresses and places");
  const features = await collectFeatures(osmFile);

  onProgress("Sorting them into towns");
  const localities = createLocalities(features);
  const entries = [
    ...settlementEntries(features.settlements, localities),
    ...streetEntries(features.ways, localities),
    ...venueEntries(features.venues, localities),
  ];
  const addresses = placeAddresses(features.addresses, entries, localities);
  const streets = cutIntoPieces(
    entries.flatMap(({ lines }, entryId) => lines.map((line) => ({ entryId, line }))),
  );
  addDetails(entries, streets, localities);
  const houses = entries.flatMap((entry, id) =>
    housesOf(entry, id, addresses.get(entry) ?? [], localities),
  );

  onProgress("Building the search index");
  const places = entries.map((entry) => ({
    label: labelOf(entry),
    lat: entry.lat,
    lng: entry.lng,
  }));
  writeStore(outDir, places, houses, {
    words: buildWordIndex(findables(entries, localities)),
    streets,
    housePoints: indexPoints(houses).data,
    centre: localities.centre,
  });
  return { mainTown: localities.mainTown, names: entries.length, addresses: houses.length };
}
