/** Stands in for the native half of each library. Their JavaScript runs for real where it can. */
const { runInThisContext } = require("node:vm");

// Expo's own versions need a phone, and the tests talk to a real server.
const node = runInThisContext("globalThis");
for (const name of ["fetch", "FormData", "Blob", "URL", "URLSearchParams"])
  Object.defineProperty(globalThis, name, { value: node[name], writable: true });

require("react-native-gesture-handler/jestSetup");
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("./reanimated"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ loadAsync: async () => {} }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: async () => true, hide() {} }));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: jest.fn(() => false),
}));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock("expo-audio", () => {
  const players = [];
  function createAudioPlayer() {
    players.push({ play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) });
    return players.at(-1);
  }
  return { players, createAudioPlayer, setAudioModeAsync: jest.fn(async () => {}) };
});
jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location/src/Location.types"),
  Accuracy: jest.requireActual("expo-location/src/Location.types").LocationAccuracy,
  PermissionStatus: { GRANTED: "granted", DENIED: "denied", UNDETERMINED: "undetermined" },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => require("./imageManipulator"));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () =>
  require("./dateDialogs").moduleFor("date"),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () =>
  require("./dateDialogs").moduleFor("time"),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
jest.mock("react-native-maps", () => require("./maps"));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(100),
  };
});
