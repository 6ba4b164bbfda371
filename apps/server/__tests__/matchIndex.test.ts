import { matchOrders } from "@ride-cargo/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { MatchIndex } from "../src/actions/matching/matchIndex";

const CENTERS = [
  { lat: 57.7, lng: 11.97 },
  { lat: 0, lng: 180 },
  { lat: 89.7, lng: 0 },
];

/** A coarse grid, so that orders share addresses and distances, on both sides of the 15 km. */
function pointNear(center) {
  const steps = fc.noBias(fc.integer({ min: -8, max: 8 }));
  return fc
    .tuple(steps, steps, fc.constantFrom(0.02, 0.02, 0.002, 0))
    .map(([north, east, size]) => {
      const lng = center.lng + east * size;
      return { lat: center.lat + north * size, lng: lng > 180 ? lng - 360 : lng };
    });
}

const orderNear = (center) =>
  fc.record({
    id: fc.noBias(fc.nat(400)).map(String),
    kind: fc.constantFrom("passenger", "cargo"),
    passengers: fc.integer({ min: 1, max: 5 }),
    cargoWeightKg: fc.constantFrom(10, 100, 1000),
    pickup: pointNear(center),
    offeredPrice: fc.oneof(fc.constant(20), fc.integer({ min: 15, max: 22 })),
    when: fc.constantFrom("now", "later"),
    hidden: fc.constantFrom(false, false, false, true),
  });

const pollNear = (center) =>
  fc.record({
    vehicle: fc.record({ seats: fc.constantFrom(1, 4, 8), capacityKg: fc.constantFrom(0, 100) }),
    position: pointNear(center),
    point: fc.oneof(pointNear(center), pointNear(center), fc.constantFrom(...CENTERS)),
    choice: fc.record({
      radiusKm: fc.constantFrom(15, 15, 3, 40_030, 1e300),
      kind: fc.constantFrom(undefined, undefined, "passenger", "cargo"),
      when: fc.constantFrom(undefined, undefined, "now", "later"),
      sort: fc.constantFrom("nearest", "price"),
    }),
  });

const roundNear = (center) =>
  fc.record({
    placed: fc.array(orderNear(center), { maxLength: 250, size: "max" }),
    gone: fc.array(fc.noBias(fc.nat(400)).map(String), { maxLength: 150, size: "max" }),
    polls: fc.array(pollNear(center), { minLength: 6, maxLength: 6 }),
  });

test("through any changes, the index lists what the plain rule does", () => {
  const isOffered = (order) => !order.hidden;
  const rows = (matches) => matches.map((match) => `${match.order.id} ${match.pickupDistanceKm}`);
  const lengths = new Set();
  const rounds = fc
    .constantFrom(...CENTERS)
    .chain((center) => fc.array(roundNear(center), { minLength: 4, maxLength: 4 }));

  fc.assert(
    fc.property(rounds, (history) => {
      const [index, all] = [new MatchIndex(), new Map()];
      for (const { placed, gone, polls } of history) {
        for (const order of placed) {
          index.set(order);
          all.set(order.id, order);
        }
        for (const id of gone) {
          index.delete(id);
          all.delete(id);
        }
        for (const { vehicle, position, point, choice } of polls) {
          const query = { ...point, ...choice };
          const plain = matchOrders([...all.values()].filter(isOffered), vehicle, position, query);
          expect(rows(index.match(isOffered, vehicle, position, query))).toEqual(rows(plain));
          lengths.add(plain.length);
        }
      }
    }),
    { seed: 1, numRuns: 60 },
  );
  expect([...lengths]).toEqual(expect.arrayContaining([0, 49, 50]));
});
