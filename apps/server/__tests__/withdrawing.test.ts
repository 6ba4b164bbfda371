import { MINUTE_MS, WITHDRAWAL_REASONS } from "@ride-cargo/core";
import { beforeEach, describe, expect, test } from "vitest";
import { driveTo, makeCustomer, makeJob, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { stopClock } from "./support/stopClock";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
beforeEach(() => stopClock(server));

describe("the reason", () => {
  test("is the customer's alone, and outlasts another accept", async () => {
    const { customer, provider, id } = await makeJob(server);
    const { result: left } = await provider.step(id, "cancelled", "Vehicle problem");
    const told = { reopenedAt: timeIn(server, 0), reopenReason: "Vehicle problem" };
    const next = await makeProvider(server);
    const others = [left, ...(await next.list()), await next.read(id)];
    others.push(
      (await next.accept(id)).result,
      ...(await next.call("history", { query: {} })).items,
    );
    expect(others.map(({ reopenReason }) => reopenReason)).toEqual(Array(5).fill(null));
    expect(await customer.read(id)).toMatchObject({ status: "accepted", ...told });
  });

  test("outlasts the order's expiry", async () => {
    const { customer, provider, id } = await makeJob(server, "arrived");
    await provider.step(id, "cancelled", "Customer didn't show");
    const told = { reopenedAt: timeIn(server, 0), reopenReason: "Customer didn't show" };
    await server.advance(10 * MINUTE_MS);
    const { items } = await customer.call("history", { query: {} });
    expect(items).toMatchObject([{ status: "expired", ...told }]);
  });

  test("stays private as free text, which also ends an earlier driver's reason", async () => {
    const { customer, provider, id } = await makeJob(server);
    await provider.step(id, "cancelled", "Vehicle problem");
    const next = await makeProvider(server);
    await next.accept(id);
    await next.step(id, "cancelled", "Vehicle problem, and a rude customer");
    const order = await customer.read(id);
    expect(order.reopenReason).toBeNull();
    expect(JSON.stringify(order)).not.toContain("rude");
  });
});

describe("after five withdrawals, ten minutes apart", () => {
  let provider, id;
  async function accept() {
    await provider.reportAt(PLACES.harbour);
    return provider.request(`/orders/${id}/accept`, { method: "POST" });
  }

  beforeEach(async () => {
    const customer = await makeCustomer(server);
    provider = await makeProvider(server);
    for (const reason of WITHDRAWAL_REASONS) {
      const order = await makeOrder(customer);
      await provider.reportAt(PLACES.harbour);
      await driveTo(provider, order.id, "accepted");
      await provider.step(order.id, "cancelled", reason);
      expect((await customer.step(order.id, "cancelled")).result.reopenReason).toBe(reason);
      await server.advance(10 * MINUTE_MS);
    }
    ({ id } = await makeOrder(customer, { scheduledAt: timeIn(server, 30 * MINUTE_MS) }));
  });

  test("The sixth accept after five withdrawals in an hour", async () => {
    expect((await provider.call("me")).recentWithdrawals).toBe(5);
    const refused = await accept();
    expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "600"]);
    expect(await refused.json()).toEqual({
      code: "rate_limited",
      message: "You have cancelled 5 jobs within an hour. You can accept again in 10 min",
    });
    await server.advance(10 * MINUTE_MS - 1);
    expect((await accept()).status).toBe(429);
    await server.advance(1);
    expect((await provider.call("me")).recentWithdrawals).toBe(4);
    expect((await accept()).status).toBe(200);
    expect((await provider.step(id, "cancelled", "Again")).status).toBe(200);
  });

  test("a server without rate limits lets the provider accept", async () => {
    server.context.settings.rateLimits = false;
    expect((await accept()).status).toBe(200);
  });

  test("a clock that is set back makes the wait no longer than an hour", async () => {
    await server.advance(-120 * MINUTE_MS);
    expect((await accept()).headers.get("retry-after")).toBe("3600");
    await server.advance(60 * MINUTE_MS);
    expect((await accept()).status).toBe(200);
  });
});
