import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { fireEvent } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import { AccessibilityInfo, Linking } from "react-native";
import { onRender as onMapRender } from "react-native-maps";
import { modeChosen } from "../../src/state/slices/session";
import { Stops } from "../../src/components/Stops";
import { idle, launch, relaunch, screen, tap, wait } from "../support/app";
import { picked, positionAt } from "../support/hardware";
import {
  driveTo,
  makeCustomer,
  makeJob,
  makeOrder,
  makeProvider,
  PLACES,
  server,
} from "../support/world";

// Every row draws its stops, so these count the rows that render.
jest.mock("../../src/components/Stops", () => ({
  ...jest.requireActual("../../src/components/Stops"),
  Stops: jest.fn(jest.requireActual("../../src/components/Stops").Stops),
}));

const expectScreen = (name) => expect(screen.getByTestId(`${name}-screen`)).toBeOnTheScreen();

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await idle();
}

async function openTab(name) {
  fireEvent.press(screen.getByText(name));
  await idle();
}

async function expectQuietPolls(link, call) {
  await wait(SECOND_MS);
  const renders = () => [Stops.mock.calls.length, onMapRender.mock.calls.length];
  const [before, polls] = [renders(), link.calls(call).length];
  expect(before).not.toContain(0);
  await wait(3 * TIMING.pollMs);
  expect(link.calls(call)).toHaveLength(polls + 3);
  expect(renders()).toEqual(before);
}

async function launchDriver() {
  const provider = await makeProvider(server, { at: null });
  return { provider, link: await launch(provider, modeChosen("provider")) };
}

describe("a guest", () => {
  test("goes from Welcome to Sign In, Forgot password and New password", async () => {
    await launch();
    expectScreen("welcome");
    await tap("Sign in");
    expectScreen("sign-in");
    await tap("Forgot password?");
    expectScreen("forgot-password");
    await type("E-mail", "customer@example.com");
    await tap("Send code");
    expectScreen("new-password");
  });

  test("finds settings after denying the camera, and a photo after Android ends the app", async () => {
    const openUserData = async () => {
      await tap("Register");
      expectScreen("registration-choice");
      await tap(/^Order only/);
      expectScreen("user-data");
    };
    await launch();
    await openUserData();
    await type("Name", "Test Customer");
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await tap("Camera");
    Linking.openSettings.mockResolvedValue();
    await tap(/settings/i);
    expect(Linking.openSettings).toHaveBeenCalled();

    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await tap("Camera");
    ImagePicker.getPendingResultAsync.mockResolvedValue(picked("file:///3000x3000.jpg"));
    await relaunch();
    await openUserData();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Test Customer");
    expect(screen.UNSAFE_getByProps({ photo: "file:///1024x1024.jpeg" })).toBeTruthy();
  });
});

describe("a customer", () => {
  test("orders, tracks, rates and finds the trip in History", async () => {
    const customer = await makeCustomer(server);
    await launch(customer);
    expectScreen("home");
    await tap(/^To\b/);
    expectScreen("place-search");
    await tap(/on the map/i);
    expectScreen("pin-place");
    await tap(/back$/i);
    await type("Address or place", "Central");
    await wait(SECOND_MS);
    await tap(new RegExp(PLACES.station.label));
    await tap("Continue");
    expectScreen("order-details");
    await tap("Place order");
    expectScreen("order-tracking");

    await driveTo(
      await makeProvider(server),
      (await customer.call("me")).activeOrderId,
      "completed",
    );
    await wait(TIMING.pollMs);
    expectScreen("rate-trip");
    await openTab("History");
    expectScreen("history");
    await tap(new RegExp(PLACES.station.label));
    expectScreen("order-record");
  });

  test("opens the Permission explainer, Profile and its two forms", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
    await launch(await makeCustomer(server));
    await tap("Use my location");
    expectScreen("permission-explainer");
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await tap("Not now");
    await openTab("Profile");
    expectScreen("profile");
    await tap(/^Edit your details/);
    expectScreen("edit-profile");
    await tap(/back$/i);
    await tap(/^Add a vehicle/);
    expectScreen("vehicle-data");
  });

  test("is told of an abandoned profile edit, which hides no change made elsewhere", async () => {
    const customer = await makeCustomer(server);
    await launch(customer);
    await openTab("Profile");
    await tap(/^Edit your details/);
    await type("Name", "Half typed");
    await customer.call("changeMe", { body: { phone: "+46701740699" } });
    await relaunch();
    await openTab("Profile");
    await tap(/^Edit your details/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Half typed");
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("+46701740699");
    await tap("Discard");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Test Customer");
  });

  test("Presence stops for 60 s: age shown, ETA hidden, job intact", async () => {
    const { customer } = await makeJob(server);
    await launch(customer);
    expect(screen.getByTestId("eta")).toHaveTextContent(/6 min/);
    await wait(62 * SECOND_MS);
    expect(screen.queryByTestId("eta")).toBeNull();
    expect(screen.getByTestId("last-seen")).toHaveTextContent(/1 min ago/);
    expect(screen.getByRole("heading", { name: "Your driver is on the way" })).toBeOnTheScreen();
  });

  test("has no row or map re-rendered by an unchanged poll", async () => {
    const { customer } = await makeJob(server);
    await expectQuietPolls(await launch(customer), "order");
  });

  test("sees at once where the driver is now, on returning to the map", async () => {
    const { customer, provider } = await makeJob(server);
    await launch(customer);
    await openTab("History");
    const { lat, lng } = { ...PLACES.harbour, lng: PLACES.harbour.lng + 0.02 };
    await provider.reportAt({ lat, lng });
    await wait(2 * TIMING.pollMs);
    await openTab("Home");
    await wait(100);
    const { coordinate } = screen.getByTestId("marker-moving").props;
    expect(coordinate).toEqual({ latitude: lat, longitude: lng });
  });
});

