import { boundsAround } from "../../region/area";
import type { ProgressListener } from "../../types";
import { openRoads } from "../roads";
import { createStore } from "../store";
import { buildWordIndex } from "./buildWordIndex";
import { addDetails, labelOf } from "./details";
import { settlementEntries, streetEntries, venueEntries } from "./entries";
import { collectFeatures } from "./features";
import { storeHouses } from "./houses";
import { createLocalities } from "./localities";
import { placeAddresses } from "./placeAddresses";
import { postcodeAreas } from "./postcodes";
import { createSites } from "./sites";

export interface BuildSummary {
  mainTown: string | null;
  names: number;
  addresses: number;
}

/** A step of its own, so that the ways and venues are let go of once they are entries. */
async function readEntries(osmFile: string, onProgress: ProgressListener) {
  onProgress("Reading streets, addresses and places");
  const features = await collectFeatures(osmFile);

  onProgress("Sorting them into towns");
  const localities = createLocalities(features);
  const { streets, roadIndex } = streetEntries(features, localities);
  const entries = streets.concat(
    settlementEntries(features.settlements, localities),
    venueEntries(features.venues, localities, createSites(features, openRoads(roadIndex))),
  );
  const { addresses, postcoded } = features;
  return { entries, roadIndex, localities, addresses, postcoded };
}

export async function buildStore(
  osmFile: string,
  outDir: string,
  onProgress: ProgressListener,
): Promise<BuildSummary> {
  const { entries, roadIndex, localities, addresses, postcoded } = await readEntries(
    osmFile,
    onProgress,
  );
  const roads = openRoads(roadIndex);
  const placed = placeAddresses(addresses, entries, roads, localities);
  addDetails(entries, roads, localities);

  onProgress("Building the search index");
  const store = createStore(outDir);
  entries.forEach((entry, id) => {
    const { lat, lng, type } = entry;
    store.addEntry(id, { label: labelOf(entry), lat, lng }, type === "street");
  });
  for (const area of postcodeAreas(postcoded.concat(addresses), localities))
    store.addPostcode(area);
  const houses = store.finish({
    addresses: storeHouses(entries, placed, localities, store),
    words: buildWordIndex(entries, localities),
    roads: roadIndex,
    airports: entries.flatMap(({ outline }, entryId) =>
      outline ? { entryId, outline, bounds: boundsAround(outline.flat()) } : [],
    ),
    centre: localities.centre,
  });
  return { mainTown: localities.mainTown, names: entries.length, addresses: houses };
}
