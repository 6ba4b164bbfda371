// Draws every tile once, at build time, so that serving one is a single look-up.
import { GeoJSONVT, type GeoJSONVTTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { MAX_TILE_ZOOM, type TileAddress } from "@ride-cargo/core";
import type { Network } from "../region/network";
import { layersAt } from "./layers";
import { writeTiles, type Tile } from "./tileFile";

const EXTENT = 4096;

function* tilesAt(zoom: number, network: Network): Generator<Tile> {
  const options = {
    extent: EXTENT,
    maxZoom: MAX_TILE_ZOOM,
    indexMaxZoom: 0,
  };
  const layers = Object.entries(layersAt(zoom, network)).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: "FeatureCollection", features }, options),
  }));

  // Walks down from the whole world, so that empty land and sea cost nothing.
  function* under({ z, x, y }: TileAddress): Generator<Tile> {
    const content: Record<string, GeoJSONVTTile> = {};
    let reached = false;
    for (const { name, index } of layers) {
      const tile = index.getTile(z, x, y);
      if (tile) reached = true;
      if (tile?.features.length) content[name] = tile;
    }
    if (z === zoom) {
      const data = fromGeojsonVt(content, { version: 2, extent: EXTENT });
      if (data.length > 0) yield { z, x, y, data };
    } else if (reached) {
      for (const quarter of [0, 1, 2, 3]) {
        yield* under({ z: z + 1, x: 2 * x + (quarter % 2), y: 2 * y + Math.floor(quarter / 2) });
      }
    }
  }
  yield* under({ z: 0, x: 0, y: 0 });
}

function* allTiles(network: Network): Generator<Tile> {
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) yield* tilesAt(zoom, network);
}

export const buildTiles = (network: Network, file: string) => writeTiles(file, allTiles(network));
