import { HOUR_MS, SECOND_MS } from "@ride-cargo/core";
import { expect, test } from "vitest";
import { makeCustomer, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn({ env: { RATE_LIMITS: "off" } });
const order = async (changes = {}) => (await makeOrder(await makeCustomer(server), changes)).id;
const listed = async (provider, query = {}) => (await provider.list(query)).map(({ id }) => id);
const cargo = (cargoWeightKg) => ({ kind: "cargo", cargoWeightKg });
const askForList = (person) => person.send("openOrders", { query: PLACES.harbour });

test("an order shows its distance and details, and nothing of its customer", async () => {
  const provider = await makeProvider(server);
  const id = await order({ comment: 'Ring "twice" }' });
  const [{ pickupDistanceKm, ...item }] = await provider.list();
  expect(pickupDistanceKm).toBe(3);
  expect(item).toMatchObject({ id, comment: 'Ring "twice" }', customer: null, customerId: null });
  expect(await provider.read(id)).toEqual(item);
});

test("passengers match on seats and cargo on weight, inclusive", async () => {
  const provider = await makeProvider(server, { vehicle: { type: "truck", seats: 2 } });
  const [ride, load] = [await order({ passengers: 2 }), await order(cargo(800))];
  await Promise.all([order({ passengers: 3 }), order(cargo(800.5))]);
  expect((await listed(provider)).sort()).toEqual([ride, load].sort());
  expect(await listed(provider, { kind: "cargo" })).toEqual([load]);
  expect(await listed(provider, { kind: "passenger" })).toEqual([ride]);
});

test("nothing beyond 15 km of the stored position is listed, whatever is asked for", async () => {
  const provider = await makeProvider(server);
  const [near, far] = [await order(), await order({ pickup: PLACES.farm })];
  expect(await listed(provider, { ...PLACES.farm, radiusKm: 500 })).toEqual([near]);
  expect(await listed(provider, { radiusKm: 2 })).toEqual([]);
  expect((await provider.send("order", { params: { id: far } })).status).toBe(404);
  await provider.reportAt(PLACES.farm);
  expect(await listed(provider, PLACES.farm)).toEqual([far]);
});

test("orders for now come first, by distance or by price", async () => {
  const provider = await makeProvider(server);
  const scheduledAt = timeIn(server, 2 * HOUR_MS);
  const later = await order({ pickup: PLACES.harbour, scheduledAt, offeredPrice: 60 });
  const rich = await order({ pickup: PLACES.market, offeredPrice: 50 });
  const near = await order();
  expect(await listed(provider)).toEqual([near, rich, later]);
  expect(await listed(provider, { sort: "price" })).toEqual([rich, near, later]);
});

test("the best 50 are given, small enough for an hour of polling to cost under 5 MB", async () => {
  const provider = await makeProvider(server);
  await Promise.all(
    Array.from({ length: 52 }, (_, n) => {
      const stop = (label, turn) => ({
        label: `${label} ${n * 7}, Testville`,
        lat: 57.7 + Math.sin(n + turn) / 1000,
        lng: 11.97 + turn / 10 + Math.cos(n) / 1000,
      });
      return order({ pickup: stop("Quay", 0), dropoff: stop("Lane", 1), offeredPrice: 10 + n / 2 });
    }),
  );
  await provider.reportAt(PLACES.harbour);
  const prices = (await provider.list({ sort: "price" })).map((item) => item.offeredPrice);
  expect([prices.length, prices[0], prices.at(-1)]).toEqual([50, 35.5, 11]);

  const { headers, rawPayload } = await server.app.inject({
    url: "/orders/open?lat=57.7&lng=11.9",
    headers: { authorization: `Bearer ${provider.token}`, "accept-encoding": "gzip" },
  });
  expect(headers["content-encoding"]).toBe("gzip");
  expect((rawPayload.length + JSON.stringify(headers).length) * 720).toBeLessThan(5e6);
});

test("the list follows each change, and leaves out one's own and withdrawn orders", async () => {
  const [first, second] = [await makeProvider(server), await makeProvider(server)];
  const lists = async () => [await listed(first), await listed(second)];
  expect(await lists()).toEqual([[], []]);
  const own = await makeOrder(first);
  expect(await lists()).toEqual([[], [own.id]]);
  await first.step(own.id, "cancelled");
  const id = await order();
  expect(await lists()).toEqual([[id], [id]]);
  await first.accept(id);
  expect(await lists()).toEqual([[], []]);
  await first.step(id, "cancelled", "Flat tyre");
  expect(await lists()).toEqual([[], [id]]);
  await second.accept(id);
  await second.step(id, "cancelled", "Flat tyre");
  expect(await lists()).toEqual([[], []]);
});

test("listing needs a vehicle, and a position under 90 s old", async () => {
  expect((await askForList(await makeCustomer(server))).status).toBe(403);
  const provider = await makeProvider(server, { at: null });
  expect(await askForList(provider)).toMatchObject({ status: 409, code: "offline" });
  await provider.reportAt(PLACES.harbour);
  await server.advance(70 * SECOND_MS);
  expect((await askForList(provider)).status).toBe(200);
  await server.advance(20 * SECOND_MS);
  expect((await askForList(provider)).code).toBe("offline");
});

test("an unchanged poll is answered 304, and a changed one in full", async () => {
  const provider = await makeProvider(server);
  const id = await order();
  const polls = await Promise.all(
    ["/orders/open?lat=57.7&lng=11.9", `/orders/${id}`].map(async (path) => {
      const { headers } = await provider.request(path);
      expect(headers.get("cache-control")).toBe("no-store");
      const again = { headers: { "if-none-match": headers.get("etag") } };
      return async () => (await provider.request(path, again)).status;
    }),
  );
  expect(await Promise.all(polls.map((poll) => poll()))).toEqual([304, 304]);
  await provider.accept(id);
  expect(await Promise.all(polls.map((poll) => poll()))).toEqual([200, 200]);
});

test("the list's ETag changes exactly when its text does", async () => {
  const [watcher, other] = [await makeProvider(server), await makeProvider(server)];
  const answers = [];
  async function poll(lat = 57.7) {
    const response = await watcher.request(`/orders/open?lat=${lat}&lng=11.9`);
    answers.push({ etag: response.headers.get("etag"), text: await response.text() });
  }
  await poll();
  const id = await order();
  for (const lat of [57.7, 57.700001, 57.71]) await poll(lat);
  await other.accept(id);
  await poll();
  await other.step(id, "cancelled", "Flat tyre");
  await poll();
  const firstLike = (key) => answers.map((a) => answers.findIndex((b) => a[key] === b[key]));
  expect(firstLike("text")).toEqual([0, 1, 1, 3, 0, 5]);
  expect(firstLike("etag")).toEqual(firstLike("text"));
});
