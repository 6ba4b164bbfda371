import { encodePath, roundKm, straightLineKm, type Point } from "@ride-cargo/core";
import type { Geo } from "../../src/geo/types";
import { AREA, PLACES } from "./places";

const MINUTES_PER_KM = 2;

const places = Object.values(PLACES);
const isOnIsland = (point: Point) => straightLineKm(point, PLACES.island) < 1;

/** Fixed places and straight-line routes. `routerCalls` counts the routes asked for. */
export function straightGeo() {
  const geo: Geo & { routerCalls: number } = {
    area: AREA,
    routerCalls: 0,

    async route(from, to) {
      geo.routerCalls += 1;
      if (isOnIsland(from) || isOnIsland(to)) return null;
      const distanceKm = roundKm(straightLineKm(from, to));
      const durationMin = Math.max(1, Math.round(distanceKm * MINUTES_PER_KM));
      return { distanceKm, durationMin, polyline: encodePath([from, to]) };
    },

    async search(text, near) {
      const found = places.filter(({ label }) => label.toLowerCase().includes(text.toLowerCase()));
      return near ? found.sort((a, b) => straightLineKm(near, a) - straightLineKm(near, b)) : found;
    },

    async reverse({ lat, lng }) {
      const known = places.find((place) => straightLineKm(place, { lat, lng }) < 0.5);
      return { label: known?.label ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`, lat, lng };
    },

    tile: async () => new Uint8Array(),
    close: async () => {},
  };
  return geo;
}
