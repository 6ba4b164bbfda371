import { expect, test } from "vitest";
import { driveTo, makeCustomer, makeJob, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { outcomes, useStandIn } from "./support/useStandIn";

const server = useStandIn();
const openOrder = async (changes = {}) => makeOrder(await makeCustomer(server), changes);
const look = (person, id) => person.send("order", { params: { id } });

test("Acceptance check 6: Matching and acceptance", async () => {
  const [customer, provider] = [await makeCustomer(server), await makeProvider(server)];
  const { id } = await makeOrder(customer);
  expect(await provider.list()).toMatchObject([{ id, pickupDistanceKm: 3 }]);
  expect((await provider.accept(id)).result).toMatchObject({
    status: "accepted",
    customer: { name: "Test Customer", phone: "+46701740605" },
  });
  const seen = await customer.read(id);
  expect(seen).toMatchObject({ status: "accepted", providerId: provider.id, expiresAt: null });
  expect(seen.provider).toEqual({
    name: "Test Driver",
    photoUrl: provider.user.photoUrl,
    phone: "+46701740606",
    ratingAvg: 0,
    ratingCount: 0,
    vehicle: {
      type: "van",
      make: "Ford",
      model: "Transit",
      plate: "TEST 123",
      colour: "White",
      photoUrl: (await provider.call("me")).vehicle.photoUrl,
    },
  });
  const { lat, lng } = PLACES.harbour;
  expect(seen.tracking).toMatchObject({ lat, lng, stale: false, etaMin: 6 });
});

test.each([
  ["Acceptance check 7: Race", 2],
  ["32 providers accept one order at once", 32],
])("%s", async (_name, count) => {
  const providers = await Promise.all(Array.from({ length: count }, () => makeProvider(server)));
  const { id } = await openOrder();
  const replies = await Promise.all(providers.map((provider) => provider.accept(id)));
  expect(outcomes(replies)).toEqual(["200", ...Array(count - 1).fill("409 already_taken")]);
  expect(replies.find(({ code }) => code).message).toContain("already taken");
  const winner = providers[replies.findIndex(({ code }) => !code)];
  expect((await winner.read(id)).providerId).toBe(winner.id);
});

test("One provider accepts two orders at once", async () => {
  const [provider, other] = [await makeProvider(server), await makeProvider(server)];
  const orders = [await openOrder(), await openOrder()];
  const replies = await Promise.all(orders.map(({ id }) => provider.accept(id)));
  expect(outcomes(replies)).toEqual(["200", "409 active_job"]);
  const { id } = orders[replies.findIndex(({ code }) => code)];
  expect(await other.list()).toMatchObject([{ id, status: "open" }]);
});

test("The reply to Accept is lost", async () => {
  const { provider, id } = await makeJob(server);
  const before = await provider.read(id);
  expect((await provider.call("me")).activeJobId).toBe(id);
  expect(await provider.accept(id)).toMatchObject({ status: 200, result: before });
});

test("accepting needs a vehicle, an order, and that it is another's", async () => {
  const provider = await makeProvider(server);
  const { id } = await makeOrder(provider);
  expect((await provider.accept(id)).status).toBe(403);
  expect((await (await makeCustomer(server)).accept(id)).status).toBe(403);
  for (const unknown of ["nothing", "\0", "x".repeat(300)]) {
    expect((await provider.accept(unknown)).code).toBe("not_found");
  }
});

test("a refusal gives the first reason that applies", async () => {
  const { provider, id: job } = await makeJob(server);
  const { id } = await openOrder({ passengers: 8, pickup: PLACES.farm });
  const reasons = [];
  const attempt = async (orderId) => reasons.push((await provider.accept(orderId)).code);

  const taken = await makeJob(server);
  await provider.call("reportPresence", { body: { online: false } });
  await attempt(taken.id);
  await attempt(id);
  await provider.step(job, "cancelled", "Flat tyre");
  await driveTo(await makeProvider(server), job, "accepted");
  await attempt(job);
  await attempt(id);
  await provider.reportAt(PLACES.harbour);
  await attempt(id);
  await attempt((await openOrder({ pickup: PLACES.farm })).id);
  await taken.customer.step(taken.id, "cancelled");
  await attempt(taken.id);
  expect(reasons).toEqual([
    "already_taken",
    "active_job",
    "withdrawn",
    "offline",
    "does_not_fit",
    "too_far",
    "cancelled",
  ]);
});

test("other providers learn only why an order is gone, and anyone else nothing", async () => {
  const { customer, id } = await makeJob(server);
  const [rival, stranger] = [await makeProvider(server), await makeCustomer(server)];
  expect(await look(rival, id)).toMatchObject({ status: 410, code: "already_taken" });
  await customer.step(id, "cancelled");
  expect(await look(rival, id)).toMatchObject({ status: 410, code: "cancelled" });
  expect((await look(stranger, id)).status).toBe(404);

  const open = await makeOrder(customer);
  const offline = await makeProvider(server, { at: null });
  expect(outcomes([await look(stranger, open.id), await look(offline, open.id)])).toEqual(
    Array(2).fill("404 not_found"),
  );
});
