/** The native projects, as Expo generates them from app.config.ts. */
import { execFile } from "node:child_process";
import { cp, readFile, symlink } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import plistFormat from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, describe, expect, test } from "vitest";
import { colors } from "../../apps/mobile/src/theme";
import { EXPO, NO_PHONE_SETTINGS, OFFLINE } from "../support/expo";
import { MOBILE, ROOT } from "../support/paths";
import { inScratch } from "../support/scratch";

function expo(args: string[], settings: NodeJS.ProcessEnv, cwd = MOBILE) {
  const env = { ...process.env, ...OFFLINE, ...NO_PHONE_SETTINGS, ...settings };
  return promisify(execFile)(process.execPath, [EXPO, ...args], { cwd, env });
}

const readConfig = async (settings: NodeJS.ProcessEnv) =>
  JSON.parse((await expo(["config", "--type", "public", "--json"], settings)).stdout);

const generate = (settings: NodeJS.ProcessEnv) =>
  inScratch(async (copy) => {
    for (const name of ["app.config.ts", "package.json", "assets"]) {
      await cp(join(MOBILE, name), join(copy, name), { recursive: true });
    }
    await symlink(join(ROOT, "node_modules"), join(copy, "node_modules"));
    await expo(["prebuild", "--no-install"], settings, copy);
    const android = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(copy, "android/app/src/main/AndroidManifest.xml"),
    );
    return {
      config: await readConfig(settings),
      plist: plistFormat.parse(await readFile(join(copy, "ios/RideCargo/Info.plist"), "utf8")),
      manifest: android.manifest,
      application: AndroidConfig.Manifest.getMainApplicationOrThrow(android),
    };
  });

const attributes = <Values>(elements: { $: Values }[] = []) => elements.map(({ $ }) => $);

describe("a release", () => {
  let native: Awaited<ReturnType<typeof generate>>;
  beforeAll(async () => {
    native = await generate({
      NODE_ENV: "production",
      API_URL: " https://rides.example.com ",
      GOOGLE_MAPS_IOS_KEY: "ios-key",
      GOOGLE_MAPS_ANDROID_KEY: "android-key",
    });
  });

  test("takes its address and map keys from the environment", () => {
    expect(native.config.extra).toEqual({
      apiUrl: "https://rides.example.com",
      hasMapsKey: { ios: true, android: true },
    });
    expect(native.plist.GMSApiKey).toBe("ios-key");
    expect(attributes(native.application["meta-data"])).toContainEqual({
      "android:name": "com.google.android.geo.API_KEY",
      "android:value": "android-key",
    });
  });

  test("asks iOS only for foreground location, the camera and photos", () => {
    const asked = Object.keys(native.plist).filter((key) => key.endsWith("UsageDescription"));
    expect(asked.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(native.plist.UIBackgroundModes).toBeUndefined();
  });

  test("asks Android for no background location, microphone or overlay", () => {
    const asked = attributes(native.manifest["uses-permission"])
      .filter((permission) => permission["tools:node"] !== "remove")
      .map((permission) => permission["android:name"]?.replace("android.permission.", ""));
    // Gradle merges CAMERA in from the picker's own manifest. Storage is photos before Android 13.
    expect(asked.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("keeps the token out of backups and off plain HTTP", () => {
    expect(native.application.$["android:allowBackup"]).toBe("false");
    expect(native.application.$["android:usesCleartextTraffic"]).toBeUndefined();
    expect(native.plist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
    expect(native.plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("has the theme's colours", () => {
    expect(native.config.android.adaptiveIcon.backgroundColor).toBe(colors.primary);
    expect(native.config.web.themeColor).toBe(colors.white);
  });
});

test("without settings, the app is told that it has no address and no map key", async () => {
  const config = await readConfig({ GOOGLE_MAPS_IOS_KEY: " " });
  expect(config.extra).toEqual({ hasMapsKey: { ios: false, android: false } });
});

test("a release for an address without TLS is refused", async () => {
  const settings = { NODE_ENV: "production", API_URL: "http://rides.example.com" };
  await expect(readConfig(settings)).rejects.toThrow("API_URL must start with https://");
});
