import { groupBy } from "../collections";
import { coordinatesOf, toLabel } from "../label";
import { streetFinderOf, type StreetPieces } from "../nearby";
import type { Entry } from "./entries";
import type { Localities } from "./localities";

const FRONTAGE_KM = 0.15;
const LANDMARK_STREET_KM = 1;

export const labelOf = ({ name, details, town }: Entry) => toLabel(name, ...details, town?.name);

/** Gives venues their street, and entries that would share a label what tells them apart. */
export function addDetails(entries: Entry[], pieces: StreetPieces, localities: Localities) {
  const nearestStreet = streetFinderOf(pieces);
  const ids = new Map(entries.map((entry, id) => [entry, id]));
  const streetBy = (entry: Entry, maxKm: number) =>
    entries[nearestStreet(entry, maxKm, ids.get(entry))?.entryId ?? -1]?.name;

  for (const entry of entries) {
    if (entry.kind !== "venue" && entry.kind !== "landmark") continue;
    const street = entry.details[0] ?? streetBy(entry, FRONTAGE_KM);
    // A stop named after its street would otherwise read as that street.
    const detail = street === entry.name ? entry.context[0]?.replaceAll("_", " ") : street;
    entry.details = detail ? [detail] : [];
  }

  const distinctions = [
    (entry: Entry) => localities.districtOf(entry)?.name,
    (entry: Entry) => streetBy(entry, LANDMARK_STREET_KM)?.replace(/^/, "near "),
    (entry: Entry) => coordinatesOf(entry).join(" "),
  ];
  let alike = entries;
  for (const distinctionOf of distinctions) {
    const groups = [...groupBy(alike, labelOf).values()].filter((group) => group.length > 1);
    for (const group of groups) {
      const found = group.map(distinctionOf);
      if (new Set(found).size === 1) continue;
      group.forEach((entry, position) => {
        // Two details are the most that a label has room for.
        entry.details = [...entry.details.slice(0, 1), found[position] ?? []].flat();
      });
    }
    alike = groups.flat();
  }
}
