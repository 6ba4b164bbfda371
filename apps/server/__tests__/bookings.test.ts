import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import { beforeEach, describe, expect, test } from "vitest";
import { makeCustomer, makeJob, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { stopClock } from "./support/stopClock";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
beforeEach(() => stopClock(server));

const bookedIn = (ms) => ({ scheduledAt: timeIn(server, ms) });

describe("in the open list", () => {
  const order = async (changes) => (await makeOrder(await makeCustomer(server), changes)).id;
  const listed = async (provider, query = {}) => (await provider.list(query)).map(({ id }) => id);

  /** Copies an order for more customers, which is quicker than registering each. */
  async function copy(id, copies) {
    const read = (table, key) =>
      server.db.selectFrom(table).selectAll().where("id", "=", key).executeTakeFirst();
    const original = await read("orders", id);
    const customer = await read("users", original.customerId);
    const ids = Array.from({ length: copies }, (_, n) => `copy${n}`);
    const users = ids.map((id) => ({ ...customer, id, email: `${id}@example.com` }));
    const orders = ids.map((id) => ({ ...original, id, reference: id, customerId: id }));
    await server.db.insertInto("users").values(users).execute();
    await server.db.insertInto("orders").values(orders).execute();
  }

  test("60 orders for now, a booking in 30 minutes, one tomorrow", async () => {
    const provider = await makeProvider(server);
    await copy(await order({}), 59);
    const soon = await order({ pickup: PLACES.harbour, ...bookedIn(30 * MINUTE_MS) });
    const tomorrow = await order({ pickup: PLACES.harbour, ...bookedIn(DAY_MS) });
    const all = await listed(provider);
    expect([all.length, all.indexOf(soon), all.indexOf(tomorrow)]).toEqual([50, 0, -1]);
    expect(await listed(provider, { when: "now" })).toEqual(all);
    expect(await listed(provider, { when: "later" })).toEqual([tomorrow]);
    expect(await listed(provider, { when: "later", sort: "price" })).toEqual([tomorrow]);
  });

  test("a booking passes from later to now as its hour begins, and back with the clock", async () => {
    const provider = await makeProvider(server);
    expect(await listed(provider)).toEqual([]);
    const id = await order(bookedIn(HOUR_MS + 1));
    const lists = () => Promise.all(["now", "later"].map((when) => listed(provider, { when })));
    expect(await lists()).toEqual([[], [id]]);
    await server.advance(1);
    expect(await lists()).toEqual([[id], []]);
    await server.advance(-1);
    expect(await lists()).toEqual([[], [id]]);
  });
});

describe("once accepted", () => {
  const stored = () => server.db.selectFrom("presence").selectAll().executeTakeFirst();
  const switchOff = (provider) =>
    provider.call("reportPresence", { body: { online: false, ...PLACES.market, heading: 90 } });
  const ERASED = { online: 0, lat: null, lng: null, heading: null };

  test("Arrived, a day early", async () => {
    const { customer, provider, id } = await makeJob(server, "accepted", bookedIn(DAY_MS));
    const opensIn = (wait) => ({
      status: 409,
      code: "bad_transition",
      message: `Arrived opens an hour before the pickup time, in ${wait}`,
    });
    expect(await provider.step(id, "arrived")).toMatchObject(opensIn("23 h"));
    await server.advance(20 * HOUR_MS + 55 * MINUTE_MS);
    expect(await provider.step(id, "arrived")).toMatchObject(opensIn("2 h 5 min"));
    await server.advance(125 * MINUTE_MS - 1);
    expect(await provider.step(id, "arrived")).toMatchObject(opensIn("1 min"));
    expect((await customer.read(id)).status).toBe("accepted");
    await server.advance(1);
    expect((await provider.step(id, "arrived")).status).toBe(200);
  });

  test("Holding tomorrow's booking", async () => {
    const { customer, provider, id } = await makeJob(server, "accepted", bookedIn(DAY_MS));
    expect((await customer.read(id)).tracking).toBeNull();
    await switchOff(provider);
    expect(await stored()).toMatchObject(ERASED);
    const own = await makeOrder(provider);
    expect(await provider.call("changeMe", { body: { mode: "customer" } })).toMatchObject({
      activeOrderId: own.id,
      activeJobId: id,
    });
    expect((await customer.step(id, "cancelled")).status).toBe(200);
    expect(await stored()).toMatchObject(ERASED);
  });

  test("A booking's hour begins, and its driver was last seen before that", async () => {
    const booking = bookedIn(HOUR_MS + SECOND_MS);
    const { customer, provider, id } = await makeJob(server, "accepted", booking);
    await server.advance(SECOND_MS);
    expect((await customer.read(id)).tracking).toBeNull();
    expect((await customer.send("orderRoute", { params: { id } })).code).toBe("no_route");
    expect((await provider.step(id, "arrived")).result.tracking).toBeNull();
    await provider.reportAt(PLACES.market);
    expect((await customer.read(id)).tracking.lat).toBe(PLACES.market.lat);
  });

  test("from its hour on, the position is shared even by a driver who is offline", async () => {
    const { customer, provider, id } = await makeJob(server, "accepted", bookedIn(2 * HOUR_MS));
    await server.advance(HOUR_MS);
    await switchOff(provider);
    await server.advance(0);
    expect((await customer.read(id)).tracking).toMatchObject({ lat: PLACES.market.lat, etaMin: 2 });
  });
});
