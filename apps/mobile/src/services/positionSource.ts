import * as Location from "expo-location";
import { Platform } from "react-native";
import { reportFault } from "./faults";
import type { WatchPurpose } from "./types";
import { WATCH_OPTIONS } from "./watchOptions";

// With network location off, Android would ask to turn it on at every request.
const NO_DIALOG = { mayShowUserSettingsDialog: false };

export const currentPosition = () =>
  Location.getCurrentPositionAsync({
    ...NO_DIALOG,
    // Asked for ten metres, iOS searches for ten seconds indoors before it gives what it has.
    accuracy: Platform.OS === "ios" ? Location.Accuracy.Balanced : Location.Accuracy.High,
  });

export function watchPosition(onPosition: Location.LocationCallback, purpose: WatchPurpose) {
  const options = { ...NO_DIALOG, ...WATCH_OPTIONS[purpose], distanceInterval: 0 };
  const watching = Location.watchPositionAsync(options, onPosition).catch(reportFault);
  return () => void watching.then((subscription) => subscription?.remove());
}
