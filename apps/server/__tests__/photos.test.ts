import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ride-cargo/core";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { UNATTACHED_PHOTOS } from "../src/limits";
import { isPhotoStored } from "../src/storage/photos";
import * as make from "./support/makers";
import { TINY_JPEG } from "./support/photo";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();
const statusOf = async (url) => (await server.guest.request(url)).status;

test("a stored photo comes back as a whole JPEG", async () => {
  const { user } = await make.makeCustomer(server);
  const served = await (await server.guest.request(user.photoUrl)).arrayBuffer();
  const pixelsOf = async (jpeg) =>
    (await sharp(jpeg).raw().toBuffer({ resolveWithObject: true })).info;
  expect(await pixelsOf(served)).toMatchObject({ size: (await pixelsOf(TINY_JPEG)).size });
});

describe("attaching", () => {
  test("a photo is served only once attached", async () => {
    const photoUrl = await make.uploadPhoto(server);
    expect(await statusOf(photoUrl)).toBe(404);
    await server.advance(DAY_MS - HOUR_MS);
    await make.makeCustomer(server, { photoUrl });
    await server.advance(2 * DAY_MS);
    expect(await statusOf(photoUrl)).toBe(200);
  });

  test("an unattached photo is purged after a day", async () => {
    const body = await make.registration(server);
    await server.advance(DAY_MS);
    expect(await server.db.selectFrom("photos").select("url").execute()).toEqual([]);
    expect((await server.guest.send("register", { body })).fields).toHaveProperty("photoUrl");
    expect(await server.db.selectFrom("users").select("id").execute()).toEqual([]);
  });

  test("no field takes another's photo, or an address elsewhere", async () => {
    const [owner, other] = [await make.makeCustomer(server), await make.makeCustomer(server)];
    for (const photoUrl of [owner.user.photoUrl, "https://example.com/a.jpg"]) {
      const cargo = { ...make.RIDE, kind: "cargo", cargoWeightKg: 5, cargoPhotoUrl: photoUrl };
      const replies = [
        await other.send("register", { body: await make.registration(server, { photoUrl }) }),
        await other.send("changeMe", { body: { photoUrl } }),
        await other.send("submitVehicle", {
          body: await make.vehicleDetails(server, { photoUrl }),
        }),
        await other.send("placeOrder", { headers: {}, body: cargo }),
      ];
      expect(replies.map(({ fields }) => Object.keys(fields).join())).toEqual([
        ...Array(3).fill("photoUrl"),
        "cargoPhotoUrl",
      ]);
    }
  });

  test("a replaced photo is purged, unless its owner shows it elsewhere", async () => {
    const customer = await make.makeCustomer(server);
    const first = customer.user.photoUrl;
    const [second, third] = [await make.uploadPhoto(server), await make.uploadPhoto(server)];
    await make.makeOrder(customer, { kind: "cargo", cargoWeightKg: 5, cargoPhotoUrl: second });
    for (const photoUrl of [second, third, third]) {
      await customer.call("changeMe", { body: { photoUrl } });
    }
    await server.advance(0);
    expect(await Promise.all([first, second, third].map(statusOf))).toEqual([404, 200, 200]);
  });

  test("the oldest unused uploads make way for new ones", async () => {
    const { user } = await make.makeCustomer(server);
    const oldest = await make.uploadPhoto(server);
    const { db, clock } = server;
    const filler = { ownerId: null, reviewAt: clock.now() + DAY_MS + 1, jpeg: Buffer.alloc(1) };
    const rows = Array.from({ length: UNATTACHED_PHOTOS - 1 }, () => ({
      ...filler,
      url: randomUUID(),
    }));
    await db.insertInto("photos").values(rows).execute();
    await server.advance(MINUTE_MS);
    const newest = await make.uploadPhoto(server);
    await server.advance(0);

    const stored = await Promise.all(
      [user.photoUrl, oldest, newest].map((url) => isPhotoStored(db, url)),
    );
    expect(stored).toEqual([true, false, true]);
  });

  test("a cargo photo can be used again after its order expired", async () => {
    const customer = await make.makeCustomer(server);
    const cargoPhotoUrl = await make.uploadPhoto(server);
    const cargo = { kind: "cargo", cargoWeightKg: 5, cargoPhotoUrl };
    await make.makeOrder(customer, cargo);
    await server.advance(10 * MINUTE_MS);
    expect(await make.makeOrder(customer, cargo)).toMatchObject({ status: "open", cargoPhotoUrl });
  });
});
