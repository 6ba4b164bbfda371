// Turns the map's many ways and nodes into one entry for each thing that has a name.
import type { Point } from "@ride-cargo/core";
import { unique } from "../collections";
import { nameKey } from "../text/words";
import { clustersOf, representativeOf, type Cluster } from "./clusters";
import type { Address, Settlement, Venue, Way } from "./features";
import type { Localities, Town } from "./localities";
import { isLandmark } from "./tags";

export interface Entry extends Point {
  kind: "town" | "district" | "street" | "landmark" | "venue";
  name: string;
  names: string[];
  town: Town | undefined;
  /** What the label says between name and town. */
  details: string[];
  /** Text that may be typed beside the name: towns, district, street, kind of place. */
  context: string[];
  postcodes: string[];
  lines: Point[][];
}

/** Parts of one name further apart than this are different streets, even in one town. */
export const STREET_GAP_KM = 1;
const SAME_VENUE_KM = 0.12;
const SAME_SETTLEMENT_KM = 3;

type Named = Point & { name: string; names: string[] };

const keyOf = ({ name }: Named) => nameKey(name);

function entryOf(kind: Entry["kind"], main: Named, all: Named[], town: Town | undefined): Entry {
  const { lat, lng, name } = main;
  const names = unique([name, ...all.flatMap((member) => member.names)]);
  return { lat, lng, kind, name, names, town, details: [], context: [], postcodes: [], lines: [] };
}

export function streetEntries(ways: Way[], { townOf }: Localities) {
  const towns = new Map(ways.map((way) => [way, townOf(way)]));
  const streetKey = (way: Way) => `${keyOf(way)} ${towns.get(way)?.name}`;
  const endsOf = (way: Way) => [way, ...way.line.slice(0, 1), ...way.line.slice(-1)];
  return clustersOf(ways, streetKey, STREET_GAP_KM, endsOf).map((parts) => {
    const main = representativeOf(parts, ({ awkwardness }) => awkwardness);
    const entry = entryOf("street", main, parts, towns.get(main));
    // A pin above a tunnel means what is on the surface.
    entry.lines = parts.filter(({ isTunnel }) => !isTunnel).map(({ line }) => line);
    return entry;
  });
}

/** Stands for a street or place that only its addresses mention. */
export function impliedStreet(addresses: Cluster<Address>, { townOf }: Localities) {
  const main = representativeOf(addresses);
  return entryOf("street", { ...main, name: main.street, names: [] }, [], townOf(main));
}

export const settlementEntries = (settlements: Settlement[], { isTown, townOf }: Localities) =>
  clustersOf(settlements, keyOf, SAME_SETTLEMENT_KM).map((same) => {
    const town = same.find(isTown);
    const [first] = same;
    return town
      ? entryOf("town", town, same, undefined)
      : entryOf("district", first, same, townOf(first));
  });

/** A shop and its building, or a stop's two platforms, are one place. */
export const venueEntries = (venues: Venue[], { townOf }: Localities) =>
  clustersOf(venues, keyOf, SAME_VENUE_KM).map((same) => {
    const drawbackOf = ({ category, address }: Venue) =>
      (isLandmark(category) ? 0 : 2) + (address ? 0 : 1);
    const main = representativeOf(same, drawbackOf);
    const entry = entryOf(
      isLandmark(main.category) ? "landmark" : "venue",
      main,
      same,
      townOf(main),
    );
    entry.details = main.address ? [main.address] : [];
    entry.context = same.map(({ category }) => (category === "aerodrome" ? "airport" : category));
    entry.postcodes = same.flatMap(({ postcode }) => postcode ?? []);
    return entry;
  });
