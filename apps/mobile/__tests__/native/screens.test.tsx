import { TIMING, SECOND_MS } from "@ride-cargo/core";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import { Linking } from "react-native";
import { launch, relaunch, screen, tap, wait } from "../support/app";
import { picked } from "../support/hardware";
import { chooseDropoff, expectScreen, openTab, type } from "../support/screens";
import {
  driveTo,
  makeCustomer,
  makeJob,
  makeProvider,
  PLACES,
  server,
  skip,
} from "../support/world";

describe("a guest", () => {
  test("finds settings after denying the camera, and a photo after Android ends the app", async () => {
    await launch();
    await tap("Register");
    await tap(/^Order only/);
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
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Test Customer");
    expect(screen.UNSAFE_getByProps({ photo: "file:///1024x1024.jpeg" })).toBeTruthy();
  });
});

describe("a customer", () => {
  test("orders, tracks, rates and finds the trip in History", async () => {
    const customer = await makeCustomer(server);
    await launch(customer);
    expectScreen("home");
    await chooseDropoff(PLACES.station);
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
    const { customer, provider } = await makeJob(server);
    await launch(customer);
    expect(screen.getByTestId("eta")).toHaveTextContent(/6 min/);
    await skip(60 * SECOND_MS);
    await wait(TIMING.pollMs);
    expect(screen.queryByTestId("eta")).toBeNull();
    expect(screen.getByTestId("last-seen")).toHaveTextContent(/1 min ago/);
    expect(screen.getByRole("heading", { name: "Your driver is on the way" })).toBeOnTheScreen();

    await provider.reportAt(PLACES.harbour);
    await wait(TIMING.pollMs);
    expect(screen.getByTestId("eta")).toHaveTextContent(/6 min/);
    expect(screen.queryByTestId("last-seen")).toBeNull();
  });
});
