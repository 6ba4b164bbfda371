// Draws every tile once, at build time, so that serving one is a single look-up.
import { GeoJSONVT, type GeoJSONVTTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { MAX_TILE_ZOOM, type TileAddress } from "@ride-cargo/core";
import type { Network } from "../region/network";
import { layersOf, roadZoom, townZoom } from "./layers";
import { sectionsOf, type Section } from "./sections";
import { writeTiles, type Tile } from "./tileFile";

const OPTIONS = { extent: 4096, buffer: 64, maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0 };

/** Zooms that are drawn together, a tile of the first at a time. Later ones show more roads. */
const ZOOM_RANGES = [
  [0, 7],
  [8, 10],
  [11, MAX_TILE_ZOOM],
] as const;

/** The tile with the features that show at its zoom, less the property that says so. */
function shownIn(tile: GeoJSONVTTile) {
  const features = tile.features.flatMap((feature) => {
    const { minZoom, ...tags } = feature.tags as { minZoom: number };
    return minZoom <= tile.z ? { ...feature, tags } : [];
  });
  return { ...tile, features } as GeoJSONVTTile;
}

function tilesOf(section: Section, maxZoom: number): Generator<Tile> {
  const layers = Object.entries(layersOf(section, maxZoom)).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: "FeatureCollection", features }, OPTIONS),
  }));

  // Walks down only where there are roads, so that empty land and sea cost nothing.
  function* under({ z, x, y }: TileAddress): Generator<Tile> {
    const content: Record<string, GeoJSONVTTile> = {};
    let reached = false;
    for (const { name, index } of layers) {
      const tile = index.getTile(z, x, y);
      if (!tile) continue;
      reached = true;
      const shown = shownIn(tile);
      if (shown.features.length > 0) content[name] = shown;
    }
    const data = fromGeojsonVt(content, { version: 2, extent: OPTIONS.extent });
    if (data.length > 0) yield { z, x, y, data };
    if (!reached || z === maxZoom) return;
    for (const quarter of [0, 1, 2, 3]) {
      yield* under({ z: z + 1, x: 2 * x + (quarter % 2), y: 2 * y + Math.floor(quarter / 2) });
    }
  }
  return under(section.tile);
}

function* allTiles({ roads, towns, pointOf }: Network): Generator<Tile> {
  for (const [minZoom, maxZoom] of ZOOM_RANGES) {
    const shown = {
      roads: roads.filter((road) => roadZoom(road) <= maxZoom),
      towns: towns.filter((town) => townZoom(town) <= maxZoom),
      pointOf,
    };
    for (const section of sectionsOf(shown, minZoom, OPTIONS.buffer / OPTIONS.extent)) {
      yield* tilesOf(section, maxZoom);
    }
  }
}

export const buildTiles = (network: Network, file: string) => writeTiles(file, allTiles(network));
