import { DAY_MS, SECOND_MS, TIMING } from "@ride-cargo/core";
import { fireEvent } from "@testing-library/react-native";
import * as Location from "expo-location";
import { AccessibilityInfo } from "react-native";
import { ROAD_PLACES } from "../../../server/__tests__/support/roadPlaces";
import { modeChosen } from "../../src/state/slices/session";
import { idle, launch, screen, tap, wait } from "../support/app";
import { moveTo } from "../support/hardware";
import { refusal } from "../support/link";
import { expectScreen } from "../support/screens";
import { makeCustomer, makeJob, makeOrder, PLACES, server } from "../support/world";
import {
  station,
  byId,
  bookedIn,
  failAlways,
  driveAlong,
  expectQuietPolls,
  launchDriver,
} from "./support";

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

    await driveAlong([PLACES.station]);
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

    await driveAlong([PLACES.harbour]);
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
    await makeOrder(await makeCustomer(server), { pickup: ROAD_PLACES.depot });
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

  test("opens an offer from its notice; no way through for the truck is told before accepting", async () => {
    const { link } = await launchDriver({ type: "truck" });
    await tap("Online", "switch");
    await makeOrder(await makeCustomer(server), { dropoff: ROAD_PLACES.depot, offeredPrice: 6 });
    await wait(TIMING.pollMs);
    expect(byId("open-order")).toHaveTextContent(/€36.00\/h.*6 min · 3.0 km/);
    failAlways(link, "route");
    await tap(/^New order/);
    expect(byId("order-offer-screen")).toHaveTextContent(/isn't known yet whether/);
    link.mend();
    await wait(TIMING.pollMs + SECOND_MS);
    expect(byId("no-way")).toHaveTextContent(/truck/);
    // From iOS 26 a drag on a map would otherwise go back.
    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false }).length).toBeGreaterThan(
      1,
    );
  });

  test("reaches each of five orders at one address from their count on the map", async () => {
    const pickups = [...Array(5).fill(station), ROAD_PLACES.depot];
    await Promise.all(
      pickups.map(async (pickup) => makeOrder(await makeCustomer(server), { pickup })),
    );
    await launchDriver();
    await tap("Online", "switch");
    fireEvent.press(screen.getByLabelText("5 orders here"));
    await idle();
    expect(screen.getAllByTestId("open-order")).toHaveLength(5);
    await tap("Show all");
    expect(screen.getAllByTestId("open-order")).toHaveLength(6);

    await tap("Cargo", "radio");
    expect(byId("open-orders")).toHaveTextContent(/the Cargo filter/);
    await tap("Clear the filter");
    expect(screen.getAllByTestId("open-order")).toHaveLength(6);
  });

  test.each([
    [
      "Location is lost",
      () => Location.getCurrentPositionAsync.mockRejectedValue(new Error("None")),
    ],
    ["Presence fails", (link) => failAlways(link, "reportPresence")],
  ])("%s while online: nothing still says online or looking", async (_, fail) => {
    const { link } = await launchDriver();
    await tap("Online", "switch");
    await tap("Raise the panel");
    fail(link);
    await wait(TIMING.presenceMs);
    expect(byId("provider-home-screen")).toHaveTextContent(/Paused/);
    expect(byId("provider-home-screen")).not.toHaveTextContent(/online|looking|waiting/i);
  });

  test("Go online outside the region: told where the service runs", async () => {
    moveTo({ lat: 48.8566, lng: 2.3522 });
    await launchDriver();
    await tap("Online", "switch");
    expect(byId("provider-home-screen")).toHaveTextContent(
      /Out of area.*Testville, where this service runs/,
    );
  });

  test("holds a booking as a card that says when to set off", async () => {
    const { provider } = await makeJob(server, "accepted", bookedIn(DAY_MS));
    await launch(provider);
    expect(byId("set-off")).toHaveTextContent(/^Set off by \d\d:\d\d. It is 6 min from here/);
    expect(screen.queryByTestId("job-step")).toBeNull();
  });

  test("One request for takings fails: the last figures stay, and it is tried again", async () => {
    const { provider } = await makeJob(server, "completed");
    const link = await launch(provider, modeChosen("provider"));
    link.next("takingsByDay", refusal(500, "internal"));
    await tap(/€20.00. 1 job today/);
    expect(byId("earnings-screen")).toHaveTextContent(/€20.00.*1 job.*10.3 km.*last figures/);
    await wait(TIMING.pollMs + SECOND_MS);
    expect(screen.queryByTestId("takings-outdated")).toBeNull();
    await tap("Earlier week");
    expect(byId("week-total")).toHaveTextContent("€0.00");
  });
});
