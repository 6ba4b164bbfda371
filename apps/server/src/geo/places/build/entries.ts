// Turns the map's many ways and nodes into one entry for each thing that has a name.
import { unique } from "../collections";
import { openLines } from "../lines";
import { collectLists } from "../lists";
import { UNNAMED, type RoadIndex } from "../roads";
import type { Outline } from "../shapes";
import type { Kind } from "../text/kinds";
import { nameKey, postcodeWord } from "../text/words";
import { clustersOf, representativeOf, type Cluster } from "./clusters";
import { afterFirst } from "./features";
import type { Address, Features, Named, Postal, Settlement, Venue, Way } from "./features";
import type { Localities, Town } from "./localities";
import type { WayIn } from "./sites";
import { isLandmark } from "./tags";

/** A large map has millions of these, so their lists are held as text, parted by spaces. */
export interface Entry extends Named {
  type: "town" | "district" | "street" | "landmark" | "venue";
  town: Town | undefined;
  /** The label has these between name and town: a venue's street, and what tells it from its like. */
  detail: string | undefined;
  distinction: string | undefined;
  /** More text that may be typed beside the name: what a venue is, or a street's postal towns. */
  context: string;
  postcodes: string;
  kind: Kind | undefined;
  /** An airport's. */
  outline: Outline | undefined;
}

/** Parts of one name further apart than this are different streets, even in one town. */
export const STREET_GAP_KM = 1;
const SAME_VENUE_KM = 0.12;
const SAME_AIRPORT_KM = 3;
const SAME_SETTLEMENT_KM = 3;

const keyOf = ({ name }: Named) => nameKey(name);

export const postcodesOf = (places: Postal[]) =>
  unique(places.flatMap(({ postcode }) => postcode ?? []))
    .map(postcodeWord)
    .join(" ");

function entryOf(type: Entry["type"], main: Named, all: Named[], town: Town | undefined): Entry {
  const { lat, lng, name } = main;
  const names = unique([name, ...all.flatMap((member) => [member.name, ...member.otherNames])]);
  return {
    lat,
    lng,
    type,
    name,
    otherNames: afterFirst(names),
    town,
    detail: undefined,
    distinction: undefined,
    context: "",
    postcodes: "",
    kind: undefined,
    outline: undefined,
  };
}

/** The streets, and the roads tied to them. They must come first among the entries. */
export function streetEntries({ ways, roads }: Features, { townOf }: Localities) {
  const { pointsOf } = openLines(roads.lines);
  const streetKey = (way: Way) => `${keyOf(way)} ${townOf(way)?.name}`;
  function endsOf(way: Way) {
    const line = pointsOf(way.lineId);
    return [way, ...line.slice(0, 1), ...line.slice(-1)];
  }

  const streets: Entry[] = [];
  const entryIds = new Int32Array(roads.grades.length).fill(UNNAMED);
  const linesOf = collectLists();
  for (const parts of clustersOf(ways, streetKey, STREET_GAP_KM, endsOf)) {
    for (const { lineId } of parts) {
      entryIds[lineId] = streets.length;
      linesOf.add(streets.length, lineId);
    }
    const main = representativeOf(parts, ({ grade }) => grade);
    streets.push(entryOf("street", main, parts, townOf(main)));
  }
  const roadIndex: RoadIndex = { ...roads, entryIds, linesOf: linesOf.finish(streets.length) };
  return { streets, roadIndex };
}

/** Stands for a street or place that only its addresses mention. */
export function impliedStreet(addresses: Cluster<Address>, { townOf }: Localities) {
  const main = representativeOf(addresses);
  return entryOf("street", { ...main, name: main.street, otherNames: [] }, [], townOf(main));
}

export const settlementEntries = (settlements: Settlement[], { isTown, townOf }: Localities) =>
  Array.from(clustersOf(settlements, keyOf, SAME_SETTLEMENT_KM), (same) => {
    const town = same.find(isTown);
    const [first] = same;
    return town
      ? entryOf("town", town, same, undefined)
      : entryOf("district", first, same, townOf(first));
  });

const isAirport = ({ category }: Venue) => category === "aerodrome";

/** A shop and its building, or a stop's two platforms, are one place. */
export function venueEntries(venues: Venue[], { townOf }: Localities, wayInto: WayIn) {
  const drawbackOf = ({ category, address }: Venue) =>
    (isLandmark(category) ? 0 : 2) + (address ? 0 : 1);

  function toEntry(same: Cluster<Venue>) {
    const main = representativeOf(same, drawbackOf);
    const site =
      same.find(({ category, outline }) => outline && category === main.category) ?? main;
    const { lat, lng } = wayInto(site) ?? main;
    const type = isLandmark(main.category) ? "landmark" : "venue";
    const entry = entryOf(type, { ...main, lat, lng }, same, townOf(main));
    entry.detail = main.address;
    entry.context = unique(
      same.map((venue) => (isAirport(venue) ? "airport" : venue.category)),
    ).join(" ");
    entry.postcodes = postcodesOf(same);
    entry.kind = main.kind ?? same.find(({ kind }) => kind)?.kind;
    if (isAirport(site)) entry.outline = site.outline;
    return entry;
  }

  const entriesOf = (some: Venue[], gapKm: number) =>
    Array.from(clustersOf(some, keyOf, gapKm), toEntry);
  const others = venues.filter((venue) => !isAirport(venue));
  return entriesOf(venues.filter(isAirport), SAME_AIRPORT_KM).concat(
    entriesOf(others, SAME_VENUE_KM),
  );
}
