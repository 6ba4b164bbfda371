import { ENDPOINTS, MINUTE_MS, toPointPair } from "@ride-cargo/core";
import { expect, test, vi } from "vitest";
import { driveTo, makeCustomer, makeOrder, makeProvider } from "../support/makers";
import { TINY_JPEG } from "../support/photo";
import { PLACES } from "../support/places";
import { useStandIn } from "../support/useStandIn";

const server = useStandIn();

/** Empty calls, which are counted before they are read. Gives the first that is refused for it. */
async function useUp(name, rate, token) {
  const { method, path: url } = ENDPOINTS[name];
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const send = () => server.app.inject({ method, url, headers });
  for (let sent = 0; sent < rate; sent++) {
    if ((await send()).statusCode === 429) throw new Error(`${name} allowed only ${sent} calls`);
  }
  return (await send()).json();
}

/** And holds the clock there, however slow the machine is. */
function startNewMinute() {
  const time = server.clock.now() + MINUTE_MS;
  vi.spyOn(server.clock, "now").mockReturnValue(time);
}

test("with the rates of an address and of a neighbour used up, others there do their jobs", async () => {
  const heavy = await makeProvider(server);
  const pairs = await Promise.all(
    Array.from({ length: 4 }, () => Promise.all([makeCustomer(server), makeProvider(server)])),
  );
  startNewMinute();
  const refused = { code: "rate_limited", message: expect.stringContaining("Wait a minute") };
  for (const [name, { rate = {} }] of Object.entries(ENDPOINTS)) {
    const { user, address } = rate;
    // The 12,000 tiles of an address are too many for a quick test.
    if (address && name !== "tile") expect(await useUp(name, address)).toEqual(refused);
    if (user) expect(await useUp(name, user, heavy.token)).toEqual(refused);
  }

  const from = toPointPair(PLACES.harbour);
  for (const [customer, provider] of pairs) {
    await customer.call("searchPlaces", { query: { q: "station" } });
    expect((await customer.upload(TINY_JPEG)).status).toBe(201);
    const { id, pickup } = await makeOrder(customer);
    await provider.reportAt(PLACES.harbour);
    expect(await provider.list()).toMatchObject([{ id }]);
    await provider.call("route", { query: { from, to: toPointPair(pickup) } });
    await driveTo(provider, id, "completed");
    await customer.call("rateTrip", { body: { orderId: id, stars: 5 } });
  }

  // Nor is the heavy user locked out of a job.
  const { id } = await makeOrder(pairs[0][0]);
  await heavy.reportAt(PLACES.harbour);
  await driveTo(heavy, id, "completed");
});
