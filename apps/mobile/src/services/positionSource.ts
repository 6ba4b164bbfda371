import * as Location from "expo-location";
import { reportFault } from "./faults";

export const FRESH_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // With network location off, Android would ask to turn it on at every request.
  mayShowUserSettingsDialog: false,
};

export function watchPosition(onPosition: Location.LocationCallback): () => void {
  // `timeInterval` is Android's; iOS reports about once a second by itself.
  const watching = Location.watchPositionAsync(
    { ...FRESH_FIX, timeInterval: 2000, distanceInterval: 0 },
    onPosition,
  ).catch(reportFault);
  return () => void watching.then((subscription) => subscription?.remove());
}
