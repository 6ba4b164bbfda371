import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";

const settingsSchema = z.object({
  apiUrl: z.string().optional(),
  /** Whether this build has a Google Maps key, by platform. */
  hasMapsKey: z.record(z.string(), z.boolean()).default({}),
});

/** What `app.config.ts` read from the environment when this build was made. */
export const buildSettings = () => settingsSchema.parse(Constants.expoConfig?.extra ?? {});

/**
 * Whose map this build can draw. Null is an Android debug build without a key, where Google's map
 * would crash the app as it mounts.
 */
export function mapProvider(): "google" | "apple" | null {
  const onIphone = Platform.OS === "ios";
  // Keys are compiled in, so ours never reach Expo Go. On an iPhone it has no Google Maps at all.
  if (isRunningInExpoGo()) return onIphone ? "apple" : "google";
  if (buildSettings().hasMapsKey[Platform.OS]) return "google";
  return onIphone ? "apple" : null;
}
