// What the map shows at each zoom. The browser's style draws these layers and properties.
import { MAX_TILE_ZOOM, type Point } from "@ride-cargo/core";
import type { Feature } from "geojson";
import type { Network, Road, RoadKind, TownKind } from "../region/network";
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

const position = ({ lat, lng }: Point) => [lng, lat];

/** One feature for all the roads that look alike, which keeps tiles small. */
function mergedLines(roads: Road[], describe: (road: Road) => Feature["properties"]): Feature[] {
  const groups = new Map<string, { properties: Feature["properties"]; lines: Point[][] }>();
  for (const road of roads) {
    const properties = describe(road);
    const key = JSON.stringify(properties);
    const group = groups.get(key) ?? { properties, lines: [] };
    group.lines.push(road.points);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ properties, lines }) => ({
    type: "Feature",
    properties,
    geometry: {
      type: "MultiLineString",
      coordinates: joinLines(lines).map((line) => line.map(position)),
    },
  }));
}

export function layersAt(zoom: number, { roads, towns }: Network): Record<string, Feature[]> {
  const drawn = roads.filter(
    ({ kind, link }) => zoom >= Math.max(ROAD_ZOOMS[kind].line, link ? LINK_ZOOM : 0),
  );
  const named = drawn.filter(
    ({ kind, link, name }) => name && !link && zoom >= ROAD_ZOOMS[kind].name,
  );
  return {
    roads: mergedLines(drawn, ({ kind, link }) => ({ kind, link })),
    names: mergedLines(named, ({ name }) => ({ name })),
    towns: towns
      .filter(({ kind }) => zoom >= TOWN_ZOOMS[kind])
      .map((town) => ({
        type: "Feature",
        properties: { kind: town.kind, name: town.name },
        geometry: { type: "Point", coordinates: position(town) },
      })),
  };
}
