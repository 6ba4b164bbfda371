import type { Point } from "@ride-cargo/core";
import { partsOfLabel, toLabel } from "../label";
import type { RoadLines } from "../roads";
import { toWords } from "../text/words";
import type { Finder, Search } from "./finder";
import { explainsAll, type Match } from "./ranking";
import type { Scored } from "./scores";

const OPENING =
  /^\s*(?:(?:the )?(?:corner|cnr|junction|intersection)\.?(?: of)?|(?:esquina|cruzamento|cruce|angle)(?: d[aeo])?|ecke|kreuzung|hörnet(?: av)?|угол) /iu;
const SEPARATOR =
  /[&/+@×]| (?:and|at|x|e|y|et|und|och|og|en|и|com|con|ecke|corner|angolo|esq(?:uina|\.)?(?: co[mn])?)(?= )/giu;
/** A name may hold such a word itself, but each one tried costs two more searches. */
const MOST_SEPARATORS = 2;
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

/** Where the nodes of the likeliest of `streets` come near one of `others`, above ground. */
function meetings(streets: Match[], others: Match[], roads: RoadLines) {
  const byId = new Map(others.toReversed().map((match) => [match.entryId, match]));
  const isOther = (id: number) => byId.has(roads.entryOf(id)) && roads.isAboveGround(id);
  return streets.slice(0, STREETS_TRIED).flatMap((street) =>
    Array.from(roads.linesOf(street.entryId))
      .filter(roads.isAboveGround)
      .flatMap(roads.pointsOf)
      .flatMap((node) => roads.within(node, MEETING_KM, isOther))
      .map(({ id, point, km }) => ({
        street,
        other: byId.get(roads.entryOf(id)) as Match,
        point,
        km,
      })),
  );
}

function junctionsOf(firstText: string, secondText: string, search: Search): Scored[] {
  const { store, near } = search;
  const seconds = streetsCalled(secondText, near, search);
  if (!seconds[0]) return [];
  // A town is typed after the second street, and holds for both.
  const firsts = streetsCalled(firstText, store.entry(seconds[0].entryId), search);
  const closestFirst = [
    ...meetings(firsts, seconds, store.roads),
    ...meetings(seconds, firsts, store.roads).map((at) => ({
      ...at,
      street: at.other,
      other: at.street,
    })),
  ].sort((a, b) => a.km - b.km);

  const byPair = new Map<string, Scored>();
  for (const { street, other, point } of closestFirst) {
    const pair = `${street.entryId} ${other.entryId}`;
    if (street.entryId === other.entryId || byPair.has(pair)) continue;
    const [name] = partsOfLabel(store.entry(street.entryId).label);
    const [otherName, ...details] = partsOfLabel(store.entry(other.entryId).label);
    const place = { label: toLabel(`${name} & ${otherName}`, ...details), ...point };
    if (name !== otherName) byPair.set(pair, { place, score: (street.score + other.score) / 2 });
  }
  return [...byPair.values()];
}

/** "Main St & High St", "corner of Main and High". */
export const findJunctions: Finder = (typed, search) => {
  const text = typed.replace(OPENING, "");
  if (toWords(text).length > MOST_WORDS) return [];
  return [...text.matchAll(SEPARATOR)]
    .slice(0, MOST_SEPARATORS)
    .flatMap(({ 0: separator, index }) =>
      junctionsOf(text.slice(0, index), text.slice(index + separator.length), search),
    );
};
