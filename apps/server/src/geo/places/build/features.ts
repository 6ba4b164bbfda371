import { straightLineKm, type Point } from "@ride-cargo/core";
import { NumberList } from "../../region/nodeTable";
import { streetAndNumber } from "../label";
import { collectLines } from "../lines";
import { UNNAMED } from "../roads";
import { middleOf, type Outline } from "../shapes";
import type { NumberRange } from "../store";
import { kindOf, type Kind } from "../text/kinds";
import { interpolatedAddresses } from "./interpolation";
import { readFeatures, type RoadFacts, type TaggedPoint } from "./readFeatures";
import * as read from "./tags";
import type { Tags } from "./tags";

export type Named = Point & { name: string; otherNames: readonly string[] };
export type Postal = Point & { city?: string | undefined; postcode: string | undefined };

/** Its own position is a point half-way along it. */
export type Way = Named & { lineId: number; grade: number };
/** A place that names only its street has neither number nor range. */
export type Address = Postal & {
  street: string;
  number: string | undefined;
  range?: NumberRange & { line: Point[] };
  /** The entry whose road it stands by, once that is found. */
  streetId: number;
};
export type Venue = Named &
  Postal & {
    category: string;
    kind: Kind | undefined;
    address: string | undefined;
    /** Kept only for a large site. */
    outline: Outline | undefined;
  };
export type Settlement = Named & { kind: string; population: number; commonNames: string[] };
export type Entrance = Point & { rank: number };
export type Terminal = Point & { outline: Outline | undefined; isFreight: boolean };

const SETTLEMENT = /^(city|town|village|hamlet|borough|suburb|quarter|neighbourhood)$/;
/** From the middle to the furthest corner. */
const LARGE_SITE_KM = 0.1;
const FREIGHT = /cargo|freight|fracht|fret|carga|frakt|грузов/i;

const NO_NAMES: readonly string[] = [];
/** Most things have one name, and share an empty list for the rest. */
export const afterFirst = (names: string[]) => (names.length > 1 ? names.slice(1) : NO_NAMES);

/** The middle node, or the point between the two in the middle. */
const halfWayAlong = (line: Point[]) =>
  middleOf(line.slice(Math.ceil(line.length / 2) - 1, Math.floor(line.length / 2) + 1));

export const radiusKmOf = (middle: Point, outline: Outline = []) =>
  outline.flat().reduce((km, corner) => Math.max(km, straightLineKm(middle, corner)), 0);

export async function collectFeatures(osmFile: string) {
  const ways: Way[] = [];
  const addresses: Address[] = [];
  const venues: Venue[] = [];
  const settlements: Settlement[] = [];
  const entrances: Entrance[] = [];
  const terminals: Terminal[] = [];
  /** Whatever has a postcode but no address. */
  const postcoded: Postal[] = [];
  const lines = collectLines();
  const grades = new NumberList();

  function road({ names, grade, postcode }: RoadFacts, line: Point[]) {
    const lineId = lines.add(line);
    grades.push(grade);
    const [name] = names;
    if (!name) return;
    const { lat, lng } = halfWayAlong(line);
    ways.push({ lat, lng, name, otherNames: afterFirst(names), lineId, grade });
    if (postcode) postcoded.push({ lat, lng, postcode });
  }

  function spot(tags: Tags, { lat, lng }: Point, outline?: Outline) {
    const rank = read.entranceRankOf(tags);
    if (rank !== undefined) entrances.push({ lat, lng, rank });
    if (read.isTerminal(tags)) {
      terminals.push({ lat, lng, outline, isFreight: FREIGHT.test(tags.name ?? "") });
    }

    const [city, postcode] = [tags["addr:city"], read.postcodeOf(tags)];
    const street = read.streetOf(tags);
    const [firstNumber, ...otherNumbers] = read.numbersOf(tags);
    if (street) {
      for (const number of [firstNumber, ...otherNumbers]) {
        addresses.push({ lat, lng, street, number, city, postcode, streetId: UNNAMED });
      }
    } else if (postcode) postcoded.push({ lat, lng, city, postcode });

    const names = read.namesOf(tags);
    const [category, kind] = [read.categoryOf(tags), kindOf(tags)];
    // A pharmacy without a name is still the nearest pharmacy.
    const [name = kind?.title] = names;
    if (!name || !category) return;
    const otherNames = afterFirst(names);
    if (tags.place && SETTLEMENT.test(tags.place)) {
      const population = Number(tags.population?.replace(/[ ,.]/g, "")) || 0;
      const commonNames = [name, tags["name:en"] ?? [], tags.int_name ?? []].flat();
      settlements.push({ lat, lng, name, otherNames, kind: tags.place, population, commonNames });
      return;
    }
    const address =
      street && firstNumber ? streetAndNumber(street, firstNumber) : tags["addr:street"];
    const large = radiusKmOf({ lat, lng }, outline) >= LARGE_SITE_KM ? outline : undefined;
    venues.push({
      lat,
      lng,
      name,
      otherNames,
      category,
      kind,
      address,
      city,
      postcode,
      outline: large,
    });
  }

  const interpolation = (tags: Tags, line: TaggedPoint[]) =>
    addresses.push(...interpolatedAddresses(tags, line));

  await readFeatures(osmFile, { road, spot, interpolation });
  const roads = { lines: lines.finish(), grades: new Uint8Array(grades.values) };
  return { ways, addresses, venues, settlements, entrances, terminals, postcoded, roads };
}

export type Features = Awaited<ReturnType<typeof collectFeatures>>;
