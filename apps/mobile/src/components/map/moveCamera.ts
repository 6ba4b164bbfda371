import type { Point } from "@ride-cargo/core";
import { Platform } from "react-native";
import type MapView from "react-native-maps";
import { animate, between } from "./animation";
import { CAMERA_MOVE_MS, type Camera } from "./canvasProps";

export const toCoordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Apple's camera takes a height in metres. From here it shows about what zoom 0 does. */
const ZOOM_0_ALTITUDE = 8e7;

const toNative = ({ centre, heading, zoom }: Camera) => ({
  center: toCoordinate(centre),
  heading,
  // Google's zoom 0 is half as wide.
  zoom: zoom + 1,
  altitude: ZOOM_0_ALTITUDE / 2 ** zoom,
});

function cameraBetween(from: Camera, to: Camera, share: number): Camera {
  const shortestTurn = ((to.heading - from.heading + 540) % 360) - 180;
  return {
    centre: between(from.centre, to.centre, share),
    heading: (from.heading + shortestTurn * share + 360) % 360,
    zoom: from.zoom + (to.zoom - from.zoom) * share,
  };
}

/** Moves the phone's map to `to` by the next fix, keeping `shown` up to date. Gives the function that stops it. */
export function moveCamera(map: MapView, shown: { current: Camera | null }, to: Camera) {
  if (Platform.OS !== "ios") return map.animateCamera(toNative(to), { duration: CAMERA_MOVE_MS });
  // On iOS the library drops the duration, and the map would hop and stand.
  const from = shown.current ?? to;
  return animate(CAMERA_MOVE_MS, (share) =>
    map.setCamera(toNative((shown.current = cameraBetween(from, to, share)))),
  );
}
