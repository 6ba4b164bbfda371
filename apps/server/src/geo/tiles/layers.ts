// What the map shows at each zoom. The browser's style draws these layers and properties.
import { MAX_TILE_ZOOM, type Point } from "@ride-cargo/core";
import type { Feature } from "geojson";
import { groupBy } from "../places/collections";
import type { Network, Road, Town, TownKind } from "../region/network";
import type { RoadKind } from "../region/roadTags";
import { joinLines } from "./joinLines";

/** The first zoom at which each kind is drawn, and at which its name is. */
const ROAD_ZOOMS: Record<RoadKind, { line: number; name: number }> = {
  motorway: { line: 0, name: 12 },
  primary: { line: 6, name: 12 },
  secondary: { line: 8, name: 12 },
  tertiary: { line: 9, name: 13 },
  street: { line: 11, name: MAX_TILE_ZOOM },
  lane: { line: 13, name: MAX_TILE_ZOOM },
};
const LINK_ZOOM = 11;
const TOWN_ZOOMS: Record<TownKind, number> = { city: 0, town: 7, village: 10, suburb: 11 };

export const roadZoom = ({ kind, link }: Road) =>
  Math.max(ROAD_ZOOMS[kind].line, link ? LINK_ZOOM : 0);
const nameZoom = ({ kind, link, name }: Road) => (name && !link ? ROAD_ZOOMS[kind].name : Infinity);
export const townZoom = ({ kind }: Town) => TOWN_ZOOMS[kind];

const position = ({ lat, lng }: Point) => [lng, lat];

/** One feature for all the roads that look alike, which keeps tiles small. */
function mergedLines(
  roads: Road[],
  pointOf: Network["pointOf"],
  describe: (road: Road) => Feature["properties"],
): Feature[] {
  return [...groupBy(roads, (road) => JSON.stringify(describe(road)))].map(([look, alike]) => ({
    type: "Feature",
    properties: JSON.parse(look) as Feature["properties"],
    geometry: {
      type: "MultiLineString",
      coordinates: joinLines(alike.map(({ refs }) => refs)).map((line) =>
        line.map((ref) => position(pointOf(ref))),
      ),
    },
  }));
}

/** Each feature's `minZoom` is the first zoom that shows it. Names past `maxZoom` are left out. */
export function layersOf(network: Network, maxZoom: number): Record<string, Feature[]> {
  const { roads, towns, pointOf } = network;
  const named = roads.filter((road) => nameZoom(road) <= maxZoom);
  return {
    roads: mergedLines(roads, pointOf, (road) => ({
      kind: road.kind,
      link: road.link,
      minZoom: roadZoom(road),
    })),
    names: mergedLines(named, pointOf, (road) => ({ name: road.name, minZoom: nameZoom(road) })),
    towns: towns.map((town) => ({
      type: "Feature",
      properties: { kind: town.kind, name: town.name, minZoom: townZoom(town) },
      geometry: { type: "Point", coordinates: position(town) },
    })),
  };
}
