import { SECOND_MS, type Fix } from "@ride-cargo/core";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { currentPosition, watchPosition } from "./positionSource";
import type { LocationAccess, LocationService } from "./types";

/** Shorter than the presence interval, so that requests never pile up. */
const FIX_TIME_LIMIT_MS = 9 * SECOND_MS;

function toAccess({
  status,
  canAskAgain,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationAccess {
  if (status === Location.PermissionStatus.UNDETERMINED) return "unasked";
  // A browser claims that it can ask again, and never does.
  if (status === Location.PermissionStatus.DENIED)
    return canAskAgain && Platform.OS === "android" ? "refused" : "denied";
  // Good to a few kilometres, which would name the wrong street and mislead the customer.
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "granted";
}

/** iOS gives a negative number for what it doesn't know, and a browser null or NaN. */
const ifKnown = (value: number | null) => (value !== null && value >= 0 ? value : null);

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    // Five decimals are about a metre, and drop the jitter below it.
    lat: Number(coords.latitude.toFixed(5)),
    lng: Number(coords.longitude.toFixed(5)),
    at: Math.round(timestamp),
    accuracyM: ifKnown(coords.accuracy),
    speedMps: ifKnown(coords.speed),
    heading: ifKnown(coords.heading),
  };
}

const access = async () => toAccess(await Location.getForegroundPermissionsAsync());

async function findPosition(): ReturnType<LocationService["locate"]> {
  // Checked first: Android would otherwise raise its own prompt, every ten seconds.
  if (!(await Location.hasServicesEnabledAsync())) return { problem: "switched_off" };
  const given = await access();
  if (given !== "granted") return { problem: given === "approximate" ? given : "denied" };
  return currentPosition().then(
    (position) => ({ fix: toFix(position) }),
    () => ({ problem: "no_signal" }),
  );
}

export const location: LocationService = {
  access,
  ask: async () => toAccess(await Location.requestForegroundPermissionsAsync()),
  locate: () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => resolve({ problem: "no_signal" }), FIX_TIME_LIMIT_MS);
      findPosition()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    }),
  watch: (onFix, purpose) => watchPosition((position) => onFix(toFix(position)), purpose),
};
