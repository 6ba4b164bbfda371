import { MINUTE_MS } from "@ride-cargo/core";
import { beforeEach, expect, test } from "vitest";
import { makeJob, makeOrder } from "./support/makers";
import { PLACES } from "./support/places";
import { stopClock } from "./support/stopClock";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
beforeEach(() => stopClock(server));

const TEN_MINUTES = { dropoff: { ...PLACES.station, label: "Five km north", lat: 57.75387 } };

test("Start on a 10-minute trip, then nothing", async () => {
  const { customer, provider, id } = await makeJob(server, "arrived", TEN_MINUTES);
  expect(await customer.read(id)).toMatchObject({ durationMin: 10, overdueAt: null });
  await server.advance(7 * MINUTE_MS);
  await provider.step(id, "in_progress");
  expect((await customer.read(id)).overdueAt).toBe(timeIn(server, 50 * MINUTE_MS));

  await server.advance(50 * MINUTE_MS - 1);
  expect((await customer.step(id, "cancelled")).code).toBe("bad_transition");
  await server.advance(1);
  const { result } = await customer.step(id, "cancelled");
  expect(result).toMatchObject({ status: "cancelled", cancelledBy: "system", overdueAt: null });
  expect((await customer.step(id, "cancelled")).result).toEqual(result);
  expect((await provider.step(id, "completed")).code).toBe("bad_transition");
  expect((await makeOrder(customer)).status).toBe("open");
});

test("the provider of an overdue trip can complete it, but not cancel it", async () => {
  const { provider, id } = await makeJob(server, "in_progress", TEN_MINUTES);
  await server.advance(90 * MINUTE_MS);
  expect((await provider.step(id, "cancelled", "Late")).code).toBe("bad_transition");
  expect((await provider.step(id, "completed")).result.status).toBe("completed");
});
