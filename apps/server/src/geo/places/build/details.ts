import { groupBy } from "../collections";
import { coordinatesOf, toLabel } from "../label";
import type { RoadLines } from "../roads";
import type { Entry } from "./entries";
import type { Localities } from "./localities";

const FRONTAGE_KM = 0.15;
const LANDMARK_STREET_KM = 1;

export const labelOf = ({ name, detail, distinction, town }: Entry) =>
  toLabel(name, detail, distinction, town?.name);

/** Gives venues their street, and entries that would share a label what tells them apart. */
export function addDetails(entries: Entry[], roads: RoadLines, localities: Localities) {
  const nameOf = (street?: { entryId: number }) => street && entries[street.entryId]?.name;

  for (const entry of entries) {
    if (entry.type !== "venue" && entry.type !== "landmark") continue;
    const street = entry.detail ?? nameOf(roads.streetAt(entry, FRONTAGE_KM));
    // A stop named after its street would otherwise read as that street.
    entry.detail =
      street === entry.name ? entry.context.split(" ")[0]?.replaceAll("_", " ") : street;
  }

  const otherStreetBy = (entry: Entry) =>
    nameOf(roads.streetAt(entry, LANDMARK_STREET_KM, (id) => entries[id] !== entry));
  const distinctions = [
    (entry: Entry) => localities.districtOf(entry)?.name,
    (entry: Entry) => otherStreetBy(entry)?.replace(/^/, "near "),
    (entry: Entry) => coordinatesOf(entry).join(" "),
  ];

  function tellApart(group: Entry[], attempt: number) {
    const distinctionOf = distinctions[attempt];
    if (group.length === 1 || !distinctionOf) return;
    for (const alike of groupBy(group, labelOf).values()) {
      const found = alike.length > 1 ? alike.map(distinctionOf) : [];
      if (new Set(found).size > 1) {
        alike.forEach((entry, position) => {
          entry.detail ??= entry.distinction;
          entry.distinction = found[position];
        });
      }
      tellApart(alike, attempt + 1);
    }
  }
  for (const group of groupBy(entries, ({ name }) => name).values()) tellApart(group, 0);
}
