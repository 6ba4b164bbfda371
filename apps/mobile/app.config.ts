import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Ride Cargo",
  slug: "ride-cargo",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { bundler: "metro", output: "single" },
};

export default config;
