import { SECOND_MS, TIMING } from "@ride-cargo/core";
import { act } from "@testing-library/react-native";
import { offset, ROAD_PLACES } from "../../../server/__tests__/support/roadPlaces";
import { launch, screen, wait } from "../support/app";
import { openTab } from "../support/screens";
import { makeJob, PLACES, server, skip } from "../support/world";
import { station, byId, expectQuietPolls } from "./support";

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
