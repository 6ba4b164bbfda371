import { straightLineKm, type Point, type RouteTime } from "@ride-cargo/core";
import type { Geo } from "../../src/geo/types";
import { AREA, PLACES } from "./places";
import { ROAD_PLACES } from "./roadPlaces";
import { straightRoute } from "./straightRoutes";

const places = [...Object.values(PLACES), ...Object.values(ROAD_PLACES)];

const nearestTo = (point: Point) => (a: Point, b: Point) =>
  straightLineKm(point, a) - straightLineKm(point, b);

const timeOf = ({ distanceKm, durationMin }: RouteTime) => ({ distanceKm, durationMin });

/** Fixed places and straight-line routes. `routerCalls` counts the routes and road times asked for. */
export function straightGeo() {
  const geo: Geo & { routerCalls: number } = {
    area: AREA,
    routerCalls: 0,

    async route(from, to) {
      geo.routerCalls += 1;
      const route = straightRoute(from, to, "car");
      return route && { ...timeOf(route), polyline: route.polyline };
    },

    async guidedRoute(from, to, { vehicle }) {
      geo.routerCalls += 1;
      return straightRoute(from, to, vehicle.type);
    },

    async routeTimes(from, stops, { vehicle }) {
      geo.routerCalls += 1;
      const routes = stops.map((stop) => straightRoute(from, stop, vehicle.type));
      return routes.map((route) => route && timeOf(route));
    },

    hasRoadNear: async (point) => straightRoute(point, point, "car") !== null,

    async search(text, near) {
      const found = places.filter(({ label }) => label.toLowerCase().includes(text.toLowerCase()));
      return near ? found.sort(nearestTo(near)) : found;
    },

    async reverse({ lat, lng }) {
      const [known] = places
        .filter((place) => straightLineKm(place, { lat, lng }) < 0.5)
        .sort(nearestTo({ lat, lng }));
      return { label: known?.label ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`, lat, lng };
    },

    tile: async () => new Uint8Array(),
    close: async () => {},
  };
  return geo;
}
