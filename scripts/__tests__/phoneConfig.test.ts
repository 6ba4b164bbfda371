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

/** Lends `work` a copy of the app to generate native projects in. */
const inCopy = <Result>(work: (copy: string) => Promise<Result>) =>
  inScratch(async (copy) => {
    for (const name of ["app.config.ts", "package.json", "assets"]) {
      await cp(join(MOBILE, name), join(copy, name), { recursive: true });
    }
    await symlink(join(ROOT, "node_modules"), join(copy, "node_modules"));
    return work(copy);
  });

async function generate(copy: string, settings: NodeJS.ProcessEnv) {
  await expo(["prebuild", "--no-install", "--no-clean"], settings, copy);
  const read = (path: string) => readFile(join(copy, path), "utf8");
  const android = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(copy, "android/app/src/main/AndroidManifest.xml"),
  );
  return {
    plist: plistFormat.parse(await read("ios/RideCargo/Info.plist")),
    appDelegate: await read("ios/RideCargo/AppDelegate.swift"),
    manifest: android.manifest,
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(android),
    gradle: await read("android/app/build.gradle"),
    strings: await read("android/app/src/main/res/values/strings.xml"),
  };
}

const attributes = <Values>(elements: { $: Values }[] = []) => elements.map(({ $ }) => $);

const RELEASE = {
  NODE_ENV: "production",
  API_URL: " https://rides.example.com ",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
};

let withoutKeys: Awaited<ReturnType<typeof generate>>;
let native: typeof withoutKeys;
let withoutIosKey: PromiseSettledResult<unknown>[];

// All in one copy, where Expo draws the icons only once.
beforeAll(() =>
  inCopy(async (copy) => {
    withoutKeys = await generate(copy, { NODE_ENV: "" });
    // Over the first projects, as when a refused release is put right.
    native = await generate(copy, RELEASE);
    const settings = { ...RELEASE, GOOGLE_MAPS_IOS_KEY: " " };
    withoutIosKey = await Promise.allSettled(
      ["ios", "android"].map((platform) =>
        expo(["prebuild", "--no-install", "--platform", platform], settings, copy),
      ),
    );
  }),
);

describe("a release", async () => {
  const config = await readConfig(RELEASE);

  test("takes its address and map keys from the environment", () => {
    expect(config.extra).toEqual({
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

  test("asks Android for no background work, microphone or overlay", () => {
    const asked = attributes(native.manifest["uses-permission"])
      .filter((permission) => permission["tools:node"] !== "remove")
      .map((permission) => permission["android:name"]?.replace("android.permission.", ""));
    // Gradle merges CAMERA in from the picker's own manifest. Storage is photos before Android 13.
    expect(asked.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
    expect(native.application.service).toBeUndefined();
  });

  test("starts in a UIScene on iOS, with Google's map set up", () => {
    const scenes = native.plist.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    expect(native.appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(native.appDelegate).not.toContain("UIWindow(frame:");
    expect(native.appDelegate).toContain('GMSServices.provideAPIKey("ios-key")');
  });

  test("keeps dialogs and pickers light on a dark phone", () => {
    expect(native.plist.UIUserInterfaceStyle).toBe("Light");
    expect(native.strings).toMatch(/"expo_system_ui_user_interface_style"[^>]*>light</);
  });

  test("keeps the token out of backups and off plain HTTP", () => {
    expect(native.application.$["android:allowBackup"]).toBe("false");
    expect(native.application.$["android:usesCleartextTraffic"]).toBeUndefined();
    expect(native.plist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
    expect(native.plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("has the theme's colours", () => {
    expect(config.android.adaptiveIcon.backgroundColor).toBe(colors.primary);
    expect(config.web.themeColor).toBe(colors.white);
  });
});

describe("without its platform's map key", () => {
  test("the generated project fails a release build, until it is generated with the key", () => {
    expect(withoutKeys.gradle).toMatch(/"preReleaseBuild".*\n.*throw .*GOOGLE_MAPS_ANDROID_KEY/);
    expect(withoutKeys.appDelegate).toMatch(/#if !DEBUG\n#error\(.*GOOGLE_MAPS_IOS_KEY/);
    expect(native.gradle + native.appDelegate).not.toContain("A release needs");
  });

  test("a release isn't generated, while the other platform's is", () => {
    const message = expect.stringContaining("A release needs GOOGLE_MAPS_IOS_KEY");
    expect(withoutIosKey).toMatchObject([{ reason: { message } }, { status: "fulfilled" }]);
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
