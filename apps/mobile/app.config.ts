import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

/** Change it to one of your own before a first release: the stores know the app by it. */
const APP_ID = "org.ridecargo.app";

// Expo's loader can't import src/theme.ts, so a test holds these equal to it.
const PRIMARY = "#D62828";
const WHITE = "#FFFFFF";

const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

const apiUrl = setting("API_URL");
const iosKey = setting("GOOGLE_MAPS_IOS_KEY");
const androidKey = setting("GOOGLE_MAPS_ANDROID_KEY");

// The app would refuse it too, but only once it is on a phone.
const allowedUrl = setting("NODE_ENV") === "production" ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
if (apiUrl && !allowedUrl.test(apiUrl)) {
  throw new Error("API_URL must start with https://. Only development allows http://.");
}

const config: ExpoConfig = {
  name: "Ride Cargo",
  slug: "ride-cargo",
  description: "Order a ride or a cargo delivery, or drive for others.",
  version,
  orientation: "portrait",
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
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 112, backgroundColor: WHITE },
    ],
    ["react-native-maps", { iosGoogleMapsApiKey: iosKey, androidGoogleMapsApiKey: androidKey }],
  ],
  extra: { apiUrl, hasMapsKey: { ios: Boolean(iosKey), android: Boolean(androidKey) } },
};

export default config;
