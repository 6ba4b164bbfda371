/** What a user does with a running server, over plain HTTP as an outside client would. */
import assert from "node:assert/strict";
import { orderSchema, placeSchema, sessionSchema } from "@ride-cargo/core";
import { z } from "zod";
import { TINY_JPEG } from "../../apps/server/__tests__/support/photo";

async function request(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  const text = await response.text();
  assert.ok(response.ok, `${url} gave ${response.status}: ${text}`);
  return text;
}

export async function loadPages(url: string) {
  const page = await request(url);
  const files = page.match(/(?<=(src|href)=")\/[^"]+/g) ?? [];
  const script = files.find((path) => path.endsWith(".js"));
  assert.ok(script, "The page names no script");
  // Metro puts fonts and icons under assets/…/node_modules, a name that packing may leave out.
  const assets = (await request(url + script)).match(/\/assets\/[^"]+\.(ttf|png)/g);
  assert.ok(assets, "The script names no font");
  for (const path of [...files, ...assets, "/docs"]) await request(url + path);
}

async function uploadPhoto(url: string) {
  const body = new FormData();
  body.set("file", new Blob([TINY_JPEG], { type: "image/jpeg" }), "photo.jpg");
  const reply = await request(`${url}/uploads`, { method: "POST", body });
  return z.object({ url: z.string() }).parse(JSON.parse(reply)).url;
}

const caller =
  (url: string, token?: string) =>
  async (method: string, path: string, body?: object): Promise<unknown> => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { "content-type": "application/json" }),
    };
    const reply = await request(url + path, { method, headers, body: JSON.stringify(body) });
    return JSON.parse(reply || "null");
  };

async function register(url: string, role: string) {
  const session = await caller(url)("POST", "/auth/register", {
    email: `${role}@example.com`,
    password: "test password 1",
    name: `Test ${role}`,
    phone: "+46701740605",
    photoUrl: await uploadPhoto(url),
  });
  return caller(url, sessionSchema.parse(session).token);
}

/** Between two streets of the demo region. */
export async function completeTrip(url: string) {
  const customer = await register(url, "customer");
  const driver = await register(url, "driver");
  const find = async (street: string) =>
    z.tuple([placeSchema], placeSchema).parse(await customer("GET", `/places?q=${street}`))[0];
  const [pickup, dropoff] = [await find("Linnégatan"), await find("Vasagatan")];

  const ride = { kind: "passenger", passengers: 1, pickup, dropoff, offeredPrice: 8 };
  const order = `/orders/${orderSchema.parse(await customer("POST", "/orders", ride)).id}`;
  const car = { type: "car", make: "Volvo", model: "V70", seats: 4, capacityKg: 100 };
  await driver("POST", "/vehicles", { ...car, photoUrl: await uploadPhoto(url) });
  await driver("PUT", "/presence", { online: true, lat: pickup.lat, lng: pickup.lng });
  await driver("POST", `${order}/accept`);
  for (const status of ["arrived", "in_progress", "completed"]) {
    await driver("POST", `${order}/status`, { status });
  }
  assert.equal(orderSchema.parse(await customer("GET", order)).status, "completed");
}
