import { DAY_MS, toPointPair, toPointPairs } from "@ride-cargo/core";
import { describe, expect, test, vi } from "vitest";
import { makeCustomer, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { offset, ROAD_PLACES } from "./support/roadPlaces";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
const TRUCK = { vehicle: { type: "truck", capacityKg: 12_000 } };

describe("a route with steps", () => {
  const { lat, lng } = PLACES.station;
  const ask = (client, to, query = {}) =>
    client.send("route", {
      query: { from: toPointPair(PLACES.station), to: toPointPair(to), steps: "true", ...query },
    });

  test("is given only when asked for, and as a car's to an account with no vehicle", async () => {
    const customer = await makeCustomer(server);
    const { result } = await ask(customer, ROAD_PLACES.mill);
    expect(result.steps.map(({ modifier }) => modifier)).toEqual([
      null,
      "right",
      "left",
      "right",
      null,
    ]);
    expect((await ask(customer, ROAD_PLACES.depot)).status).toBe(200);
    for (const steps of [undefined, "false"]) {
      expect((await ask(customer, ROAD_PLACES.mill, { steps })).result).not.toHaveProperty("steps");
    }
  });

  test("is for the caller's vehicle, heading and date, from a position or a stop", async () => {
    const driver = await makeProvider(server, TRUCK);
    const guidedRoute = vi.spyOn(server.geo, "guidedRoute");
    const at = timeIn(server, DAY_MS);
    await ask(driver, PLACES.harbour, { heading: 0, at });
    await ask(driver, PLACES.harbour, { heading: "" });
    await ask(driver, PLACES.harbour, { fromStop: "true" });

    expect(guidedRoute.mock.calls.map(([from]) => from)).toStrictEqual([
      { lat, lng, heading: 0 },
      { lat, lng, heading: null },
      { lat, lng },
    ]);
    expect(guidedRoute.mock.calls[0][2]).toMatchObject({ ...TRUCK, at: Date.parse(at) });
  });

  test("is refused to a truck that can't get through, whose owner still gets a car's price", async () => {
    const driver = await makeProvider(server, TRUCK);
    expect(await ask(driver, ROAD_PLACES.depot)).toMatchObject({
      status: 404,
      code: "no_route",
      message: expect.stringContaining("No way through for your truck"),
    });
    expect((await ask(driver, PLACES.island)).message).toBe("No route between these points");
    expect((await ask(driver, ROAD_PLACES.depot, { steps: undefined })).status).toBe(200);
  });

  test("is refused for a heading off the compass", async () => {
    const customer = await makeCustomer(server);
    for (const heading of [-1, 360, "north"]) {
      const { fields } = await ask(customer, PLACES.harbour, { heading });
      expect(fields).toEqual({ heading: "Heading must be 0–359 degrees" });
    }
  });
});

describe("road times", () => {
  const ask = (client, stops) =>
    client.send("routeTimes", {
      query: { from: toPointPair(PLACES.harbour), to: toPointPairs(stops) },
    });

  test("come in the order asked, for the caller's vehicle", async () => {
    const stops = [ROAD_PLACES.quay, ROAD_PLACES.depot, offset(PLACES.harbour, 400, 0)];
    expect((await ask(await makeProvider(server, TRUCK), stops)).result).toEqual([
      { distanceKm: 1.27, durationMin: 3 },
      null,
      { distanceKm: 0.4, durationMin: 1 },
    ]);
    expect((await ask(await makeCustomer(server), stops)).status).toBe(403);
  });

  test("are for 1 to 20 stops", async () => {
    const driver = await makeProvider(server);
    const askFor = (count) => ask(driver, Array(count).fill(PLACES.market));
    expect((await askFor(20)).result).toHaveLength(20);
    expect((await askFor(21)).fields.to).toContain("at most 20");
    expect((await askFor(0)).fields.to).toContain("lat,lng");
  });

  test("are refused when other searches keep them waiting", async () => {
    let finish;
    vi.spyOn(server.geo, "routeTimes").mockReturnValue(new Promise((done) => (finish = done)));
    const reply = await ask(await makeProvider(server), [PLACES.market]);
    finish([null]);
    expect(reply).toMatchObject({ status: 429, code: "rate_limited" });
  });

  test("are refused by a busy router, with different times to try again", async () => {
    vi.spyOn(server.geo, "routeTimes").mockResolvedValue("busy");
    const driver = await makeProvider(server);
    const waits = new Set<number>();
    for (let call = 0; call < 10; call++) {
      const reply = await ask(driver, [PLACES.market]);
      expect(reply).toMatchObject({ status: 429, code: "rate_limited" });
      waits.add(Number(reply.headers.get("retry-after")));
    }
    expect(waits.size).toBeGreaterThan(1);
    expect([...waits].filter((seconds) => seconds < 30 || seconds > 90)).toEqual([]);
  });
});
