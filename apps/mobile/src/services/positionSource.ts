import * as Location from "expo-location";
import { Platform } from "react-native";
import { reportFault } from "./faults";

export const FRESH_FIX: Location.LocationOptions = {
  // Asked for ten metres, iOS searches for ten seconds indoors before it gives what it has.
  accuracy: Platform.OS === "ios" ? Location.Accuracy.Balanced : Location.Accuracy.High,
  // With network location off, Android would ask to turn it on at every request.
  mayShowUserSettingsDialog: false,
};

export function watchPosition(onPosition: Location.LocationCallback): () => void {
  // `timeInterval` is Android's; iOS reports about once a second by itself.
  const watching = Location.watchPositionAsync(
    { ...FRESH_FIX, accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 },
    onPosition,
  ).catch(reportFault);
  return () => void watching.then((subscription) => subscription?.remove());
}
