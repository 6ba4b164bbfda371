/** Each test begins with the server's clock an hour fast, and then corrects it. */
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import { beforeEach, describe, expect, test } from "vitest";
import { driveTo, makeCustomer, makeJob, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { stopClock } from "./support/stopClock";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
beforeEach(() => stopClock(server));

const correctClock = () => server.advance(-HOUR_MS, { sweeping: false });
const listRefusal = async (provider) =>
  (await provider.send("openOrders", { query: PLACES.harbour })).code;

describe("presence", () => {
  test("the stored position is stale, and the next report replaces it", async () => {
    const { customer, provider, id } = await makeJob(server);
    await correctClock();
    const updatedAt = timeIn(server, 0);
    const tracking = async () => (await customer.read(id)).tracking;
    expect(await tracking()).toMatchObject({ stale: true, etaMin: null, updatedAt });
    expect(await listRefusal(provider)).toBe("offline");
    await provider.reportAt(PLACES.market);
    expect(await tracking()).toMatchObject({ lat: PLACES.market.lat, stale: false, etaMin: 2 });
  });

  test.each([
    ["reportPresence", { body: { online: false } }],
    ["signOut", {}],
  ])("%s still goes offline and erases the position", async (name, input) => {
    const provider = await makeProvider(server);
    await correctClock();
    await provider.call(name, input);
    const stored = await server.db.selectFrom("presence").selectAll().execute();
    expect(stored).toMatchObject([{ online: 0, lat: null }]);
  });

  test("a position that is never replaced isn't fresh when its time comes", async () => {
    const { customer, provider, id } = await makeJob(server);
    await correctClock();
    await server.advance(0);
    await server.advance(HOUR_MS, { sweeping: false });
    expect((await customer.read(id)).tracking.stale).toBe(true);
    expect(await listRefusal(provider)).toBe("offline");
  });
});

describe("orders", () => {
  test("an open one that nobody reads expires 10 minutes later", async () => {
    const customer = await makeCustomer(server);
    const { id } = await makeOrder(customer);
    await correctClock();
    await server.advance(0);
    await server.advance(10 * MINUTE_MS);
    const expiresAt = timeIn(server, 0);
    expect(await customer.read(id)).toMatchObject({ status: "expired", expiresAt });
  });

  test.each([
    ["arrived", "arrivedAt", 0],
    ["in_progress", "overdueAt", (2 * 21 + 30) * MINUTE_MS],
  ])("when %s, its %s counts from the correction", async (status, field, ms) => {
    const { customer, id } = await makeJob(server, status);
    await correctClock();
    const time = timeIn(server, ms);
    expect((await customer.read(id))[field]).toBe(time);
    await server.advance(MINUTE_MS);
    expect((await customer.read(id))[field]).toBe(time);
  });

  test("updatedAt rises with every change, also for a provider who withdraws", async () => {
    const { customer, provider, id } = await makeJob(server);
    const answers = [await customer.read(id)];
    await correctClock();
    answers.push(await customer.read(id), (await provider.step(id, "arrived")).result);
    answers.push((await provider.step(id, "cancelled", "Flat tyre")).result);
    answers.push((await customer.step(id, "cancelled")).result);
    const times = answers.map(({ updatedAt }) => updatedAt);
    expect(times).toEqual([...new Set(times)].sort());
  });

  test("the next one is the customer's newest, and is earned when it really ends", async () => {
    const { customer, provider, id: first } = await makeJob(server, "completed");
    await correctClock();
    await provider.reportAt(PLACES.harbour);
    const { id, expiresAt } = await makeOrder(customer);
    expect(expiresAt).toBe(timeIn(server, 10 * MINUTE_MS));
    await driveTo(provider, id, "completed");

    expect((await customer.call("me")).unratedOrderId).toBe(id);
    const { items } = await customer.call("history", { query: {} });
    expect(items).toMatchObject([{ id }, { id: first }]);
    const jobsSince = async (ms) =>
      (await provider.call("takings", { query: { since: timeIn(server, ms) } })).jobs;
    expect([await jobsSince(0), await jobsSince(SECOND_MS)]).toEqual([2, 1]);
  });
});
