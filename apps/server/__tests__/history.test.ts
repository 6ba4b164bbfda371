import { SECOND_MS } from "@ride-cargo/core";
import { describe, expect, test } from "vitest";
import { driveTo, makeCustomer, makeJob, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { outcomes, useStandIn } from "./support/useStandIn";

const server = useStandIn({ env: { RATE_LIMITS: "off" } });

describe("history", () => {
  const idsIn = async (person, query) =>
    (await person.call("history", { query })).items.map(({ id }) => id);

  /** Gives `person` a cancelled order, a completed job and a withdrawal, in that order. */
  async function threeEntries(person, customer) {
    const endings = [
      [person, (id) => person.step(id, "cancelled")],
      [customer, (id) => driveTo(person, id, "completed")],
      [
        customer,
        async (id) => {
          await person.accept(id);
          await person.step(id, "cancelled", "Flat tyre");
          await customer.step(id, "cancelled");
        },
      ],
    ];
    const ids = [];
    for (const [owner, end] of endings) {
      await server.advance(SECOND_MS, { sweeping: false });
      const { id } = await makeOrder(owner);
      await end(id);
      ids.push(id);
    }
    return ids;
  }

  test("holds both roles, newest first, and filters by role and status", async () => {
    const person = await makeProvider(server);
    const [own, driven, left] = await threeEntries(person, await makeCustomer(server));
    expect(await idsIn(person, {})).toEqual([left, driven, own]);
    expect(await idsIn(person, { role: "customer" })).toEqual([own]);
    expect(await idsIn(person, { role: "provider" })).toEqual([left, driven]);
    expect(await idsIn(person, { status: "cancelled" })).toEqual([left, own]);
    expect(await idsIn(person, { role: "provider", status: "completed" })).toEqual([driven]);
    expect(await idsIn(await makeCustomer(server), {})).toEqual([]);
  });

  test.each(["apart", "the same"])("pages without gap or repeat, at times %s", async (times) => {
    const [person, customer] = [await makeProvider(server), await makeCustomer(server)];
    const ids = [];
    while (ids.length < 24) {
      await person.reportAt(PLACES.harbour);
      ids.push(...(await threeEntries(person, customer)));
    }
    if (times === "the same") {
      for (const table of ["orders", "withdrawals"]) {
        await server.db.updateTable(table).set({ createdAt: 1000 }).execute();
      }
      ids.sort();
    }
    const first = await person.call("history", { query: {} });
    await makeOrder(person);
    const second = await person.call("history", { query: { cursor: first.nextCursor } });
    expect([first.items.length, second.nextCursor]).toEqual([20, null]);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.reverse());
  });

  test("refuses a malformed cursor", async () => {
    const customer = await makeCustomer(server);
    for (const cursor of ["abc", "1.\0", `${"9".repeat(30)}.a`]) {
      expect((await customer.send("history", { query: { cursor } })).status).toBe(400);
    }
  });
});

describe("rating", () => {
  const rate = (person, orderId, stars, comment = undefined) =>
    person.send("rateTrip", { body: { orderId, stars, comment } });

  test("updates the provider's average, and the order is no longer unrated", async () => {
    const { customer, provider, id } = await makeJob(server, "completed");
    expect((await customer.call("me")).unratedOrderId).toBe(id);
    const { result } = await rate(customer, id, 4, "Careful");
    expect(result).toMatchObject({ fromUserId: customer.id, toUserId: provider.id, stars: 4 });
    expect((await customer.call("me")).unratedOrderId).toBeNull();
    expect((await customer.read(id)).rating).toEqual({ stars: 4, comment: "Careful" });

    const second = await makeOrder(customer);
    await driveTo(provider, second.id, "completed");
    await rate(customer, second.id, 5);
    expect(await provider.call("me")).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  });

  test("counts once, however often it is sent", async () => {
    const { customer, provider, id } = await makeJob(server, "completed");
    const replies = await Promise.all([1, 2, 3].map(() => rate(customer, id, 4)));
    expect(outcomes(replies)).toEqual(["200", "200", "201"]);
    expect((await rate(customer, id, 1)).code).toBe("already_rated");
    expect(await provider.call("me")).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test("is for the customer of a completed order", async () => {
    const { customer, provider, id } = await makeJob(server, "in_progress");
    expect((await rate(customer, id, 4)).code).toBe("not_completed");
    await provider.step(id, "completed");
    expect((await rate(provider, id, 5)).status).toBe(403);
    expect((await rate(await makeCustomer(server), id, 1)).status).toBe(404);
    expect((await rate(customer, id, 6)).status).toBe(400);
  });
});
