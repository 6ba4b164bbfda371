import type { Point } from "@ride-cargo/core";
import { streetAndNumber } from "../label";
import { readFeatures } from "./readFeatures";
import { addressOf, awkwardnessOf, categoryOf, namesOf, type Tags } from "./tags";

type Named = Point & { name: string; names: string[] };
type Postal = { city: string | undefined; postcode: string | undefined };

/** Its own position is a point half-way along it. */
export type Way = Named & { line: Point[]; awkwardness: number; isTunnel: boolean };
export type Address = Point & Postal & { street: string; number: string };
export type Venue = Named & Postal & { category: string; address: string | undefined };
export type Settlement = Named & { kind: string; population: number; commonNames: string[] };

export interface Features {
  ways: Way[];
  addresses: Address[];
  venues: Venue[];
  settlements: Settlement[];
}

const SETTLEMENT = /^(city|town|village|hamlet|borough|suburb|quarter|neighbourhood)$/;

function halfWayAlong(line: Point[]): Point {
  const middle = (line.length - 1) / 2;
  const [from, to] = [line[Math.floor(middle)], line[Math.ceil(middle)]];
  if (!from || !to) throw new Error("A street needs at least one point");
  return { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 };
}

export async function collectFeatures(osmFile: string): Promise<Features> {
  const found: Features = { ways: [], addresses: [], venues: [], settlements: [] };

  function street(tags: Tags, line: Point[]) {
    const { lat, lng } = halfWayAlong(line);
    const names = namesOf(tags);
    const [name = ""] = names;
    found.ways.push({
      lat,
      lng,
      name,
      names,
      line,
      awkwardness: awkwardnessOf(tags),
      isTunnel: tags.tunnel === "yes",
    });
  }

  function spot(tags: Tags, { lat, lng }: Point) {
    const { "addr:city": city, "addr:postcode": postcode, place: kind = "" } = tags;
    const { street = "", numbers = [] } = addressOf(tags) ?? {};
    for (const number of numbers)
      found.addresses.push({ lat, lng, street, number, city, postcode });

    const names = namesOf(tags);
    const [name] = names;
    const category = categoryOf(tags);
    if (!name || !category) return;
    if (SETTLEMENT.test(kind)) {
      const population = Number(tags.population?.replace(/[ ,.]/g, "")) || 0;
      const commonNames = [name, tags["name:en"] ?? [], tags.int_name ?? []].flat();
      found.settlements.push({ lat, lng, name, names, kind, population, commonNames });
    } else {
      const address = numbers[0] ? streetAndNumber(street, numbers[0]) : tags["addr:street"];
      found.venues.push({ lat, lng, name, names, category, address, city, postcode });
    }
  }

  await readFeatures(osmFile, { street, spot });
  return found;
}
