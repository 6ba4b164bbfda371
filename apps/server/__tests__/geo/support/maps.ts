// Small maps, laid out in metres east and north of a spot in an empty sea.
import { encodeOsm } from "../../../src/geo/osmWriter";

const METRES_PER_DEGREE = 111_195;
const round = (degrees) => Number(degrees.toFixed(7));

export const at = (east, north) => ({
  lat: round(0.1 + north / METRES_PER_DEGREE),
  lng: round(-20.1 + east / METRES_PER_DEGREE),
});

export const road = (tags, ...points) => ({ tags: { highway: "residential", ...tags }, points });

/** `size` streets each way, 200 m apart, drawn a block at a time as mappers do. */
export function grid(size, [east, north] = [0, 0]) {
  const corner = (x, y) => at(east + x * 200, north + y * 200);
  const roads = [];
  for (let line = 0; line < size; line++) {
    for (let block = 1; block < size; block++) {
      roads.push(road({ name: `Row ${line}` }, corner(block - 1, line), corner(block, line)));
      roads.push(road({ name: `Column ${line}` }, corner(line, block - 1), corner(line, block)));
    }
  }
  return roads;
}

export const town = (name, point) => ({ ...point, tags: { place: "town", name } });

export function toOsm(roads, towns = []) {
  const nodes = new Map();
  const idOf = (point) => {
    const key = JSON.stringify(point);
    if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, ...point });
    return nodes.get(key).id;
  };
  const ways = roads.map(({ tags, points }, i) => ({ id: i + 1, refs: points.map(idOf), tags }));
  towns.forEach(idOf);
  return { nodes: [...nodes.values()], ways };
}

export const mapFile = (roads, towns = []) => encodeOsm(toOsm(roads, towns));

export const OLDTOWN = mapFile(grid(4), [town("Oldtown", at(300, 300))]);
export const NEWTOWN = mapFile(grid(4, [50_000, 0]), [town("Newtown", at(50_300, 300))]);
/** 600 m each, and each on its own map only. */
export const OLDTOWN_TRIP = [at(0, 200), at(600, 200)];
export const NEWTOWN_TRIP = [at(50_000, 200), at(50_600, 200)];
