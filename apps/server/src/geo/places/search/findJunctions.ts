import type { Point } from "@ride-cargo/core";
import { cheapest, groupBy } from "../collections";
import { partsOfLabel, toLabel } from "../label";
import type { RoadLines } from "../roads";
import { toWords } from "../text/words";
import type { Finder, Search } from "./finder";
import { explainsAll, type Match } from "./ranking";
import type { Scored } from "./scores";

const OPENING =
  /^\s*(?:(?:the )?(?:corner|cnr|junction|intersection)\.?(?: of)?|(?:esquina|cruzamento|cruce|angle)(?: d[aeo])?|ecke|kreuzung|hörnet(?: av)?|угол) /iu;
const JOINT =
  /[&/\\+@×]| (?:and|at|x|e|y|et|und|och|og|en|и|com|con|ecke|corner|angolo|esq(?:uina|\.)?(?: co[mn])?)(?= )/giu;
/** Each costs two more searches. A name may hold such a word itself. */
const MOST_JOINTS = 2;
const MOST_WORDS = 16;
const STREETS_TRIED = 4;
/** Streets that end at one roundabout or square meet too. */
const MEETING_KM = 0.04;

function streetsCalled(text: string, near: Point | null, { store, readQuery, rank }: Search) {
  if (text.trim().length < 3 || !/\p{L}/u.test(text)) return [];
  const query = readQuery(text);
  return rank
    .byName(query, near, store.roads.isStreet)
    .filter(({ explained }) => explainsAll(query, explained));
}

/** Where the nodes of the likeliest of `streets` touch one of `others`. */
function contacts(streets: Match[], others: Match[], roads: RoadLines) {
  const byId = new Map(others.toReversed().map((match) => [match.entryId, match]));
  return streets.slice(0, STREETS_TRIED).flatMap((street) => {
    const isOther = (id: number) =>
      roads.entryOf(id) !== street.entryId && byId.has(roads.entryOf(id));
    return Array.from(roads.linesOf(street.entryId))
      .flatMap(roads.pointsOf)
      .flatMap((node) => roads.within(node, MEETING_KM, isOther))
      .map(({ id, point, km }) => ({
        pair: [street, byId.get(roads.entryOf(id)) ?? street],
        point,
        km,
      }));
  });
}

function junctionsOf(firstText: string, secondText: string, search: Search): Scored[] {
  const { store, near } = search;
  const seconds = streetsCalled(secondText, near, search);
  if (!seconds[0]) return [];
  // A town is typed after the second street, and holds for both.
  const firsts = streetsCalled(firstText, store.entry(seconds[0].entryId), search);
  const all = [
    ...contacts(firsts, seconds, store.roads),
    ...contacts(seconds, firsts, store.roads).map((at) => ({ ...at, pair: at.pair.toReversed() })),
  ];
  const byPair = groupBy(all, ({ pair }) => pair.map(({ entryId }) => entryId).join());
  return [...byPair.values()].flatMap((group) => {
    const { pair: [first, second] = [], point } = cheapest(group, ({ km }) => km) ?? {};
    if (!first || !second || !point) return [];
    const [firstName] = partsOfLabel(store.entry(first.entryId).label);
    const [secondName, ...details] = partsOfLabel(store.entry(second.entryId).label);
    if (firstName === secondName) return [];
    const label = toLabel(`${firstName} & ${secondName}`, ...details);
    return { place: { label, ...point }, score: (first.score + second.score) / 2 };
  });
}

/** "Main St & High St", "corner of Main and High". */
export const findJunctions: Finder = (typed, search) => {
  const text = typed.replace(OPENING, "");
  if (toWords(text).length > MOST_WORDS) return [];
  return [...text.matchAll(JOINT)]
    .slice(0, MOST_JOINTS)
    .flatMap(({ 0: joint, index }) =>
      junctionsOf(text.slice(0, index), text.slice(index + joint.length), search),
    );
};
