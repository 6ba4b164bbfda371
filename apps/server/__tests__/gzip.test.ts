import { gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { makeCustomer, makeOrder, makeProvider } from "./support/makers";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn({ env: { RATE_LIMITS: "off" } });

const UNPACK = { gzip: gunzipSync, identity: (bytes) => bytes };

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
    ["br, gzip;q=0", "identity"],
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

test("the list gives a pin to the metre, and the order itself as it was placed", async () => {
  const pickup = { label: "Pin", lat: 57.727123456789, lng: 11.900987654321 };
  const { id } = await makeOrder(await makeCustomer(server), { pickup });
  const provider = await makeProvider(server);
  expect((await provider.list())[0].pickup).toEqual({ label: "Pin", lat: 57.72712, lng: 11.90099 });
  expect((await provider.read(id)).pickup).toEqual(pickup);
});

test("an order is gzipped only when it is long", async () => {
  async function read(comment) {
    const customer = await makeCustomer(server);
    const { id } = await makeOrder(customer, { comment });
    const { headers, rawPayload } = await server.app.inject({
      url: `/orders/${id}`,
      headers: { authorization: `Bearer ${customer.token}`, "accept-encoding": "gzip" },
    });
    const encoding = headers["content-encoding"] ?? "identity";
    return [encoding, JSON.parse(UNPACK[encoding](rawPayload)).comment];
  }
  const long = "李".repeat(400);
  expect(await read("Ring twice")).toEqual(["identity", "Ring twice"]);
  expect(await read(long)).toEqual(["gzip", long]);
});
