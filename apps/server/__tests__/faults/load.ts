/** Write load that remembers what the server acknowledged, and can go on after any interruption. */
import { NEXT_STEP } from "@ride-cargo/core";
import { expect } from "vitest";
import { actAs, makeCustomer, makeProvider, RIDE } from "../support/makers";
import { PLACES } from "../support/places";

const STAGES = ["open", "expired", "accepted", "arrived", "in_progress", "completed"];

export const UNAVAILABLE = {
  status: 503,
  code: "unavailable",
  message: expect.stringMatching(/Try again/),
};

export async function createLoad(firstServer) {
  const pairs = await Promise.all(
    [1, 2, 3, 4].map(() => Promise.all([makeCustomer(firstServer), makeProvider(firstServer)])),
  );
  const [statuses, latitudes, rated] = [new Map(), new Map(), new Set()];
  let writes = 0;

  async function acknowledged(sending) {
    const reply = await sending;
    // An order may run out of time between two calls, which is no fault.
    if (reply.code && reply.code !== "expired") throw reply;
    return reply.result;
  }

  /** Always northwards, so that a lost report shows as a latitude that is too low. */
  async function report(provider) {
    const lat = (latitudes.get(provider.id) ?? PLACES.harbour.lat) + 1e-6;
    const body = { ...PLACES.harbour, online: true, lat };
    await acknowledged(provider.send("reportPresence", { body }));
    latitudes.set(provider.id, lat);
  }

  async function advanceTrip(customer, provider) {
    const { activeOrderId: id, unratedOrderId: orderId } = await acknowledged(customer.send("me"));
    if (orderId) {
      await acknowledged(customer.send("rateTrip", { body: { orderId, stars: 5 } }));
      return rated.add(orderId);
    }
    const before = id && (await acknowledged(customer.send("order", { params: { id } })));
    const step = NEXT_STEP[before?.status];
    const placing = () => customer.send("placeOrder", { headers: {}, body: RIDE });
    const order = await acknowledged(
      step ? provider.step(id, step) : id ? provider.accept(id) : placing(),
    );
    if (order) statuses.set(order.id, order.status);
  }

  /** Gives what stopped each pair early: a refusal, or the error of a call with no reply. */
  async function repeat(server, count, work) {
    const target = writes + count;
    const ends = await Promise.allSettled(
      pairs.map(async (pair) => {
        const [customer, provider] = pair.map((person) => actAs(server, person));
        for (; writes < target; writes++) await work(customer, provider);
      }),
    );
    return ends.flatMap(({ reason }) => reason ?? []);
  }

  return {
    pairs,
    /** Matches the result of a run in which every pair was stopped by `failure`. */
    allStoppedBy: (failure) => pairs.map(() => failure),
    writes: () => writes,
    runTrips: (server, count = Infinity) =>
      repeat(server, count, async (customer, provider) => {
        await report(provider);
        await advanceTrip(customer, provider);
      }),
    runPresence: (server) => repeat(server, Infinity, (_customer, provider) => report(provider)),

    async expectStoredIn(db) {
      const rows = (table) => db.selectFrom(table).selectAll().execute();
      const [orders, presence, ratings] = [
        await rows("orders"),
        await rows("presence"),
        await rows("ratings"),
      ];
      expect(statuses.size).toBeGreaterThan(0);
      for (const [id, status] of statuses) {
        const stored = orders.find((order) => order.id === id);
        expect(STAGES.slice(STAGES.indexOf(status))).toContain(stored?.status);
      }
      for (const [id, lat] of latitudes) {
        expect(presence.find((row) => row.providerId === id).lat).toBeGreaterThanOrEqual(lat);
      }
      expect(ratings.map(({ orderId }) => orderId)).toEqual(expect.arrayContaining([...rated]));
      // A rating and its count are two writes of one transaction.
      const counted = (await rows("users")).reduce((sum, user) => sum + user.ratingCount, 0);
      expect(counted).toBe(ratings.length);
    },
  };
}
