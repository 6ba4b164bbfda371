import { straightLineKm, type Point } from "@ride-cargo/core";
import CheapRuler from "cheap-ruler";
import { addTo, cheapest, groupBy, unique } from "../collections";
import { streetAndNumber, toLabel } from "../label";
import type { StoredHouse } from "../store";
import { looseKeysOf } from "../text/abbreviations";
import { houseKey } from "../text/houseNumbers";
import { nameKey, toWords } from "../text/words";
import { clustersOf, representativeOf } from "./clusters";
import { impliedStreet, STREET_GAP_KM, type Entry } from "./entries";
import type { Address } from "./features";
import type { Localities } from "./localities";

/** An address that spells its street another way has to be close to it. */
const SLOPPY_NAME_KM = 0.2;

function kmBetween(address: Address, entry: Entry) {
  const ruler = new CheapRuler(address.lat);
  const pair = ({ lng, lat }: Point): [number, number] => [lng, lat];
  let km = straightLineKm(address, entry);
  for (const line of entry.lines) {
    line.forEach((to, position) => {
      const from = line[position - 1];
      if (from)
        km = Math.min(km, ruler.pointToSegmentDistance(pair(address), pair(from), pair(to)));
    });
  }
  return km;
}

/** Finds each address its street, adding to `entries` the streets that the map lacks. */
export function placeAddresses(addresses: Address[], entries: Entry[], localities: Localities) {
  const hosts = groupBy(
    entries.filter(({ kind }) => kind !== "venue" && kind !== "landmark"),
    ({ name }) => looseKeysOf(name)[0] ?? "",
  );
  const placed = new Map<Entry, Address[]>();
  const strays: Address[] = [];
  for (const [street, group] of groupBy(addresses, (address) => address.street)) {
    const alike = looseKeysOf(street).flatMap((key) => hosts.get(key) ?? []);
    const same = new Set(alike.filter(({ name }) => nameKey(name) === nameKey(street)));
    for (const address of group) {
      const near = alike.toSorted(
        (a, b) => straightLineKm(address, a) - straightLineKm(address, b),
      );
      const options = near.slice(0, 4).map((entry) => ({ entry, km: kmBetween(address, entry) }));
      const town = options.length > 1 ? localities.townOf(address) : undefined;
      const host = cheapest(
        options.filter(({ entry, km }) => km <= (same.has(entry) ? STREET_GAP_KM : SLOPPY_NAME_KM)),
        ({ entry, km }) =>
          km +
          (entry.town === town ? 0 : STREET_GAP_KM) +
          (same.has(entry) ? 0 : 2 * STREET_GAP_KM),
      );
      if (host) addTo(placed, host.entry, address);
      else strays.push(address);
    }
  }
  for (const cluster of clustersOf(strays, ({ street }) => nameKey(street), STREET_GAP_KM)) {
    const entry = impliedStreet(cluster, localities);
    entries.push(entry);
    placed.set(entry, cluster);
  }
  for (const [entry, own] of placed) {
    const towns = unique(own.map(({ city }) => city));
    entry.context.push(...towns.flatMap((city) => city ?? []));
    entry.postcodes = unique(own.flatMap(({ postcode }) => postcode ?? []));
  }
  return placed;
}

/** One house for each number: a building and the shops in it all carry the same address. */
export function housesOf(
  entry: Entry,
  entryId: number,
  addresses: Address[],
  localities: Localities,
) {
  const sameDoor = ({ number }: Address) => houseKey(toWords(number));
  return clustersOf(addresses, sameDoor, STREET_GAP_KM).map((same): StoredHouse => {
    const { lat, lng, number, city } = representativeOf(same);
    const town = localities.townTagged(city) ?? entry.town;
    const label = toLabel(streetAndNumber(entry.name, number), ...entry.details, town?.name);
    return { lat, lng, label, entryId, number };
  });
}
