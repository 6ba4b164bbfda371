import { DAY_MS, isJob, straightLineKm } from "@ride-cargo/core";
import { describe, expect, test } from "vitest";
import { makeCustomer, makeOrder } from "../support/makers";
import { PLACES } from "../support/places";
import { ROAD_PLACES } from "../support/roadPlaces";
import { eventually, PATIENCE, reaches, read, reportAt, simulate } from "./support";

const SHORT_RIDE = { pickup: PLACES.station, dropoff: PLACES.market };
const TAKEN = ["accepted", "arrived", "in_progress", "completed"];

const cancel = (client, id, reason?) =>
  client.call("changeStatus", { params: { id }, body: { status: "cancelled", reason } });

describe("a real customer's order", PATIENCE, () => {
  test("is driven along its route and completed", async () => {
    const { customer } = await simulate({ openOrders: 0 });
    const { id } = await makeOrder(customer.client);
    const kmLeft = new Set<number>();
    const order = await eventually(async () => {
      const order = await read(customer.client, id);
      if (order.status === "in_progress") {
        expect(order.tracking.lng).toBeCloseTo(PLACES.airfield.lng, 4);
        expect(order.tracking.heading).toBe(0);
        kmLeft.add(straightLineKm(order.tracking, PLACES.airfield));
      }
      expect(order.status).toBe("completed");
      return order;
    });
    expect(order.provider).toMatchObject({ name: "Demo driver 1", vehicle: { type: "car" } });
    expect(kmLeft.size).toBeGreaterThan(1);
    expect([...kmLeft]).toEqual([...kmLeft].sort((a, b) => b - a));
  });

  test("finds a driver whatever its size or place", async () => {
    const { server, region } = await simulate({ openOrders: 0 });
    const corner = { label: "Corner", lat: region.bounds.north, lng: region.bounds.east };
    const wishes = [
      { passengers: 8 },
      { kind: "cargo", cargoWeightKg: 20_000 },
      { pickup: corner },
    ];
    const orders = await Promise.all(
      wishes.map(async (wish) => {
        const customer = await makeCustomer(server);
        const { id } = await makeOrder(customer, { ...SHORT_RIDE, ...wish });
        return reaches(customer, id, "completed");
      }),
    );
    const vehicles = orders.map(({ provider }) => provider.vehicle.type);
    expect(vehicles).toEqual(["van", "truck", "car"]);
  });

  test("for another day is accepted, waits, and is driven in its hour", async () => {
    const { server, customer } = await simulate({ openOrders: 0 });
    const scheduledAt = new Date(Date.now() + 3 * DAY_MS).toISOString();
    const { id } = await makeOrder(customer.client, { ...SHORT_RIDE, scheduledAt });
    expect((await reaches(customer.client, id, "accepted")).tracking).toBeNull();
    await server.advance(3 * DAY_MS);
    await reaches(customer.client, id, "arrived", "in_progress", "completed");
  });

  test("stays open if the truck that it needs can't get there", async () => {
    const { server, customer } = await simulate({ openOrders: 0 });
    const load = { kind: "cargo", cargoWeightKg: 5000 };
    const { id } = await makeOrder(customer.client, { ...load, dropoff: ROAD_PLACES.depot });
    const other = await makeCustomer(server);
    await reaches(other, (await makeOrder(other, load)).id, "in_progress", "completed");
    expect((await read(customer.client, id)).status).toBe("open");
  });

  test("can be cancelled under way, and the next is still served", async () => {
    const { customer } = await simulate({ openOrders: 0, pace: 4 });
    const first = await makeOrder(customer.client, { pickup: PLACES.harbour });
    await reaches(customer.client, first.id, "accepted");
    await cancel(customer.client, first.id);
    const second = await makeOrder(customer.client, SHORT_RIDE);
    expect((await reaches(customer.client, second.id, ...TAKEN)).provider.name).toMatch(/^Demo/);
  });

  test("is left for the ready driver while they could take it", async () => {
    const { server, customer, driver } = await simulate({ openOrders: 0, pace: 4 });
    await reportAt(driver.client, PLACES.harbour);
    const { id } = await makeOrder(customer.client, SHORT_RIDE);

    // A later order beyond their reach shows that the first has been passed over.
    const other = await makeCustomer(server);
    const far = await makeOrder(other, { pickup: PLACES.farm });
    await reaches(other, far.id, ...TAKEN);
    const job = await driver.client.call("acceptOrder", { params: { id } });
    expect(isJob(job.status) && job.provider.name).toBe("Demo driver");

    await cancel(driver.client, id, "Flat tyre");
    const { provider } = await reaches(customer.client, id, ...TAKEN);
    expect(provider.name).toBe("Demo driver 2");
  });

  test("goes to a simulated driver if the ready one lets it lie", async () => {
    const { customer, driver } = await simulate({ openOrders: 0 });
    await reportAt(driver.client, PLACES.harbour);
    const { id } = await makeOrder(customer.client, SHORT_RIDE);
    expect((await reaches(customer.client, id, ...TAKEN)).provider.name).toBe("Demo driver 1");
  });
});
