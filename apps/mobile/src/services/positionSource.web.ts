import * as Location from "expo-location";
import { reportFault } from "./faults";
import type { WatchPurpose } from "./types";
import { WATCH_OPTIONS } from "./watchOptions";

// Passed on to the browser, which otherwise answers with its first position for ever.
const BROWSER_OPTIONS: PositionOptions = { maximumAge: 0, timeout: 8000 };

export async function currentPosition(): Promise<Location.LocationObject> {
  const options = { accuracy: Location.Accuracy.High, ...BROWSER_OPTIONS };
  // With no age allowed the position is current, but Chromium dates it by its last change.
  return { ...(await Location.getCurrentPositionAsync(options)), timestamp: Date.now() };
}

/** Asks again and again: while a real watch is open, Chromium answers no one who stands still. */
export function watchPosition(onPosition: Location.LocationCallback, purpose: WatchPurpose) {
  const ask = () => void currentPosition().then(onPosition, reportFault);
  const timer = setInterval(ask, WATCH_OPTIONS[purpose].timeInterval);
  return () => clearInterval(timer);
}
