import Constants from "expo-constants";
import { buildSettings } from "./buildSettings";

/** Where the API is, or null when this build has no address that it may use. */
export function serverAddress(): string | null {
  const apiUrl = buildSettings().apiUrl?.replace(/\/+$/, "");
  if (!__DEV__) return apiUrl?.startsWith("https://") ? apiUrl : null;
  // Expo's development server forwards /api to the server that `npm run phone` starts.
  const developmentHost = Constants.expoConfig?.hostUri;
  return apiUrl || (developmentHost ? `http://${developmentHost}/api` : null);
}
