import { HOUR_MS, MINUTE_MS } from "@ride-cargo/core";
import { beforeEach, describe, expect, test, vi } from "vitest";
import * as references from "../src/storage/orderReferences";
import { makeCustomer, makeJob, makeOrder, RIDE } from "./support/makers";
import { PLACES } from "./support/places";
import { outcomes, timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
let customer;
beforeEach(async () => {
  customer = await makeCustomer(server);
});

const place = (changes = {}, key = undefined, person = customer) =>
  person.send("placeOrder", { headers: { "idempotency-key": key }, body: { ...RIDE, ...changes } });

test("Acceptance check 4: Cargo order", async () => {
  const cargo = { kind: "cargo", cargoWeightKg: 120, cargoDescription: "Sofa", offeredPrice: 35.1 };
  const { status, result } = await place(cargo);
  expect(status).toBe(201);
  // (2.50 + 1.20 × 10.29 + 0.25 × 21) × 1.5 + 0.05 × 70 = 33.647
  expect(result).toMatchObject({
    ...cargo,
    status: "open",
    distanceKm: 10.29,
    durationMin: 21,
    suggestedPrice: 33.5,
    currency: "EUR",
    passengers: null,
    pickup: PLACES.station,
    customerId: customer.id,
    provider: null,
  });
  expect((await customer.call("me")).activeOrderId).toBe(result.id);
});

test("Acceptance check 5: Price bound", async () => {
  for (const offeredPrice of [5, 9.99, 60.01]) {
    const { status, message, fields } = await place({ offeredPrice });
    expect([status, fields]).toEqual([400, { offeredPrice: message }]);
    expect(message).toContain("10.00–60.00");
  }
  for (const offeredPrice of [10, 60]) {
    const { result } = await place({ offeredPrice });
    expect(result).toMatchObject({ suggestedPrice: 20, offeredPrice });
    await customer.step(result.id, "cancelled");
  }
});

test("what can't be ordered is refused by name", async () => {
  const cases = [
    [{ dropoff: PLACES.station }, "dropoff", "same place"],
    [{ scheduledAt: timeIn(server, -MINUTE_MS) }, "scheduledAt", "in the past"],
    [{ scheduledAt: timeIn(server, 169 * HOUR_MS) }, "scheduledAt", "7 days"],
    [{ passengers: 9 }, "passengers", "1–8"],
    [{ kind: "cargo", cargoWeightKg: 0 }, "cargoWeightKg", "above 0"],
    [{ comment: "x".repeat(501) }, "comment", "500"],
    [{ pickup: { ...PLACES.station, lng: 367 } }, "pickup.lng", "180"],
  ];
  for (const [changes, field, words] of cases) {
    expect((await place(changes)).fields).toEqual({ [field]: expect.stringContaining(words) });
  }
  expect(await place({ dropoff: PLACES.island })).toMatchObject({
    status: 404,
    code: "no_route",
    message: "No route between these points",
  });
});

test("a pickup time in any zone comes back as UTC", async () => {
  const day = timeIn(server, 48 * HOUR_MS).slice(0, 10);
  const order = await makeOrder(customer, { scheduledAt: `${day}T13:30:00+01:00` });
  expect(order.scheduledAt).toBe(`${day}T12:30:00.000Z`);
});

test("a booking is priced on the roads of its own date", async () => {
  const route = vi.spyOn(server.geo, "route");
  const scheduledAt = timeIn(server, 48 * HOUR_MS);
  await place({ scheduledAt });
  expect(route.mock.calls).toEqual([[RIDE.pickup, RIDE.dropoff, { at: Date.parse(scheduledAt) }]]);
});

test("the price follows the scale, and an offer the currency's decimals", async () => {
  Object.assign(server.context.settings, { currency: "JPY", priceScale: 160 });
  expect((await place({ offeredPrice: 20 })).message).toMatch(/1,?600–9,?600$/);
  expect((await place({ offeredPrice: 3200.37 })).fields).toHaveProperty("offeredPrice");
  const { result } = await place({ offeredPrice: 3000 });
  expect(result).toMatchObject({ suggestedPrice: 3200, offeredPrice: 3000, currency: "JPY" });

  Object.assign(server.context.settings, { currency: "EUR", priceScale: 1 });
  expect(await customer.read(result.id)).toEqual(result);
});

test("the dearest load fits in a currency of small units", async () => {
  Object.assign(server.context.settings, { currency: "IDR", priceScale: 17_000 });
  const { result } = await place({ kind: "cargo", cargoWeightKg: 20_000, offeredPrice: 52e6 });
  expect(result).toMatchObject({ suggestedPrice: 17_467_500, offeredPrice: 52e6 });
});

describe("the reference", () => {
  test("is short, and finds its order however it was written down", async () => {
    const { id, reference } = await makeOrder(customer);
    expect(reference).toMatch(/^[2-9B-Z]{6}$/);
    const written = ` #${reference.slice(0, 3).toLowerCase()} – ${reference.slice(3)}.`;
    expect(await references.findOrderIdByReference(server.db, written)).toBe(id);
  });

  test("is drawn again if another order has it", async () => {
    const { reference } = await makeOrder(await makeCustomer(server));
    const draw = vi.spyOn(references, "newIdAndReference");
    draw.mockReturnValueOnce({ id: "clash", reference });
    expect((await makeOrder(customer)).reference).not.toBe(reference);
    expect(draw).toHaveBeenCalledTimes(2);
    draw.mockRestore();
  });
});

test("a customer has one active order, also when two are sent at once", async () => {
  const replies = await Promise.all([place(), place({ passengers: 2 })]);
  expect(outcomes(replies)).toEqual(["201", "409 active_order"]);
});

test("the database itself refuses a second active order or job", async () => {
  const job = await makeJob(server);
  const { id } = await makeOrder(customer);
  const force = (change) => server.db.updateTable("orders").set(change).where("id", "=", id);
  const secondJob = force({ status: "arrived", providerId: job.provider.id });
  await expect(force({ customerId: job.customer.id }).execute()).rejects.toThrow(/unique/i);
  await expect(secondJob.execute()).rejects.toThrow(/unique/i);
});

describe("idempotency keys", () => {
  test("one key gives one order, also when sent at once", async () => {
    const replies = await Promise.all([1, 2, 3].map(() => place({}, "key")));
    expect(outcomes(replies)).toEqual(["200", "200", "201"]);
    expect(new Set(replies.map(({ result }) => result.id)).size).toBe(1);
  });

  test("a repeat is answered after the pickup time has passed", async () => {
    const scheduled = { scheduledAt: timeIn(server, MINUTE_MS) };
    const { id } = (await place(scheduled, "key")).result;
    await server.advance(HOUR_MS);
    expect((await place(scheduled, "key")).result).toMatchObject({ id, status: "expired" });
  });

  test("a key belongs to its user and to one order", async () => {
    await place({}, "key");
    expect(await place({ passengers: 2 }, "key")).toMatchObject({
      status: 409,
      code: "key_reused",
    });
    expect((await place({}, "key", await makeCustomer(server))).status).toBe(201);
  });
});
