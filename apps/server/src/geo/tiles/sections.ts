// Splits a region along tile edges, so that only one section's geometry is in memory at a time.
import type { Bounds, TileAddress } from "@ride-cargo/core";
import { boundsAround } from "../region/area";
import type { Network } from "../region/network";

export interface Section extends Network {
  tile: TileAddress;
}

/** Web Mercator, as shares of the world's width and height. */
const across = (lng: number) => lng / 360 + 0.5;
const down = (lat: number) => 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);

/** A section for each tile of zoom `z`, with all that lies within `margin` tiles of it. */
export function sectionsOf({ roads, towns, pointOf }: Network, z: number, margin: number) {
  const sections = new Map<number, Section>();
  const tiles = 2 ** z;
  const first = (share: number) => Math.max(0, Math.floor(share * tiles - margin));
  const last = (share: number) => Math.min(tiles - 1, Math.floor(share * tiles + margin));

  function* touching({ west, east, north, south }: Bounds) {
    for (let x = first(across(west)); x <= last(across(east)); x++) {
      for (let y = first(down(north)); y <= last(down(south)); y++) {
        const key = x * tiles + y;
        const section = sections.get(key) ?? { tile: { z, x, y }, roads: [], towns: [], pointOf };
        sections.set(key, section);
        yield section;
      }
    }
  }

  for (const road of roads) {
    for (const section of touching(boundsAround(road.refs.map(pointOf)))) section.roads.push(road);
  }
  for (const town of towns) {
    for (const section of touching(boundsAround([town]))) section.towns.push(town);
  }
  return sections.values();
}
