import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withAppBuildGradle, withAppDelegate } from "expo/config-plugins";
import { version } from "./package.json";

/** Change it to one of your own before a first release: the stores know the app by it. */
const APP_ID = "org.ridecargo.app";

// Expo's loader can't import src/theme.ts, so a test holds these equal to it.
const PRIMARY = "#D62828";
const WHITE = "#FFFFFF";

const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

const isRelease = setting("NODE_ENV") === "production";
const apiUrl = setting("API_URL");
const iosKey = setting("GOOGLE_MAPS_IOS_KEY");
const androidKey = setting("GOOGLE_MAPS_ANDROID_KEY");

// The app would refuse it too, but only once it is on a phone.
const allowedUrl = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
if (apiUrl && !allowedUrl.test(apiUrl)) {
  throw new Error("API_URL must start with https://. Only development allows http://.");
}

const config: ExpoConfig = {
  name: "Ride Cargo",
  slug: "ride-cargo",
  description: "Order a ride or a cargo delivery, or drive for others.",
  version,
  orientation: "portrait",
  // Android heeds this only because expo-system-ui is installed.
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, buildNumber: "1" },
  android: {
    package: APP_ID,
    versionCode: 1,
    // The session's token is in AsyncStorage, which a backup would copy. On iOS it opts out itself.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: PRIMARY,
    },
    // Expo's template asks for it.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: {
    bundler: "metro",
    output: "single",
    lang: "en",
    themeColor: WHITE,
    favicon: "./assets/favicon.png",
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position sets the pickup point. While you drive, it finds nearby orders and is shown to your customer.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera takes the photo of you, your vehicle or your cargo.",
        photosPermission: "You choose the photo of you, your vehicle or your cargo.",
        microphonePermission: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with Xcode 27, an app without a UIScene stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 112, backgroundColor: WHITE },
    ],
    ["react-native-maps", { iosGoogleMapsApiKey: iosKey, androidGoogleMapsApiKey: androidKey }],
  ],
  extra: { apiUrl, hasMapsKey: { ios: Boolean(iosKey), android: Boolean(androidKey) } },
};

const RELEASE_GUARDS = {
  android: {
    key: "GOOGLE_MAPS_ANDROID_KEY",
    anchor: /^android \{/,
    code: (reason: string) =>
      `tasks.matching { it.name == "preReleaseBuild" }.configureEach {
    doFirst { throw new GradleException("${reason}") }
}`,
  },
  ios: {
    key: "GOOGLE_MAPS_IOS_KEY",
    anchor: /^import React$/,
    code: (reason: string) => `#if !DEBUG\n#error("${reason}")\n#endif`,
  },
};

/**
 * A map key is written into a native project as it is generated, usually before anyone has said
 * whether it is for a release. Without its key, the project gets code that fails a release build.
 */
const requireKeyInRelease =
  (platform: keyof typeof RELEASE_GUARDS) =>
  <Mod extends { modResults: { contents: string } }>(mod: Mod) => {
    const { key, anchor, code } = RELEASE_GUARDS[platform];
    const reason = `A release needs ${key}. Set it, then run expo prebuild again.`;
    if (isRelease && !setting(key)) throw new Error(reason);
    const section = { src: mod.modResults.contents, tag: "require-maps-key" };
    const { contents } = setting(key)
      ? CodeGenerator.removeContents(section)
      : CodeGenerator.mergeContents({
          ...section,
          newSrc: code(reason),
          anchor,
          offset: 0,
          comment: "//",
        });
    mod.modResults.contents = contents;
    return mod;
  };

export default withAppDelegate(
  withAppBuildGradle(config, requireKeyInRelease("android")),
  requireKeyInRelease("ios"),
);
