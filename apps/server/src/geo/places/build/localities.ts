// Few things on the map say which town they are in, so it is worked out from their surroundings.
import { straightLineKm, type Point } from "@ride-cargo/core";
import { cheapest, groupBy } from "../collections";
import { finderOf } from "../nearby";
import { nameKey } from "../text/words";
import type { Features, Settlement } from "./features";

export interface Town {
  name: string;
  commonNames: string[];
}

/** Stands in for a population that the map doesn't give. */
const USUAL_POPULATION: Record<string, number> = { city: 200_000, town: 15_000, village: 500 };
const TOWN_REACH_KM = 30;
const DISTRICT_REACH_KM = 2;
const NEIGHBOUR_KM = 0.25;
/** An `addr:city` that names no town on the map and is rarer than this is taken for a slip. */
const CREDIBLE_USES = 10;

const isTown = ({ kind }: Settlement) => kind in USUAL_POPULATION;

/** How far out a town's name is used, relative to other towns. */
const spreadOf = ({ kind, population }: Settlement) =>
  (population || (USUAL_POPULATION[kind] ?? 1)) ** 0.3;

export function createLocalities({ settlements, addresses }: Features) {
  const towns = settlements.filter(isTown).sort((a, b) => spreadOf(b) - spreadOf(a));
  const byKey = new Map<string, Town>(towns.toReversed().map((town) => [nameKey(town.name), town]));

  const byTag = new Map<string | undefined, Town>();
  const tagged = [...groupBy(addresses, ({ city }) => city ?? "")].filter(([name]) => name);
  for (const [name, uses] of tagged.sort((a, b) => b[1].length - a[1].length)) {
    const key = nameKey(name);
    if (!byKey.has(key) && uses.length >= CREDIBLE_USES)
      byKey.set(key, { name, commonNames: [name] });
    const town = byKey.get(key);
    if (town) byTag.set(name, town);
  }

  const townsNear = finderOf(towns);
  const districtsNear = finderOf(settlements.filter((settlement) => !isTown(settlement)));
  const neighboursWithTown = finderOf(addresses.filter(({ city }) => byTag.has(city)));
  const neighboursWithPostcode = finderOf(addresses.filter(({ postcode }) => postcode));

  const townOf = (place: Point & { city?: string | undefined }): Town | undefined =>
    byTag.get(place.city) ??
    byTag.get(neighboursWithTown(place, 1, NEIGHBOUR_KM)[0]?.city) ??
    cheapest(
      townsNear(place, 8, TOWN_REACH_KM),
      (town) => straightLineKm(place, town) / spreadOf(town),
    ) ??
    // An extract cut out of a city may not hold the city's own node.
    byTag.get(neighboursWithTown(place, 1, TOWN_REACH_KM)[0]?.city);

  const [mostTagged] = byTag.values();
  return {
    mainTown: (towns[0] ?? mostTagged ?? settlements[0])?.name ?? null,
    centre: towns[0] ? { lat: towns[0].lat, lng: towns[0].lng } : null,
    isTown,
    townOf,
    townTagged: (city: string | undefined) => byTag.get(city),
    districtOf: (point: Point) => districtsNear(point, 1, DISTRICT_REACH_KM)[0],
    postcodeNear: (point: Point) => neighboursWithPostcode(point, 1, NEIGHBOUR_KM)[0]?.postcode,
  };
}

export type Localities = ReturnType<typeof createLocalities>;
