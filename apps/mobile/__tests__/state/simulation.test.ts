import { SECOND_MS, straightLineKm, TIMING } from "@ride-cargo/core";
import { ROAD_PLACES } from "../../../server/__tests__/support/roadPlaces";
import { selectGuidanceStatus, selectPoint } from "../../src/state/selectors";
import { simulatePosition, takeWrongTurn } from "../../src/state/simulation";
import { driverOnJob, driverOnline, pointOf } from "../support/phone";
import { spawnStandIn } from "../support/spawnStandIn";
import { atEnd, pass, PLACES, server } from "../support/world";

const { harbour, station, market } = PLACES;

describe("a simulated position", () => {
  test("is refused on a real server", async () => {
    const { phone } = await driverOnline();
    await phone.run(simulatePosition(true));
    await pass(TIMING.presenceMs);
    expect(phone.state().phone.simulatedPoint).toBeNull();
    expect(selectPoint(phone.state())).toEqual(pointOf(harbour));
  });

  test("left from a demo is dropped by a real server", async () => {
    const { phone } = await driverOnline();
    phone.kill();
    const saved = JSON.parse(phone.saved);
    saved.state.phone.region.demo = true;
    saved.state.phone.simulatedPoint = pointOf(market);
    phone.saved = JSON.stringify(saved);
    await phone.launch();
    await pass(TIMING.presenceMs);
    expect(phone.link.calls("reportPresence").at(-1).body).toMatchObject(pointOf(harbour));
  });

  test("drives the job's route on a demo server, and takes a wrong turn on request", async () => {
    const demo = await spawnStandIn("--demo");
    server.url = demo.url;
    const { phone, customer, id } = await driverOnJob(
      { pickup: ROAD_PLACES.mill },
      { at: station },
    );
    atEnd(demo.stop);
    await phone.run(simulatePosition(true));
    await pass(2 * SECOND_MS);
    const early = phone.state().position.fix;
    await pass(3 * SECOND_MS);
    expect(early.heading).toBe(0);
    expect(phone.state().position.fix.speedMps).toBeGreaterThan(early.speedMps);

    const { origin } = phone.state().trips.leg;
    await phone.run(takeWrongTurn());
    await pass(120 * SECOND_MS);
    expect(phone.state().trips.leg.origin).not.toEqual(origin);
    expect(selectGuidanceStatus(phone.state())).toBe("atStop");
    expect(straightLineKm((await customer.read(id)).tracking, ROAD_PLACES.mill)).toBeLessThan(0.05);
  });
});
