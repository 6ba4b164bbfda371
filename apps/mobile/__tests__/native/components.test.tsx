import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import { onCamera, fitToCoordinates } from "react-native-maps";
import { MapCanvas, MapLine, MapMarker } from "../../src/components/map/MapCanvas";
import { DateTimeInput } from "../../src/ui/DateTimeInput";
import { openDialog } from "../support/dateDialogs";
import { setBuild } from "../support/hardware";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pause = (ms = 100) => act(() => jest.advanceTimersByTime(ms));

describe("MapCanvas", () => {
  const FRAME = { south: 57.7, west: 11.9, north: 57.8, east: 12 };
  const [onPan, onSettle] = [jest.fn(), jest.fn()];
  const canvas = (props = {}) => (
    <MapCanvas
      start={FRAME}
      frame={FRAME}
      covered={{ top: 100, bottom: 300 }}
      {...{ onPan, onSettle, ...props }}
    />
  );
  const map = () => screen.getByTestId("map");
  const margin = () => fitToCoordinates.mock.lastCall[1].edgePadding.top;

  function layOut(height) {
    fireEvent(map(), "layout", { nativeEvent: { layout: { width: 400, height } } });
    pause();
  }

  function showReady(props?) {
    render(canvas(props));
    fireEvent(map(), "mapReady");
    layOut(800);
  }

  test("with no key, an iPhone shows its own map, and Android names the setting", () => {
    setBuild({ hasMapsKey: { ios: false, android: false } });
    render(canvas());
    if (Platform.OS === "ios") expect(map().props.provider).toBeUndefined();
    else expect(screen.getByTestId("no-map")).toHaveTextContent(/GOOGLE_MAPS_ANDROID_KEY/);
  });

  test("Expo Go shows a map whatever the keys, whose markers turn to their heading", () => {
    setBuild({ hasMapsKey: { ios: true, android: false } });
    isRunningInExpoGo.mockReturnValueOnce(true);
    render(canvas({ children: <MapMarker point={{ lat: 1, lng: 2 }} label="Van" heading={90} /> }));
    const { rotation, flat, children } = screen.getByLabelText("Van").props;
    expect([map().props.provider, rotation, flat, children.props.style]).toEqual(
      Platform.select({
        ios: [undefined, 90, true, { transform: [{ rotate: "90deg" }] }],
        android: ["google", 90, true, false],
      }),
    );
  });

  test("is Google's, and is padded only once ready and framed only once padded", () => {
    render(canvas());
    layOut(800);
    expect(map().props).toMatchObject({ provider: "google", mapPadding: undefined });

    fireEvent(map(), "mapReady");
    expect(map().props.mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
    expect(fitToCoordinates).not.toHaveBeenCalled();
    pause();
    expect(fitToCoordinates.mock.calls.map(([corners]) => corners)).toEqual([
      [
        { latitude: 57.7, longitude: 11.9 },
        { latitude: 57.8, longitude: 12 },
      ],
    ]);
  });

  test("frames again after the sheet moves, but leaves a view that the user chose", () => {
    showReady();
    screen.rerender(canvas({ covered: { top: 100, bottom: 80 } }));
    pause();
    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
    screen.rerender(canvas({ frame: null }));
    pause();
    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test("frames again when the map is ready anew, as after being covered", () => {
    showReady();
    fireEvent(map(), "mapReady");
    pause();
    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test("makes a line anew once the map is ready anew, as Android restores its first shape", () => {
    const lineTo = (lat) => ({ children: <MapLine path={[{ lat, lng: 11.9 }]} color="red" /> });
    showReady(lineTo(57.7));
    screen.rerender(canvas(lineTo(57.8)));
    const before = screen.UNSAFE_getByType("Polyline");
    fireEvent(map(), "mapReady");
    const after = screen.UNSAFE_getByType("Polyline");
    expect([after === before, after.props.coordinates[0].latitude]).toEqual([false, 57.8]);
  });

  test("follows a camera, with its centre in the lower third of what isn't covered", () => {
    showReady({ frame: null, camera: { centre: { lat: 57.7, lng: 11.9 }, heading: 90, zoom: 16 } });
    pause();
    expect(onCamera.mock.lastCall[0]).toMatchObject({
      center: { latitude: expect.closeTo(57.7, 7), longitude: expect.closeTo(11.9, 7) },
      heading: 90,
      zoom: 17,
    });
    expect(map().props.mapPadding).toMatchObject({ top: 280, bottom: 300 });
  });

  test("never asks for a frame that has no room", () => {
    showReady();
    layOut(450);
    expect(margin()).toBe(17);
    layOut(380);
    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test.each([true, false])("reports where it settles, and a pan if by gesture: %s", (isGesture) => {
    showReady();
    fireEvent(
      map(),
      "regionChangeComplete",
      { latitude: 57.75, longitude: 11.95, longitudeDelta: 0.0686646 },
      { isGesture },
    );
    expect(onSettle).toHaveBeenCalledWith({ lat: 57.75, lng: 11.95 }, expect.closeTo(12));
    expect(onPan).toHaveBeenCalledTimes(Number(isGesture));
  });

  test("draws lines, and markers that stop being redrawn and can be pressed", () => {
    const [point, onPress] = [{ lat: 57.7, lng: 11.9 }, jest.fn()];
    const coordinate = { latitude: 57.7, longitude: 11.9 };
    showReady({
      children: [
        <MapLine key="line" path={[point]} color="red" />,
        <MapMarker key="pin" point={point} label="Pickup" layer={1} onPress={onPress} />,
      ],
    });
    const marker = () => screen.getByLabelText("Pickup");
    expect(screen.UNSAFE_getByType("Polyline").props.coordinates).toEqual([coordinate]);
    expect(marker().props).toMatchObject({ coordinate, tracksViewChanges: true });
    pause(500);
    expect(marker().props.tracksViewChanges).toBe(false);
    fireEvent.press(marker());
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe("DateTimeInput", () => {
  const FIRST = Date.parse("2030-03-30T12:30:00.000Z");
  const DAY = Date.parse("2030-04-02T12:30:00.000Z");
  const CHOSEN = Date.parse("2030-04-02T08:15:00.000Z");
  const onChange = jest.fn();
  const input = (value, now = FIRST) => (
    <DateTimeInput
      label="Date and time"
      shown="Pickup"
      value={new Date(value).toISOString()}
      earliest={new Date(now)}
      latest={new Date(now + 7 * 86_400_000)}
      onChange={onChange}
    />
  );

  if (Platform.OS === "ios") {
    test("a re-render doesn't reset the chosen date", () => {
      render(input(FIRST));
      const picker = screen.getByLabelText("Date and time");
      expect(picker.props).toMatchObject({
        accessibilityLabel: "Date and time",
        minimumDate: FIRST,
      });
      fireEvent(picker, "change", { nativeEvent: { timestamp: CHOSEN } });
      screen.rerender(input(CHOSEN));
      screen.rerender(input(CHOSEN, FIRST + 60_000));
      expect(picker.props.date).toBe(CHOSEN);
      expect(onChange.mock.calls).toEqual([[new Date(CHOSEN).toISOString()]]);
    });
  } else {
    let answer;
    beforeEach(() => openDialog.mockImplementation(() => new Promise((end) => (answer = end))));
    const open = () => act(async () => fireEvent.press(screen.getByRole("button")));

    test("a re-render doesn't reset the chosen date", async () => {
      render(input(FIRST));
      await open();
      screen.rerender(input(FIRST, FIRST + 60_000));
      await act(async () => answer({ action: "dateSetAction", timestamp: DAY }));
      screen.rerender(input(FIRST, FIRST + 120_000));
      await act(async () => answer({ action: "timeSetAction", timestamp: CHOSEN }));
      expect(openDialog.mock.calls).toMatchObject([
        ["date", { value: FIRST, minimumDate: FIRST }],
        ["time", { value: DAY }],
      ]);
      expect(onChange.mock.calls).toEqual([[new Date(CHOSEN).toISOString()]]);
    });

    test("a dismissed dialog changes nothing", async () => {
      render(input(FIRST));
      await open();
      await act(async () => answer({ action: "dismissedAction" }));
      expect([openDialog.mock.calls.length, onChange.mock.calls.length]).toEqual([1, 0]);
    });
  }
});
