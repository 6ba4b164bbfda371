import { isWithinReach } from "@ride-cargo/core";
import { describe, expect, test } from "vitest";
import { createClient } from "../../demo/client";
import { searchPoints } from "../../demo/allOpenOrders";
import { driveTo } from "../support/makers";
import { eventually, PATIENCE, reaches, reportAt, simulate } from "./support";

async function listAt(client, point) {
  await reportAt(client, point);
  return client.call("openOrders", { query: point });
}

describe("the ready driver", PATIENCE, () => {
  test("signs in with the printed password and sees varied orders", async () => {
    const { server, region, driver } = await simulate({ pace: 1 });
    const { token, user } = await createClient(server.url).call("signIn", {
      body: { email: driver.email, password: driver.password },
    });
    expect(user).toMatchObject({ mode: "provider", vehicle: { type: "van", status: "active" } });

    const client = createClient(server.url, token);
    const orders = await listAt(client, region.center);
    const count = (field) => orders.filter((order) => order[field]).length;
    expect(orders).toHaveLength(11);
    expect(["passengers", "cargoPhotoUrl", "scheduledAt"].map(count)).toEqual([6, 3, 3]);
    const later = await client.call("openOrders", { query: { ...region.center, when: "later" } });
    expect(later).toHaveLength(2);
    expect(count("comment")).toBeGreaterThan(1);
    expect(new Set(orders.map((order) => order.offeredPrice)).size).toBeGreaterThan(4);
    const photo = await client.request(orders.find((order) => order.cargoPhotoUrl).cargoPhotoUrl);
    expect(photo.headers.get("content-type")).toBe("image/jpeg");
  });

  test("is rated for a job, whose order is replaced", async () => {
    const { region, driver } = await simulate({ openOrders: 1, pace: 5 });
    const [{ id }] = await listAt(driver.client, region.center);
    await driveTo(driver.client, id, "completed");
    await eventually(async () => {
      expect(await driver.client.call("me")).toMatchObject({ ratingCount: 1 });
      expect(await listAt(driver.client, region.center)).toHaveLength(1);
    });
    expect((await reaches(driver.client, id, "completed")).customer.name).toBe("Demo customer 1");
  });

  test("sees orders taken by others, and cancelled", async () => {
    const { region, driver } = await simulate({ openOrders: 4, pace: 200 });
    const seen = new Set<string>();
    await eventually(async () => {
      for (const { id } of await listAt(driver.client, region.center)) seen.add(id);
      const replies = await Promise.all(
        [...seen].map((id) => driver.client.send("order", { params: { id } })),
      );
      const fates = replies.map(({ code }) => code);
      expect(fates).toEqual(expect.arrayContaining(["already_taken", "cancelled"]));
    });
  });
});

test.each([
  ["a town", { south: 43.72, west: 7.4, north: 43.76, east: 7.44 }],
  ["a northern county", { south: 68, west: 17, north: 70, east: 23 }],
  ["a province on the equator", { south: -1, west: -79, north: 1, east: -77.5 }],
])("the search for orders reaches all of %s", (_, bounds) => {
  const points = searchPoints(bounds);
  const steps = Array.from({ length: 41 }, (_, step) => step / 40);
  const spots = steps.flatMap((up) =>
    steps.map((across) => ({
      lat: bounds.south + (bounds.north - bounds.south) * up,
      lng: bounds.west + (bounds.east - bounds.west) * across,
    })),
  );
  expect(spots.filter((spot) => !points.some((point) => isWithinReach(point, spot)))).toEqual([]);
});
