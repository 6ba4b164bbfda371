import { createRequire } from "node:module";
import { join } from "node:path";
import pLimit from "p-limit";
import { MOBILE } from "./paths";
import { runNode, start } from "./processes";
import type { Server } from "./serving";

export const EXPO = createRequire(join(MOBILE, "package.json")).resolve("expo/bin/cli");

/** Expo's tools then need no account or network, and send no telemetry. */
export const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const NO_PHONE_SETTINGS = {
  EXPO_NO_DOTENV: "1",
  API_URL: "",
  GOOGLE_MAPS_IOS_KEY: "",
  GOOGLE_MAPS_ANDROID_KEY: "",
};

/** NativeWind empties its generated styles as Metro starts, also under one that is running. */
const oneAtATime = pLimit(1);

/** Runs an Expo command that makes a release bundle, with none of this shell's phone settings. */
export const runMetro = (args: string[], env?: NodeJS.ProcessEnv) =>
  oneAtATime(() =>
    runNode([EXPO, ...args], {
      cwd: MOBILE,
      // Not to standard output, where `npm pack` prints its result.
      stdio: ["ignore", 2, 2],
      env: { ...OFFLINE, ...NO_PHONE_SETTINGS, NODE_ENV: "production", ...env },
    }),
  );

/** Runs Expo's development server, which forwards /api to `server`. Gives the exit code. */
export async function serveApp(server: Server, options: string[]) {
  const expo = start(process.execPath, [EXPO, "start", ...options], {
    cwd: MOBILE,
    // Metro watches no file if CI is set.
    env: {
      ...OFFLINE,
      ...process.env,
      CI: "0",
      NODE_ENV: "development",
      FORWARD_API_TO: server.url,
    },
  });
  // Neither is of use without the other.
  return Promise.race([server.ended, expo.ended]).finally(expo.stop);
}
