/** Hand-offs to the dialler, the phone's navigation app and its settings. */
import { toPointPair, type Point } from "@ride-cargo/core";
import { Linking, Platform } from "react-native";

export const dial = (phone: string) => Linking.openURL(`tel:${phone}`);

/** By coordinates alone: a label could be matched to some other place. */
export function navigateTo(point: Point) {
  const pair = toPointPair(point);
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${pair}&dirflg=d`,
      android: `geo:${pair}?q=${pair}`,
      default: `https://www.openstreetmap.org/directions?to=${pair}`,
    }),
  );
}

/** Null in a browser, which lets no page open its settings. */
export const openSettings = Platform.OS === "web" ? null : () => Linking.openSettings();
