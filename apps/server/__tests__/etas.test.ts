import { HOUR_MS, SECOND_MS } from "@ride-cargo/core";
import { describe, expect, test, vi } from "vitest";
import { createEtas } from "../src/actions/tracking/etas";
import { createLog } from "../src/services/log";
import { PLACES } from "./support/places";
import { offset, ROAD_PLACES } from "./support/roadPlaces";
import { straightGeo } from "./support/straightGeo";

const VAN = { type: "van", capacityKg: 800 };
/** On the straight road from the harbour to the station, which takes 6 minutes. */
const after = (metres, heading = 90) => ({ ...offset(PLACES.harbour, metres, 0), heading });

function watchRouter(answered = Promise.resolve()) {
  const geo = straightGeo();
  const guidedRoute = vi.fn((...asked) => answered.then(() => geo.guidedRoute(...asked)));
  const etas = createEtas({ guidedRoute }, createLog());
  let time = HOUR_MS;
  function poll({ lat, lng, heading = null, recordedAt = (time += 10 * SECOND_MS) }, leg = {}) {
    const position = { lat, lng, heading, recordedAt };
    return etas.estimate({ id: "leg", stop: PLACES.station, vehicle: VAN, ...leg }, position);
  }
  const minutes = async (...asked) => (await poll(...asked)).etaMin;
  return { etas, guidedRoute, poll, minutes };
}

test("the route is for the provider's vehicle, and starts from its heading", async () => {
  const { guidedRoute, poll } = watchRouter();
  const stop = ROAD_PLACES.depot;
  expect(await poll(after(0), { stop })).toMatchObject({ etaMin: 10 });
  const options = expect.objectContaining({ vehicle: VAN, background: true });
  expect(guidedRoute).toHaveBeenCalledExactlyOnceWith(after(0), stop, options);

  const vehicle = { type: "truck", capacityKg: 6000 };
  expect(await poll(after(0), { id: "other", stop, vehicle })).toEqual({
    etaMin: null,
    route: null,
  });
});

test("one route serves a whole leg, even if the clock is set back", async () => {
  const { guidedRoute, minutes } = watchRouter();
  expect(await minutes(after(0))).toBe(6);
  expect(await minutes(after(500))).toBe(5);
  expect(await minutes({ ...after(1000), recordedAt: HOUR_MS })).toBe(4);
  expect(await minutes({ ...after(1500), recordedAt: 0 })).toBe(3);
  expect(guidedRoute).toHaveBeenCalledOnce();
});

test("a provider who turns round gets a new route", async () => {
  const { poll } = watchRouter();
  await poll(after(0));
  const [before, turned] = [await poll(after(500)), await poll(after(400, 270))];
  expect(turned.route.routeId).not.toBe(before.route.routeId);
});

test("where there is no route, drift doesn't run the router again", async () => {
  const { guidedRoute, minutes } = watchRouter();
  for (const metres of [0, 12, -20])
    expect(await minutes(offset(PLACES.island, metres, 0))).toBeNull();
  expect(guidedRoute).toHaveBeenCalledOnce();
});

describe("when thirty jobs are polled while the router holds its answers back", () => {
  async function swampTheRouter() {
    let release;
    const watched = watchRouter(new Promise((resolve) => (release = resolve)));
    const poll = (job, from = PLACES.harbour) => watched.minutes(from, { id: `${job}` });
    await Promise.all(Array.from({ length: 30 }, (_, job) => poll(job)));
    expect(watched.guidedRoute).toHaveBeenCalledTimes(8);
    return { ...watched, poll, release };
  }

  test("polls don't wait, and a route is found once, from the newest position", async () => {
    const { guidedRoute, poll, release } = await swampTheRouter();
    for (const from of [PLACES.harbour, PLACES.farm, PLACES.market]) {
      expect(await poll(30, from)).toBeNull();
    }
    release();
    await vi.waitFor(async () => expect(await poll(30, PLACES.market)).toBe(2));
    expect(guidedRoute).toHaveBeenCalledTimes(31);
  });

  test("routes that are still queued at shutdown are never asked for", async () => {
    const { etas, guidedRoute, poll, release } = await swampTheRouter();
    etas.dropQueued();
    release();
    await vi.waitFor(async () => expect(await poll(30)).toBe(6));
    expect(guidedRoute).toHaveBeenCalledTimes(9);
  });
});
