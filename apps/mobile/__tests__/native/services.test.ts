import NetInfo from "@react-native-community/netinfo";
import { players, setAudioModeAsync } from "expo-audio";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import * as Speech from "expo-speech";
import { AppState, Linking, Platform } from "react-native";
import { device } from "../../src/services/device";
import { location } from "../../src/services/location";
import { dial, navigateTo } from "../../src/services/otherApps";
import { serverAddress } from "../../src/services/serverAddress";
import { sound } from "../../src/services/sound";
import { speech } from "../../src/services/speech";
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
    location.watch(() => {}, "presence")();
    const { Balanced, High } = Location.Accuracy;
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(
      Platform.OS === "ios" ? Balanced : High,
    );
    expect(Location.watchPositionAsync.mock.lastCall[0].accuracy).toBe(High);
  });

  test("gives a fix to the metre, and never lets Android raise its settings dialog", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(positionAt({ lat: 57.7089049, lng: 11.9 }));
    expect(await location.locate()).toMatchObject({ fix: { lat: 57.7089, lng: 11.9 } });
    location.watch(() => {}, "presence")();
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

  test.each([
    [
      { accuracy: 12, speed: 9, heading: 270 },
      { accuracyM: 12, speedMps: 9, heading: 270 },
    ],
    [
      { accuracy: 65, speed: -1, heading: -1 },
      { accuracyM: 65, speedMps: null, heading: null },
    ],
  ])("keeps a fix's own time, and reads %j as %j", async (coords, fix) => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      ...positionAt({ lat: 1, lng: 2 }, coords),
      timestamp: 1234.5,
    });
    expect(await location.locate()).toEqual({ fix: { lat: 1, lng: 2, at: 1235, ...fix } });
  });

  test("passes watched fixes on, and ends a watch that is stopped before it has begun", async () => {
    const [remove, onFix] = [jest.fn(), jest.fn()];
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stop = location.watch(onFix, "guidance");
    Location.watchPositionAsync.mock.lastCall[1](positionAt({ lat: 1, lng: 2 }));
    stop();
    await turn();
    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ lat: 1, lng: 2 }));
    expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
    });
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test("speech and sounds play through the ring switch, and lower the music only while they last", async () => {
  speech.speak("In 300 metres, turn left");
  await turn();
  speech.speak("Overtaken");
  speech.speak("Turn left");
  await turn();
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: "duckOthers" }],
  ]);
  const [[, first], [text, last]] = Speech.speak.mock.calls;
  expect([text, last.language, Speech.stop.mock.calls.length]).toEqual(["Turn left", "en", 3]);

  const [silence] = players;
  first.onStopped();
  expect([silence.loop, silence.play.mock.calls.length, silence.pause.mock.calls.length]).toEqual([
    true,
    2,
    0,
  ]);
  last.onDone();
  expect([silence.loop, silence.pause.mock.calls.length]).toEqual([false, 1]);

  for (let time = 0; time < 2; time++) {
    sound.play("newOrder");
    await turn();
  }
  expect(players[1].play).toHaveBeenCalledTimes(2);
  expect(players[1].seekTo.mock.calls).toEqual([[0]]);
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
