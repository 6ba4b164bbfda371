import { addTo, groupBy } from "../collections";
import { toLabel } from "../label";
import type { Postcode } from "../store";
import { postcodeWord, withoutCountry } from "../text/words";
import { representativeOf, type Cluster } from "./clusters";
import type { Postal } from "./features";
import type { Localities } from "./localities";

/** A town with less than this share of a postcode, beside its main town's, only borders on it. */
const LEAST_SHARE = 0.25;
/** The "4000" of "4000-200" and the "SW1A" of "SW1A 1AA" name an area too. */
const DISTRICT = /^(\d{4,5}|[a-z]{1,2}\d[a-z\d]?)(?=[ -]\w+$)/i;

/** The most central address of each postcode, in each town that has it. */
export function* postcodeAreas(places: Postal[], { townOf }: Localities): Generator<Postcode> {
  const byKey = new Map<string, { code: string; members: Postal[] }[]>();
  for (const [tag, members] of groupBy(places, ({ postcode }) => postcode ?? "")) {
    const codes = tag.split(/[;,]/).map(withoutCountry);
    for (const code of codes.flatMap((code) => [code, ...(DISTRICT.exec(code)?.slice(1) ?? [])])) {
      if (/\d/.test(code)) addTo(byKey, postcodeWord(code), { code, members });
    }
  }

  for (const [key, spellings] of byKey) {
    const code = spellings.sort((a, b) => b.members.length - a.members.length)[0]?.code ?? key;
    const all = spellings.flatMap(({ members }) => members);
    const towns = [...groupBy(all, (place) => townOf(place)?.name ?? "")];
    const most = Math.max(...towns.map(([, members]) => members.length));
    for (const [town, members] of towns) {
      if (members.length < most * LEAST_SHARE) continue;
      const { lat, lng } = representativeOf(members as Cluster<Postal>);
      yield { key, label: toLabel(code, town), lat, lng };
    }
  }
}
