import { MINUTE_MS } from "@ride-cargo/core";
import { describe, expect, test } from "vitest";
import { lockCurrentOrder } from "../src/actions/orders/currentOrder";
import { moveOrder } from "../src/actions/orders/moveOrder";
import { driveTo, makeCustomer, makeJob, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { outcomes, useStandIn } from "./support/useStandIn";

const server = useStandIn();

describe("job steps", () => {
  test("run in order, and the end frees both sides and hides their phones", async () => {
    const { customer, provider, id } = await makeJob(server);
    expect((await provider.step(id, "completed")).code).toBe("bad_transition");
    const arrived = (await provider.step(id, "arrived")).result;
    expect(arrived.arrivedAt).toBe(arrived.updatedAt);
    await provider.step(id, "in_progress");
    expect((await provider.step(id, "arrived")).code).toBe("bad_transition");
    await provider.step(id, "completed");
    expect(await customer.read(id)).toMatchObject({
      status: "completed",
      tracking: null,
      customer: { phone: null },
      provider: { phone: null },
    });
    const next = await makeOrder(customer);
    expect((await provider.accept(next.id)).status).toBe(200);
  });

  test("are the provider's alone", async () => {
    const { customer, id } = await makeJob(server);
    expect((await customer.step(id, "arrived")).status).toBe(403);
    for (const stranger of [await makeCustomer(server), await makeProvider(server)]) {
      expect((await stranger.step(id, "cancelled", "Why not")).status).toBe(404);
    }
  });

  test("Double-tap Arrived", async () => {
    const { provider, id } = await makeJob(server);
    const replies = await Promise.all([1, 2].map(() => provider.step(id, "arrived")));
    expect(replies.map(({ result }) => result.status)).toEqual(["arrived", "arrived"]);
  });

  test("Tap Complete, lose the reply, restart the app", async () => {
    const { provider, id } = await makeJob(server, "completed");
    const before = await provider.read(id);
    await server.advance(MINUTE_MS);
    expect((await provider.step(id, "completed")).result).toEqual(before);
    const takings = await provider.call("takings", { query: { since: before.createdAt } });
    expect(takings).toEqual({ jobs: 1, amount: 20, currency: "EUR" });
  });

  test("Accept, open Profile, switch mode, restart", async () => {
    const { customer, provider, id } = await makeJob(server, "arrived");
    const me = await provider.call("changeMe", { body: { mode: "customer" } });
    await provider.reportAt(PLACES.market);
    expect(me.activeJobId).toBe(id);
    expect(await customer.read(id)).toMatchObject({
      status: "arrived",
      tracking: { lat: PLACES.market.lat },
    });
  });
});

test.each([
  ["provider", "completed"],
  ["customer", "arrived"],
  ["system", "expired"],
])("no action can have the %s move an accepted order to %s", async (by, status) => {
  const { customer, id } = await makeJob(server);
  const move = server.db.transaction().execute(async (trx) => {
    const order = await lockCurrentOrder(server.context, trx, id);
    await moveOrder(server.context, trx, order, by, { status }, server.clock.now());
  });
  await expect(move).rejects.toMatchObject({ body: { code: "bad_transition" } });
  expect((await customer.read(id)).status).toBe("accepted");
});

describe("cancelling", () => {
  test.each(["accepted", "arrived"])("the customer may cancel when %s", async (status) => {
    const { customer, provider, id } = await makeJob(server, status);
    await customer.step(id, "cancelled", "Plans changed");
    expect(await provider.read(id)).toMatchObject({
      status: "cancelled",
      cancelledBy: "customer",
      cancelReason: "Plans changed",
    });
    expect((await provider.call("me")).activeJobId).toBeNull();
  });

  test("neither side may cancel a trip in progress", async () => {
    const { customer, provider, id } = await makeJob(server, "in_progress");
    for (const party of [customer, provider]) {
      expect((await party.step(id, "cancelled", "Late")).code).toBe("bad_transition");
    }
  });

  test("a provider's cancel needs a reason, and reopens the order without them", async () => {
    const { customer, provider, id } = await makeJob(server, "arrived");
    expect((await provider.step(id, "cancelled", " ")).fields).toHaveProperty("reason");
    await provider.step(id, "cancelled", "Flat tyre");
    expect(await customer.read(id)).toMatchObject({
      status: "open",
      reopenedAt: expect.any(String),
      providerId: null,
      vehicleId: null,
      provider: null,
      tracking: null,
      arrivedAt: null,
      cancelledBy: null,
    });
  });

  test("a former provider sees their cancel and nothing later, and changes nothing", async () => {
    const { customer, provider, id } = await makeJob(server);
    const { result: left } = await provider.step(id, "cancelled", "Flat tyre");
    expect(left).toMatchObject({
      status: "cancelled",
      cancelledBy: "provider",
      cancelReason: "Flat tyre",
      customer: { phone: null },
    });
    const next = await makeProvider(server);
    await driveTo(next, id, "accepted");
    expect((await provider.step(id, "cancelled", "Again")).result).toEqual(left);
    expect((await provider.step(id, "arrived")).code).toBe("bad_transition");
    expect(await customer.read(id)).toMatchObject({ status: "accepted", providerId: next.id });

    await driveTo(next, id, "completed");
    await customer.call("rateTrip", { body: { orderId: id, stars: 5 } });
    expect(await provider.read(id)).toEqual(left);
    expect((await provider.call("history", { query: {} })).items).toEqual([left]);
  });

  test("Both sides cancel, in either order", async () => {
    for (const sides of [
      ["customer", "provider"],
      ["provider", "customer"],
    ]) {
      const job = await makeJob(server);
      for (const side of sides) {
        expect((await job[side].step(job.id, "cancelled", "No show")).status).toBe(200);
      }
      for (const side of sides) expect((await job[side].read(job.id)).status).toBe("cancelled");
    }
  });

  test("Start and the customer's cancel cross", async () => {
    for (const turn of [(calls) => calls, (calls) => calls.reverse()]) {
      const { customer, provider, id } = await makeJob(server, "arrived");
      const calls = [() => provider.step(id, "in_progress"), () => customer.step(id, "cancelled")];
      const replies = await Promise.all(turn(calls).map((call) => call()));
      expect(outcomes(replies)).toEqual(["200", "409 bad_transition"]);
      const { status } = replies.find(({ result }) => result).result;
      for (const party of [customer, provider]) expect((await party.read(id)).status).toBe(status);
    }
  });
});
