import NetInfo from "@react-native-community/netinfo";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import { AppState, Linking, Platform } from "react-native";
import { device } from "../../src/services/device";
import { location } from "../../src/services/location";
import { dial, navigateTo } from "../../src/services/otherApps";
import { serverAddress } from "../../src/services/serverAddress";
import { positionAt, setBuild } from "../support/hardware";

const [[netinfoSettings]] = NetInfo.configure.mock.calls;
const turn = () => new Promise(setImmediate);

describe("location", () => {
  test.each([
    ["granted", "granted"],
    ["denied", "denied"],
    ["undetermined", "unasked"],
  ])("reads the permission %s as %s", async (status, access) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
    expect([await location.access(), await location.ask()]).toEqual([access, access]);
  });

  test("asks again after a lapsed grant on Android, the only platform that will", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain: true,
    });
    expect(await location.access()).toBe(Platform.OS === "android" ? "refused" : "denied");
  });

  test("doesn't make iOS search for ten-metre accuracy before it answers once", async () => {
    await location.locate();
    location.watch(() => {})();
    const { Balanced, High } = Location.Accuracy;
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(
      Platform.OS === "ios" ? Balanced : High,
    );
    expect(Location.watchPositionAsync.mock.lastCall[0].accuracy).toBe(High);
  });

  test("gives a fix to the metre, and never lets Android raise its settings dialog", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(positionAt({ lat: 57.7089049, lng: 11.9 }));
    expect(await location.locate()).toEqual({ point: { lat: 57.7089, lng: 11.9 } });
    location.watch(() => {})();
    for (const request of [Location.getCurrentPositionAsync, Location.watchPositionAsync])
      expect(request.mock.lastCall[0]).toMatchObject({ mayShowUserSettingsDialog: false });
  });

  test.each([
    ["switched_off", () => Location.hasServicesEnabledAsync.mockResolvedValue(false)],
    [
      "denied",
      () => Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied" }),
    ],
    ...[{ ios: { accuracy: "reduced" } }, { android: { accuracy: "coarse" } }].map((details) => [
      "approximate",
      () =>
        Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", ...details }),
    ]),
    ["no_signal", () => Location.getCurrentPositionAsync.mockRejectedValue(new Error("None"))],
  ])("names the problem %s, without a prompt", async (problem, arrange) => {
    arrange();
    expect(await location.locate()).toEqual({ problem });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("passes watched fixes on, and ends a watch that is stopped before it has begun", async () => {
    const [remove, onPoint] = [jest.fn(), jest.fn()];
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stop = location.watch(onPoint);
    Location.watchPositionAsync.mock.lastCall[1](positionAt({ lat: 1, lng: 2 }));
    stop();
    await turn();
    expect(onPoint).toHaveBeenCalledWith({ lat: 1, lng: 2 });
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe("device", () => {
  test("has netinfo call no outside address, and heeds only a definite disconnection", () => {
    expect(netinfoSettings.reachabilityShouldRun()).toBe(false);
    const listener = jest.fn();
    device.onNetworkChange(listener);
    const [tell] = NetInfo.addEventListener.mock.lastCall;
    for (const isConnected of [true, null, false])
      tell({ isConnected, isInternetReachable: false });
    expect(listener.mock.calls.flat()).toEqual([true, true, false]);
  });

  test("counts a prompt over the app as the foreground", () => {
    const listener = jest.fn();
    device.onForegroundChange(listener);
    ["inactive", "background", "active"].forEach((state) =>
      AppState.addEventListener.mock.lastCall[1](state),
    );
    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });

  test("lets the screen sleep under the first request's tag without undoing the second", async () => {
    device.keepAwake()();
    device.keepAwake();
    await turn();
    const [first, second] = activateKeepAwakeAsync.mock.calls.flat();
    expect(deactivateKeepAwake.mock.calls).toEqual([[first]]);
    expect(second).not.toBe(first);
  });

  test("buzzes", () => {
    device.buzz();
    expect(notificationAsync).toHaveBeenCalledWith("success");
  });
});

test("other apps get a phone number and exact coordinates", async () => {
  await dial("+46701740605");
  await navigateTo({ lat: -33.86785, lng: 151.20732, label: "Quay & Ferry" });
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    "tel:+46701740605",
    Platform.select({
      ios: "https://maps.apple.com/?daddr=-33.86785,151.20732&dirflg=d",
      android: "geo:-33.86785,151.20732?q=-33.86785,151.20732",
    }),
  ]);
});

describe("the server's address", () => {
  afterEach(() => (globalThis.__DEV__ = true));

  test.each([
    ["release", "https://rides.example/", "https://rides.example"],
    ["release", "http://rides.example", null],
    ["release", "rides.example", null],
    ["release", undefined, null],
    ["development", "http://rides.example", "http://rides.example"],
    ["development", undefined, "http://laptop.example:8081/api"],
    ["development", "", "http://laptop.example:8081/api"],
  ])("in a %s build given %p is %p", (build, apiUrl, address) => {
    globalThis.__DEV__ = build === "development";
    setBuild({ apiUrl }, "laptop.example:8081");
    expect(serverAddress()).toBe(address);
  });
});
