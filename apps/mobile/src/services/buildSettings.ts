import Constants from "expo-constants";
import { z } from "zod";

const settingsSchema = z.object({
  apiUrl: z.string().optional(),
  /** Whether this build has a Google Maps key, by platform. */
  hasMapsKey: z.record(z.string(), z.boolean()).default({}),
});

/** What `app.config.ts` read from the environment when this build was made. */
export const buildSettings = () => settingsSchema.parse(Constants.expoConfig?.extra ?? {});
