import { TIMING, SECOND_MS, straightLineKm } from "@ride-cargo/core";
import { takeStep } from "../../src/state/thunks/trips";
import { simulatePosition } from "../../src/state/thunks/position";
import { selectLeg, selectLegProgress, selectPoint } from "../../src/state/selectors";
import { driverOnJob, driverOnline, pointOf } from "../support/phone";
import { spawnStandIn } from "../support/spawnStandIn";
import { atEnd, pass, PLACES, server } from "../support/world";

const { harbour, station, market, island } = PLACES;
const routesAsked = (phone) => phone.link.calls("route").length;

test("the leg is routed again only after a detour", async () => {
  const { phone } = await driverOnJob();
  await phone.moveTo({ lat: harbour.lat, lng: (harbour.lng + station.lng) / 2 });
  await pass(3 * TIMING.pollMs);
  expect(routesAsked(phone)).toBe(1);
  expect(selectLegProgress(phone.state())).toMatchObject({ distanceKm: 1.5, etaMin: 3 });

  await phone.moveTo(market);
  await pass(3 * TIMING.pollMs);
  expect(routesAsked(phone)).toBe(2);
  expect(selectLegProgress(phone.state()).distanceKm).toBe(1);
});

test("there is no leg while waiting, and Start routes to the drop-off", async () => {
  const { phone } = await driverOnJob();
  await phone.moveTo(station);
  await phone.run(takeStep("provider", "arrived"));
  expect(selectLeg(phone.state())).toBeNull();
  phone.link.next("route", { lose: "reply" });
  await phone.run(takeStep("provider", "in_progress"));
  await pass(TIMING.pollMs);
  expect(selectLegProgress(phone.state())).toMatchObject({ distanceKm: 10.29, etaMin: 21 });
});

test("a spot with no route is asked about once", async () => {
  const { phone } = await driverOnJob();
  await phone.moveTo(island);
  await pass(3 * TIMING.pollMs);
  expect([routesAsked(phone), selectLegProgress(phone.state())]).toEqual([2, null]);
});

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

  test("follows the job's route on a demo server", async () => {
    const demo = await spawnStandIn("--demo");
    server.url = demo.url;
    const { phone, customer, id } = await driverOnJob({ pickup: market });
    atEnd(demo.stop);
    await phone.run(simulatePosition(true));
    expect(selectPoint(phone.state())).toEqual(pointOf(station));
    await pass(40 * SECOND_MS);
    expect(straightLineKm((await customer.read(id)).tracking, market)).toBeLessThan(0.05);
  });
});
