const { dirname, join } = require("node:path");

const installed = (name) => dirname(require.resolve(`${name}/package.json`));

const common = {
  // Real HTTP, which axios's React Native build would ask of XMLHttpRequest.
  moduleNameMapper: { "^axios$": join(installed("axios"), "dist/node/axios.cjs") },
};

/** The store needs nothing of React Native, so it runs on plain Node. */
const state = {
  ...common,
  displayName: "state",
  testMatch: ["<rootDir>/__tests__/state/*.test.ts"],
  transform: {
    "\\.[jt]s$": [
      "babel-jest",
      {
        configFile: false,
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  transformIgnorePatterns: ["node_modules/(?!cheap-ruler)"],
};

const UNTRANSPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "nativewind",
  "cheap-ruler",
  "supercluster",
  "kdbush",
];

const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/__tests__/native/*.test.{ts,tsx}"],
  setupFiles: ["<rootDir>/__tests__/support/nativeModules.js"],
  moduleNameMapper: {
    ...common.moduleNameMapper,
    // Their builds for React Native are ES modules, which would cost seconds to transpile.
    "^(react-redux|immer)$": join(installed("immer"), "../$1/dist/cjs/index.js"),
    "^@reduxjs/toolkit(/query|/query/react)?$": `${installed("@reduxjs/toolkit")}/dist$1/cjs/index.js`,
    "^lucide-react-native/icons/(.*)$": `${dirname(require.resolve("lucide-react-native/icons/x"))}/$1.js`,
  },
  transform: { "\\.[jt]sx?$": ["<rootDir>/jest.transformer.js", { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native/Libraries/Renderer/implementations/",
  ],
});

module.exports = {
  // The two longest files run on one platform each. What differs by platform is tested apart, on both.
  projects: [
    state,
    { ...onPhone("ios"), testPathIgnorePatterns: ["native/flows"] },
    { ...onPhone("android"), testPathIgnorePatterns: ["native/driving"] },
  ],
  globalSetup: "<rootDir>/__tests__/support/startStandIns.js",
  globalTeardown: "<rootDir>/__tests__/support/stopStandIns.js",
  // A second worker would transpile React Native again.
  maxWorkers: 1,
  // Not a measure of speed: the first screen to render also transpiles React Native.
  testTimeout: 180_000,
};
