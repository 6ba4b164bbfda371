import { VectorTile } from "@mapbox/vector-tile";
import { MAX_TILE_ZOOM } from "@ride-cargo/core";
import { PbfReader } from "pbf";
import { expect, test } from "vitest";
import { readNetwork } from "../../../src/geo/region/network";
import { buildTiles } from "../../../src/geo/tiles/buildTiles";
import { openTiles } from "../../../src/geo/tiles/tileFile";
import { mapFile, road } from "../support/maps";
import { saved } from "./files";

test("a road is drawn in each tile that it crosses, even one with none of its nodes", async () => {
  // Four tiles of every zoom meet at 0°, 0°. The road cuts the corner of the north-western one.
  const ends = [
    { lat: -0.01, lng: -0.015 },
    { lat: 0.015, lng: 0.01 },
  ];
  const { network } = await readNetwork(saved(mapFile([road({ highway: "motorway" }, ...ends)])));
  const file = saved("");
  buildTiles(network, file);

  const tiles = openTiles(file);
  function roadsIn(z, west, north) {
    const tile = tiles.read({ z, x: 2 ** (z - 1) - west, y: 2 ** (z - 1) - north });
    return new VectorTile(new PbfReader(tile)).layers.roads?.length ?? 0;
  }
  for (let z = 5; z <= MAX_TILE_ZOOM; z++) {
    expect([roadsIn(z, 1, 0), roadsIn(z, 1, 1), roadsIn(z, 0, 1)], `zoom ${z}`).toEqual([1, 1, 1]);
  }
  expect(roadsIn(MAX_TILE_ZOOM, 0, 0)).toBe(0);
  tiles.close();
});
