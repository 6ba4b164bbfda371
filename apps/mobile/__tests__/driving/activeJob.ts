import { MINUTE_MS, SECOND_MS, TIMING } from "@ride-cargo/core";
import { act, fireEvent } from "@testing-library/react-native";
import * as Location from "expo-location";
import * as Speech from "expo-speech";
import { fitToCoordinates, onCamera } from "react-native-maps";
import { offset, ROAD_PLACES } from "../../../server/__tests__/support/roadPlaces";
import { Stops } from "../../src/components/Stops";
import { Button } from "../../src/ui/Button";
import { launch, screen, takeRenderErrors, tap, wait } from "../support/app";
import { moveTo } from "../support/hardware";
import { refusal } from "../support/link";
import { expectScreen } from "../support/screens";
import {
  makeCustomer,
  makeJob,
  makeOrder,
  makeProvider,
  PLACES,
  server,
  skip,
  takeFaults,
} from "../support/world";
import { station, byId, bookedIn, failAlways, driveAlong } from "./support";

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
