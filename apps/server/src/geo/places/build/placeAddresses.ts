// Finds each address its street. It looks around the address, never through every street of that
// name, so the time doesn't grow with the number of towns that share it.
import { addTo, groupBy, unique } from "../collections";
import { finderOf } from "../nearby";
import type { RoadLines } from "../roads";
import { looseKeysOf } from "../text/abbreviations";
import { nameKey } from "../text/words";
import { clustersOf } from "./clusters";
import { impliedStreet, postcodesOf, STREET_GAP_KM, type Entry } from "./entries";
import type { Address } from "./features";
import type { Localities } from "./localities";

/** An address that spells its street another way has to be close to it. */
const SLOPPY_NAME_KM = 0.2;

/** Each entry's addresses. Streets that the map lacks are added to `entries`. */
export function placeAddresses(
  addresses: Address[],
  entries: Entry[],
  roads: RoadLines,
  localities: Localities,
) {
  const hosts = entries.filter(({ type }) => type !== "venue" && type !== "landmark");
  const names = groupBy(
    unique(hosts.map(({ name }) => name)),
    (name) => looseKeysOf(name)[0] ?? "",
  );
  const settlementsNear = finderOf(hosts.filter(({ type }) => type !== "street"));

  function hostOf(address: Address, wanted: string[], maxKm: number) {
    if (wanted.length === 0) return undefined;
    const isNamed = (entry?: Entry) => entry !== undefined && wanted.includes(entry.name);
    const streetOn = (line: number) => entries[roads.entryOf(line)];
    const line = roads.nearest(address, maxKm, (id) => isNamed(streetOn(id)));
    if (!line) return settlementsNear(address, 1, maxKm, isNamed)[0];
    address.streetId = roads.entryOf(line.id);

    // A street that crosses a border is two entries, and the address is listed in its own town.
    const town = localities.townOf(address);
    const isAtHome = (id: number) => streetOn(id)?.town === town && isNamed(streetOn(id));
    return streetOn(
      ((isAtHome(line.id) ? line : roads.nearest(address, maxKm, isAtHome)) ?? line).id,
    );
  }

  const placed = new Map<Entry, Address[]>();
  const strays: Address[] = [];
  for (const [street, group] of groupBy(addresses, (address) => address.street)) {
    const alike = looseKeysOf(street).flatMap((key) => names.get(key) ?? []);
    const same = alike.filter((name) => nameKey(name) === nameKey(street));
    for (const address of group) {
      const host = hostOf(address, same, STREET_GAP_KM) ?? hostOf(address, alike, SLOPPY_NAME_KM);
      if (host) addTo(placed, host, address);
      else if (address.number ?? address.range) strays.push(address);
    }
  }
  for (const cluster of clustersOf(strays, ({ street }) => nameKey(street), STREET_GAP_KM)) {
    const entry = impliedStreet(cluster, localities);
    entries.push(entry);
    placed.set(entry, cluster);
  }
  for (const [entry, own] of placed) {
    entry.context = unique(own.flatMap(({ city }) => city ?? [])).join(" ");
    entry.postcodes = postcodesOf(own);
  }
  return placed;
}
