import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ride-cargo/core";
import { describe, expect, test } from "vitest";
import { makeCustomer, makeJob, makeOrder, makeProvider, RIDE } from "./support/makers";
import { PLACES } from "./support/places";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
const unswept = (ms) => server.advance(ms, { sweeping: false });
const statusOf = async (person, id) => (await person.read(id)).status;

describe("10 minutes after it was placed, before any sweep, an order", () => {
  const checks = {
    "reads as expired": async ({ customer, order }) => {
      const { expiresAt, id } = order;
      expect(await customer.read(id)).toMatchObject({ status: "expired", expiresAt });
    },
    "is not listed": async ({ provider }) => expect(await provider.list()).toEqual([]),
    "can't be accepted": async ({ provider, order }) =>
      expect((await provider.accept(order.id)).code).toBe("expired"),
    "can't be cancelled": async ({ customer, order }) =>
      expect((await customer.step(order.id, "cancelled")).code).toBe("bad_transition"),
    "is gone to providers": async ({ provider, order: { id } }) => {
      const reply = await provider.send("order", { params: { id } });
      expect(reply).toMatchObject({ status: 410, code: "expired" });
    },
    "is not active": async ({ customer }) =>
      expect((await customer.call("me")).activeOrderId).toBeNull(),
    "is filed under expired": async ({ customer }) => {
      const { items } = await customer.call("history", { query: { status: "expired" } });
      expect(items).toHaveLength(1);
    },
    "makes room for another": async ({ customer }) =>
      expect((await customer.send("placeOrder", { headers: {}, body: RIDE })).status).toBe(201),
  };

  test.each(Object.keys(checks))("%s", async (name) => {
    const [customer, provider] = [await makeCustomer(server), await makeProvider(server)];
    const order = await makeOrder(customer);
    expect(await provider.list()).toHaveLength(1);
    await unswept(10 * MINUTE_MS);
    await provider.reportAt(PLACES.harbour);
    await checks[name]({ customer, provider, order });
  });
});

test("the sweep expires an order that nobody reads", async () => {
  await makeOrder(await makeCustomer(server));
  const stored = () => server.db.selectFrom("orders").select("status").execute();
  await server.advance(9 * MINUTE_MS);
  expect(await stored()).toEqual([{ status: "open" }]);
  await server.advance(MINUTE_MS);
  expect(await stored()).toEqual([{ status: "expired" }]);
});

test("a scheduled order expires 10 minutes after its pickup time", async () => {
  const customer = await makeCustomer(server);
  const { id } = await makeOrder(customer, { scheduledAt: timeIn(server, 3 * HOUR_MS) });
  await server.advance(3 * HOUR_MS + 9 * MINUTE_MS);
  expect(await statusOf(customer, id)).toBe("open");
  await server.advance(MINUTE_MS);
  expect(await statusOf(customer, id)).toBe("expired");
});

test("Provider cancels at minute 12", async () => {
  const { customer, provider, id } = await makeJob(server);
  await server.advance(12 * MINUTE_MS);
  await provider.step(id, "cancelled", "Flat tyre");
  await server.advance(9 * MINUTE_MS);
  await provider.reportAt(PLACES.harbour);
  expect(await provider.list()).toEqual([]);
  expect(await (await makeProvider(server)).list()).toMatchObject([{ id }]);
  await server.advance(MINUTE_MS);
  expect(await statusOf(customer, id)).toBe("expired");
});

test("a job with no step for 24 hours past its expected end is cancelled by the system", async () => {
  const { customer, provider, id } = await makeJob(server);
  await server.advance(DAY_MS);
  await provider.step(id, "arrived");
  await server.advance(DAY_MS + 20 * MINUTE_MS);
  expect(await statusOf(customer, id)).toBe("arrived");
  await unswept(MINUTE_MS);
  await provider.reportAt(PLACES.harbour);
  const next = await makeOrder(await makeCustomer(server));
  expect((await provider.accept(next.id)).status).toBe(200);
  expect(await customer.read(id)).toMatchObject({ status: "cancelled", cancelledBy: "system" });
});
