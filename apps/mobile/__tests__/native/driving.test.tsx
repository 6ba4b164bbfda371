/** The driver's screens, and the customer's view of the driver. */
import { DAY_MS, MINUTE_MS, SECOND_MS, TIMING } from "@ride-cargo/core";
import { act, fireEvent } from "@testing-library/react-native";
import * as Location from "expo-location";
import * as Speech from "expo-speech";
import { AccessibilityInfo } from "react-native";
import { fitToCoordinates, onCamera, onRender as onMapRender } from "react-native-maps";
import { offset, ROAD_PLACES } from "../../../server/__tests__/support/roadPlaces";
import { Stops } from "../../src/components/Stops";
import { modeChosen } from "../../src/state/slices/session";
import { Button } from "../../src/ui/Button";
import { idle, launch, screen, takeRenderErrors, tap, wait } from "../support/app";
import { moveTo } from "../support/hardware";
import { refusal } from "../support/link";
import { expectScreen, openTab } from "../support/screens";
import {
  makeCustomer,
  makeJob,
  makeOrder,
  makeProvider,
  PLACES,
  server,
  skip,
  takeFaults,
  trueTime,
} from "../support/world";

// Every row and every order's facts draw their stops, so these count what renders.
jest.mock("../../src/components/Stops", () => ({
  ...jest.requireActual("../../src/components/Stops"),
  Stops: jest.fn(jest.requireActual("../../src/components/Stops").Stops),
}));
jest.mock("../../src/ui/Button", () => ({
  Button: jest.fn(jest.requireActual("../../src/ui/Button").Button),
}));

const { station } = PLACES;
const byId = (testId) => screen.getByTestId(testId);
const bookedIn = (ms) => ({ scheduledAt: new Date(trueTime() + ms).toISOString() });
const failAlways = (link, call) =>
  (link.weather = (name) => (name === call ? refusal(500, "internal") : undefined));