describe("a driver", () => {
  test("goes online and accepts; a double tap neither accepts nor takes two steps", async () => {
    const customer = await makeCustomer(server);
    const { id } = await makeOrder(customer);
    await launchDriver();
    expectScreen("provider-home");
    await tap("Online", "switch");
    fireEvent.press(screen.getByTestId("open-order"));
    await idle();
    // The second half of a double tap on the row.
    await tap("Accept");
    expectScreen("order-offer");
    await wait(SECOND_MS);
    await tap("Accept");
    expectScreen("active-job");

    await wait(SECOND_MS);
    // The server answers between the two taps.
    await tap("Arrived");
    await wait(200);
    fireEvent.press(screen.getByTestId("job-step"));
    await wait(SECOND_MS);
    expect((await customer.read(id)).status).toBe("arrived");
    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  test("can accept an offer again once a lost position is back", async () => {
    await makeOrder(await makeCustomer(server));
    await launchDriver();
    await tap("Online", "switch");
    fireEvent.press(screen.getByTestId("open-order"));
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("In a tunnel"));
    await wait(TIMING.unavailableAfterMs + 2 * TIMING.pollMs);
    expect(screen.getByTestId("offer-gone")).toHaveTextContent(/out of your reach/);

    Location.getCurrentPositionAsync.mockResolvedValue(positionAt(PLACES.harbour));
    await wait(2 * TIMING.presenceMs);
    await tap("Accept");
    expectScreen("active-job");
  });

  test("hears from the screen reader that the customer cancelled", async () => {
    const { customer, provider, id } = await makeJob(server);
    await launch(provider);
    await customer.step(id, "cancelled");
    await wait(TIMING.pollMs);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^The customer cancelled/),
    );
  });

  test("has no row or map re-rendered by an unchanged poll", async () => {
    await makeOrder(await makeCustomer(server));
    const { link } = await launchDriver();
    await tap("Online", "switch");
    await expectQuietPolls(link, "openOrders");
  });

  test("keeps the rows under a finger, and the map under an offer, until they are free", async () => {
    await makeOrder(await makeCustomer(server));
    await launchDriver();
    await tap("Online", "switch");
    const count = (testId) => screen.getAllByTestId(testId, { includeHiddenElements: true }).length;
    const row = screen.getByTestId("open-order");
    fireEvent(row, "touchStart");
    await makeOrder(await makeCustomer(server));
    await wait(TIMING.pollMs);
    expect(count("open-order")).toBe(1);

    fireEvent(row, "touchEnd");
    fireEvent.press(row);
    await wait(2 * SECOND_MS);
    expect([count("open-order"), count("order-pin")]).toEqual([2, 1]);
    await tap("Back");
    expect(count("order-pin")).toBe(2);
  });

  test("The location request never answers: going online fails with a reason", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const { link } = await launchDriver();
    await tap("Online", "switch");
    expect(screen.getByRole("switch", { name: "Online" })).toBeDisabled();
    await wait(10 * SECOND_MS);
    expect(screen.getByRole("switch", { name: "Online", checked: false })).toBeEnabled();
    expect(screen.getByTestId("location-banner")).toHaveTextContent(/can't go online/);
    expect(link.calls("reportPresence")).toEqual([]);
  });
});
