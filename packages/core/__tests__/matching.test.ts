import fc from "fast-check";
import { acceptRefusal, fits, matchOrders, openOrdersQuerySchema, straightLineKm } from "../src";
import { holds, ORIGIN, pointAt } from "./support";

const VAN = { seats: 4, capacityKg: 800 };
const NOW = 1_800_000_000_000;
const HERE = { ...ORIGIN, online: true, recordedAt: NOW };

const ride = (northKm, changes = {}) => ({
  kind: "passenger",
  passengers: 1,
  cargoWeightKg: null,
  pickup: pointAt(northKm),
  offeredPrice: 20,
  when: "now",
  status: "open",
  ...changes,
});
const cargo = (northKm, cargoWeightKg) =>
  ride(northKm, { kind: "cargo", passengers: null, cargoWeightKg });

const list = (orders, query = {}) =>
  matchOrders(orders, VAN, ORIGIN, openOrdersQuerySchema.parse({ ...ORIGIN, ...query }));
const listed = (orders, query?) => list(orders, query).map(({ order }) => orders.indexOf(order));

const refusal = (changes) =>
  acceptRefusal({
    order: ride(3),
    vehicle: VAN,
    presence: HERE,
    withdrew: false,
    hasJob: false,
    now: NOW,
    ...changes,
  });

test.each([
  ["Paris to London", [48.8566, 2.3522], [51.5074, -0.1278], 343.6],
  ["across the date line", [0, 179.95], [0, -179.95], 11.1],
  ["to the antipode", [30, 20], [-30, -160], 20_015.1],
])("the straight line %s", (_, from, to, km) => {
  const point = ([lat, lng]) => ({ lat, lng });
  expect(straightLineKm(point(from), point(to))).toBeCloseTo(km, 1);
});

test("passengers fit by seats and cargo by kg, both inclusively", () => {
  const loads = [4, 5].map((passengers) => ride(1, { passengers }));
  loads.push(cargo(1, 800), cargo(1, 800.1));
  expect(loads.map((load) => fits(VAN, load))).toEqual([true, false, true, false]);
  expect(fits({ seats: 1, capacityKg: 0 }, ride(1))).toBe(true);
});

describe("the open list", () => {
  test("is nearest first, and ends at 15 km whatever is asked for", () => {
    const orders = [ride(14.99), ride(15.01), ride(-3), cargo(1, 900)];
    expect(listed(orders)).toEqual([2, 0]);
    expect(list(orders)[0].pickupDistanceKm).toBeCloseTo(3, 3);
    expect(listed(orders, { radiusKm: 500 })).toEqual([2, 0]);
    expect(listed(orders, pointAt(15))).toEqual([0]);
    expect(listed(orders, { radiusKm: 5 })).toEqual([2]);
  });

  test("puts later bookings last, and breaks a tie in price by distance", () => {
    const later = ride(0.5, { when: "later", offeredPrice: 99 });
    const orders = [later, ride(2), ride(1), ride(9, { offeredPrice: 30 })];
    expect(listed(orders)).toEqual([2, 1, 3, 0]);
    expect(listed(orders, { sort: "price" })).toEqual([3, 2, 1, 0]);
    expect(listed(orders, { when: "now" })).toEqual([2, 1, 3]);
    expect(listed(orders, { when: "later" })).toEqual([0]);
  });

  test("keeps orders at one address in the same rows, whatever order they come in", () => {
    const [a, b] = [ride(1, { id: "a" }), ride(1, { id: "b" })];
    expect([listed([a, b]), listed([b, a])]).toEqual([
      [0, 1],
      [1, 0],
    ]);
  });

  test("is filtered and sorted before it is cut to 50", () => {
    const orders = Array.from({ length: 60 }, (_, index) => ride(index / 10));
    orders.push({ ...cargo(14, 10), offeredPrice: 50 });
    expect(listed(orders)).toEqual([...Array(50).keys()]);
    expect(listed(orders, { sort: "price" })[0]).toBe(60);
    expect(listed(orders, { kind: "cargo" })).toEqual([60]);
  });

  test("holds exactly the orders that could be accepted", () => {
    const km = fc.integer({ min: -250, max: 250 }).map((hundreds) => hundreds / 10);
    const anyOrder = fc.oneof(
      fc.tuple(km, fc.nat(7)).map(([at, more]) => ride(at, { passengers: 1 + more })),
      fc.tuple(km, fc.integer({ min: 1, max: 1600 })).map(([at, kg]) => cargo(at, kg)),
    );
    holds(fc.property(anyOrder, (order) => list([order]).length === (refusal({ order }) ? 0 : 1)));
  });
});

describe("a refused accept", () => {
  test("gives the first reason that applies", () => {
    const mends = [
      {},
      { withdrew: false },
      { order: ride(16, { passengers: 5 }) },
      { hasJob: false },
      { presence: HERE },
      { order: ride(16) },
      { order: ride(3) },
    ];
    const attempt = {
      withdrew: true,
      order: ride(16, { passengers: 5, status: "accepted" }),
      hasJob: true,
      presence: null,
    };
    expect(mends.map((mend) => refusal(Object.assign(attempt, mend)))).toEqual([
      "withdrawn",
      "already_taken",
      "active_job",
      "offline",
      "does_not_fit",
      "too_far",
      null,
    ]);
  });

  test.each([
    ["cancelled", "cancelled"],
    ["expired", "expired"],
    ["arrived", "already_taken"],
    ["in_progress", "already_taken"],
    ["completed", "already_taken"],
  ])("of an order that is %s says %s", (status, reason) => {
    expect(refusal({ order: ride(3, { status }) })).toBe(reason);
  });

  test("says offline when switched off, seen in the future, or after 90 s of silence", () => {
    expect(refusal({ presence: { ...HERE, online: false } })).toBe("offline");
    expect(refusal({ now: NOW - 60_000 })).toBe("offline");
    expect(refusal({ now: NOW + 89_999 })).toBeNull();
    expect(refusal({ now: NOW + 90_000 })).toBe("offline");
  });
});