async function driveAlong(points, details?) {
  for (const point of points) {
    await wait(SECOND_MS);
    await act(async () => moveTo(point, details));
  }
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

async function launchDriver(vehicle?) {
  const provider = await makeProvider(server, { at: null, vehicle });
  return { provider, link: await launch(provider, modeChosen("provider")) };
}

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

describe("Active Job", () => {
  test("shows the turn and the one after, and a fix re-renders the card and the map alone", async () => {
    const onMillRoad = (east) => offset(station, east, 500);
    const { provider } = await makeJob(server, "accepted", { pickup: ROAD_PLACES.mill });
    moveTo(onMillRoad(180));
    await launch(provider);
    fireEvent(byId("map"), "mapReady");
    await driveAlong([onMillRoad(190)], { speed: 10, heading: 90 });
    const renders = () => [Stops.mock.calls.length, Button.mock.calls.length];
    const before = renders();
    await driveAlong(
      Array.from({ length: 11 }, (_, i) => onMillRoad(200 + 10 * i)),
      { speed: 10, heading: 90 },
    );

    expect(byId("turn-card")).toHaveTextContent(/100 m.*Short Lane.*Then turn right/);
    expect(onCamera.mock.lastCall[0].heading).toBe(90);
    expect(renders()).toEqual(before);

    fireEvent(byId("map"), "layout", { nativeEvent: { layout: { width: 400, height: 800 } } });
    await tap("Show the whole route");
    await wait(SECOND_MS);
    expect(fitToCoordinates).toHaveBeenCalled();
    onCamera.mockClear();
    await tap("Follow my position");
    await tap("Mute the voice");
    Speech.speak.mockClear();
    await driveAlong([320, 340, 360].map(onMillRoad), { speed: 20, heading: 90 });
    expect([onCamera.mock.calls.length > 0, Speech.speak.mock.calls]).toEqual([true, []]);
  });

  test("Arrived, Start or Complete far from the stop asks, naming the distance", async () => {
    const { provider } = await makeJob(server);
    moveTo(PLACES.market);
    await launch(provider);
    for (const [step, away, yes] of [
      ["Arrived", "1.0 km from the pickup", /^Yes/],
      ["Start", "1.0 km from the pickup", /^Yes/],
      ["Complete", "11.3 km from the drop-off", "Complete job"],
    ]) {
      await wait(SECOND_MS);
      await tap(step);
      expect(byId("far-from-stop")).toHaveTextContent(`You are ${away}.`);
      await tap(yes);
    }
    expectScreen("provider-home");
  });

  test("with no GPS a step goes through, no ETA stays, and the driver reads that they can't be seen", async () => {
    const { provider, id } = await makeJob(server);
    await launch(provider);
    expect(byId("job-eta")).toHaveTextContent("6 min");
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("In a tunnel"));
    await wait(TIMING.presenceMs);
    expect(byId("job-eta")).toHaveTextContent("–");
    expect(byId("active-job-screen")).toHaveTextContent(/GPS lost.*The customer can't see you/);
    await tap("Arrived");
    expect((await provider.read(id)).status).toBe("arrived");
  });

  test("Presence fails mid-job: the driver reads that the customer can't see them", async () => {
    failAlways(await launch((await makeJob(server)).provider), "reportPresence");
    await wait(TIMING.presenceMs);
    expect(byId("active-job-screen")).toHaveTextContent(/The customer can't see you/);
  });

  test("A step keeps getting 500: saved and retried, also behind a screen that fails to render", async () => {
    const { provider, id } = await makeJob(server);
    moveTo(station);
    const link = await launch(provider);
    failAlways(link, "changeStatus");
    await wait(SECOND_MS);
    await tap("Arrived");
    expect(byId("step-retrying")).toHaveTextContent(/saved and being retried/);

    console.error.mockImplementation();
    const render = Stops.getMockImplementation();
    Stops.mockImplementation(() => {
      throw new Error("A rendering error");
    });
    failAlways(link, "reportPresence");
    link.next("changeStatus", refusal(500, "internal"));
    link.next("changeStatus", refusal(500, "internal"));
    await wait(TIMING.presenceMs);
    Stops.mockImplementation(render);
    expectScreen("error");
    expect([takeFaults().length, takeRenderErrors().length]).toEqual([1, 1]);

    link.mend();
    moveTo(PLACES.market);
    await wait(TIMING.presenceMs);
    expect(await provider.read(id)).toMatchObject({
      status: "arrived",
      tracking: { lat: PLACES.market.lat },
    });
    await tap("Restart the screen");
    expect(byId("job-step")).toHaveTextContent("Start");
  });

  test("Arrived 40 minutes early: no 'Customer didn't show' until 5 minutes past the booking", async () => {
    const { provider } = await makeJob(server, "arrived", bookedIn(40 * MINUTE_MS));
    moveTo(station);
    await launch(provider);
    await tap("Cancel job");
    const noShow = () => screen.queryByRole("radio", { name: "Customer didn't show" });
    await act(() => skip(43 * MINUTE_MS));
    await wait(SECOND_MS);
    expect(noShow()).toBeNull();
    await act(() => skip(2 * MINUTE_MS));
    await wait(SECOND_MS);
    expect(noShow()).toBeOnTheScreen();
  });

  test("the fifth withdrawal within an hour warns of the limit", async () => {
    const provider = await makeProvider(server);
    for (let job = 1; job <= 5; job++) {
      const { id } = await makeOrder(await makeCustomer(server));
      await provider.accept(id);
      if (job < 5) await provider.step(id, "cancelled", "Vehicle problem");
    }
    moveTo(station);
    await launch(provider);
    await tap("Cancel job");
    expect(byId("withdrawal-warning")).toHaveTextContent(/5 cancelled jobs/);
  });
});

describe("Order Tracking", () => {
  test("drives the vehicle round a corner without a stop, and greys it once stale", async () => {
    const { customer, provider } = await makeJob(server, "accepted", { pickup: ROAD_PLACES.mill });
    await provider.reportAt(offset(station, 300, 500));
    await launch(customer);
    const seen = [];
    for (const [east, north] of [
      [380, 500],
      [460, 525],
      [560, 525],
    ]) {
      await provider.reportAt(offset(station, east, north));
      for (let second = 0; second < 10; second++) {
        await wait(SECOND_MS);
        const { coordinate, rotation } = byId("marker-moving").props;
        seen.push({ ...coordinate, rotation });
      }
    }
    const moving = seen.slice(TIMING.pollMs / SECOND_MS);
    expect(new Set(moving.map((pose) => JSON.stringify(pose))).size).toBe(moving.length);
    expect(moving.map(({ rotation }) => rotation).join()).toMatch(/90(,0)+(,90)+$/);

    await act(() => skip(TIMING.staleAfterMs));
    await wait(SECOND_MS);
    expect(screen.getByLabelText("Where your driver was last seen")).toBeOnTheScreen();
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
    expect(coordinate).toEqual({
      latitude: expect.closeTo(lat, 4),
      longitude: expect.closeTo(lng, 4),
    });
  });
});
