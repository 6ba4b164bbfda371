import * as Location from "expo-location";
import { reportFault } from "./faults";

// Passed on to the browser, which otherwise answers with its first position for ever.
const BROWSER_OPTIONS: PositionOptions = { maximumAge: 0, timeout: 8000 };

export const FRESH_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  ...BROWSER_OPTIONS,
};

/** Asks again and again: while a real watch is open, Chromium answers no one who stands still. */
export function watchPosition(onPosition: Location.LocationCallback): () => void {
  const timer = setInterval(() => {
    Location.getCurrentPositionAsync(FRESH_FIX).then(onPosition, reportFault);
  }, 2000);
  return () => clearInterval(timer);
}
