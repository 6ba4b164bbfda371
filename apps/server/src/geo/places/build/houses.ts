import { streetAndNumber, toLabel } from "../label";
import { collectLines } from "../lines";
import { UNNAMED } from "../roads";
import type { StoreWriter } from "../store";
import { houseKey } from "../text/houseNumbers";
import { toWords } from "../text/words";
import { clustersOf, representativeOf } from "./clusters";
import { STREET_GAP_KM, type Entry } from "./entries";
import type { Address } from "./features";
import type { Localities } from "./localities";

const numberKey = ({ number = "" }: Address) => houseKey(toWords(number));

/** Stores each entry's houses and ranges, and gives the lines that say where its addresses lie. */
export function storeHouses(
  entries: Entry[],
  placed: Map<Entry, Address[]>,
  localities: Localities,
  store: StoreWriter,
) {
  const lines = collectLines();
  entries.forEach((entry, entryId) => {
    function addAddress(address: Address, houseId: number | null) {
      const { range, streetId } = address;
      const id = lines.add(range?.line ?? [address, address]);
      store.addAddress({ id, streetId: streetId === UNNAMED ? entryId : streetId, houseId });
      if (range) store.addRange({ ...range, entryId, addressId: id });
    }

    const addresses = placed.get(entry) ?? [];
    for (const address of addresses) if (!address.number) addAddress(address, null);

    // One house for each number: a building and the shops in it all carry the same address.
    const numbered = addresses.filter(({ number }) => number);
    for (const same of clustersOf(numbered, numberKey, STREET_GAP_KM)) {
      const { lat, lng, number = "", city } = representativeOf(same);
      const { name, detail, distinction } = entry;
      const town = localities.townTagged(city) ?? entry.town;
      const label = toLabel(streetAndNumber(name, number), detail, distinction, town?.name);
      const houseId = store.addHouse({ lat, lng, label, entryId }, number);
      for (const address of same) addAddress(address, houseId);
    }
  });
  return lines.finish();
}
