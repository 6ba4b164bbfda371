/** The stand-in's places that are not reached by one straight road open to all. */
import type { Place, Point } from "@ride-cargo/core";
import CheapRuler from "cheap-ruler";
import { PLACES } from "./places";

export const ruler = new CheapRuler(PLACES.station.lat, "meters");

export function offset(from: Point, eastM: number, northM: number): Point {
  const [lng, lat] = ruler.offset([from.lng, from.lat], eastM, northM);
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

export const ROAD_PLACES = {
  /** From the station: 500 m north, right for 400 m, left for only 25 m, right for 300 m. */
  mill: { label: "Old Mill", ...offset(PLACES.station, 700, 525) },
  /** 70 m from the harbour across a river, and 1.27 km by the bridge. */
  quay: { label: "Opposite Quay", ...offset(PLACES.harbour, 0, 70) },
  /** 2 km east of the station. A car or a van gets there, and a truck doesn't. */
  depot: { label: "Low Bridge Depot", ...offset(PLACES.station, 2000, 0) },
} satisfies Record<string, Place>;

/** A junction, and the street that is taken from it. */
export type Corner = Point & { street: string };

/** The last streets to a place. Every route there first runs straight to the first corner. */
export const APPROACHES: { place: Place; corners: Corner[] }[] = [
  {
    place: ROAD_PLACES.mill,
    corners: [
      { street: "Mill Road", ...offset(PLACES.station, 0, 500) },
      { street: "Short Lane", ...offset(PLACES.station, 400, 500) },
      { street: "Weir Street", ...offset(PLACES.station, 400, 525) },
    ],
  },
  {
    place: ROAD_PLACES.quay,
    corners: [
      { street: "River Bridge", ...offset(PLACES.harbour, -600, 0) },
      { street: "Quay Street", ...offset(PLACES.harbour, -600, 70) },
    ],
  },
];
