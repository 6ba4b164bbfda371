/** Works the stand-ins of `nativeModules`: before each test, a phone that allows everything. */
import Constants from "expo-constants";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import { PLACES } from "../../../server/__tests__/support/places";

export const positionAt = ({ lat, lng }, details = {}) => ({
  timestamp: Date.now(),
  coords: { latitude: lat, longitude: lng, accuracy: 5, speed: null, heading: null, ...details },
});

/** Puts the phone at `point`, and tells the newest watcher. */
export function moveTo(point, details?) {
  Location.getCurrentPositionAsync.mockImplementation(async () => positionAt(point, details));
  Location.watchPositionAsync.mock.lastCall?.[1](positionAt(point, details));
}

export const picked = (uri: string) => ({ canceled: false, assets: [{ uri }] });

export function setBuild(extra: object, hostUri?: string) {
  Constants.expoConfig = { extra, hostUri };
}

beforeEach(() => {
  jest.clearAllMocks();
  setBuild({ hasMapsKey: { ios: true, android: true } });
  const granted = { status: "granted", granted: true };
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(granted);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(granted);
  moveTo(PLACES.harbour);
  Location.watchPositionAsync.mockResolvedValue({ remove() {} });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(granted);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(granted);
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
});
