import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { gzip } from "../src/services/gzip";
import { makeCustomer, makeOrder, makeProvider } from "./support/makers";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn({ env: { RATE_LIMITS: "off" } });

const UNPACK = { gzip: gunzipSync, br: brotliDecompressSync, identity: (bytes) => bytes };

async function driverWithOrders() {
  for (const comment of ["Zoë, 李娜 🚚", "Second floor", "Ring twice"]) {
    await makeOrder(await makeCustomer(server), { comment });
  }
  const { token } = await makeProvider(server);
  return async (accepted, query = "lat=57.7&lng=11.9") => {
    const { headers, rawPayload } = await server.app.inject({
      url: `/orders/open?${query}`,
      headers: { authorization: `Bearer ${token}`, "accept-encoding": accepted },
    });
    const encoding = headers["content-encoding"] ?? "identity";
    return { encoding, orders: JSON.parse(UNPACK[encoding](rawPayload)) };
  };
}

test("a list comes in an encoding that the client takes, and is the same in each", async () => {
  const list = await driverWithOrders();
  const { orders } = await list("");
  expect(orders.map(({ comment }) => comment)).toContain("Zoë, 李娜 🚚");
  for (const [accepted, encoding] of [
    ["gzip", "gzip"],
    ["gzip, deflate, br, zstd", "gzip"],
    ["br, gzip;q=0", "br"],
    ["identity", "identity"],
  ]) {
    expect(await list(accepted)).toEqual({ encoding, orders });
  }
  expect(await list("gzip", "lat=57.7&lng=11.9&kind=cargo")).toEqual({
    encoding: "identity",
    orders: [],
  });
});

test("lists gzipped together each reach their own caller, from as far as the globe allows", async () => {
  const list = await driverWithOrders();
  const queries = Array.from({ length: 40 }, (_, n) => `lat=${-57 + n}&lng=-168&radiusKm=30000`);
  const ask = async (accepted) =>
    (await Promise.all(queries.map((query) => list(accepted, query)))).map(({ orders }) => orders);
  const plain = await ask("identity");
  expect(plain[0][0].pickupDistanceKm).toBeGreaterThan(19_900);
  expect(await ask("gzip")).toEqual(plain);
});

test("a body that can't be gzipped is an error, and the next is gzipped", async () => {
  await expect(gzip({ buffer: new ArrayBuffer(1) })).rejects.toThrow('The "buffer" argument');
  expect(String(gunzipSync(await gzip(new TextEncoder().encode("Again"))))).toBe("Again");
});
