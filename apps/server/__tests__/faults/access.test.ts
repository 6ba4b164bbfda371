import { DAY_MS, ENDPOINTS } from "@ride-cargo/core";
import { expect, test } from "vitest";
import { makeCustomer, makeJob, makeProvider } from "../support/makers";
import { TINY_JPEG } from "../support/photo";
import { PLACES } from "../support/places";
import { useStandIn } from "../support/useStandIn";
import { CUSTOMER, DRIVER, sampleCalls, setScene } from "./scene";

const server = useStandIn();

const CALLERS = {
  guest: () => server.guest,
  stranger: () => makeCustomer(server),
  "rival provider": () => makeProvider(server),
  "former provider": ({ former }) => former,
  async "deleted user"({ former }) {
    await former.call("requestDeletion");
    return former;
  },
};

/** Each route's status for the callers above, in their order. */
const ACCESS = {
  health: [200, 200, 200, 200, 200],
  region: [200, 200, 200, 200, 200],
  tile: [200, 200, 200, 200, 200],
  upload: [201, 201, 201, 201, 201],
  photo: [200, 200, 200, 200, 200],
  reportPerformance: [204, 204, 204, 204, 204],
  register: [201, 201, 201, 201, 201],
  signIn: [401, 401, 401, 401, 401],
  forgotPassword: [202, 202, 202, 202, 202],
  resetPassword: [400, 400, 400, 400, 400],
  me: [401, 200, 200, 200, 401],
  changeMe: [401, 403, 200, 200, 401],
  takings: [401, 200, 200, 200, 401],
  takingsByDay: [401, 200, 200, 200, 401],
  searchPlaces: [401, 200, 200, 200, 401],
  namePoint: [401, 200, 200, 200, 401],
  route: [401, 200, 200, 200, 401],
  routeTimes: [401, 403, 200, 200, 401],
  history: [401, 200, 200, 200, 401],
  openOrders: [401, 403, 200, 200, 401],
  order: [401, 404, 410, 200, 401],
  orderRoute: [401, 404, 404, 404, 401],
  acceptOrder: [401, 403, 409, 409, 401],
  changeStatus: [401, 404, 404, 409, 401],
  rateTrip: [401, 404, 404, 404, 401],
  reportPresence: [401, 403, 204, 204, 401],
  submitVehicle: [401, 201, 201, 201, 401],
  placeOrder: [401, 201, 201, 201, 401],
  // Refused for the order just placed.
  requestDeletion: [401, 409, 409, 409, 401],
  signOut: [401, 204, 204, 204, 401],
};

test("the table has every route", () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(Object.keys(CALLERS).map((caller, column) => [caller, column]))(
  "a %s gets each route's status, learns nothing private and changes nothing",
  async (caller, column) => {
    const scene = await setScene(server);
    const { customer, driver, id } = scene;
    const client = await CALLERS[caller](scene);
    const before = await customer.read(id);

    const secrets = [customer.user.email, CUSTOMER.phone, String(PLACES.market.lat), "PRIVATE"];
    secrets.push(driver.id, driver.user.email, driver.user.photoUrl, DRIVER.name, DRIVER.phone);
    if (caller !== "former provider") secrets.push(customer.id, CUSTOMER.name);

    const statuses = {};
    for (const [name, input] of Object.entries(await sampleCalls(server, scene))) {
      const reply = await (name === "upload" ? client.upload(TINY_JPEG) : client.send(name, input));
      statuses[name] = reply.status;
      const leaked = secrets.filter((secret) => JSON.stringify(reply).includes(secret));
      expect([name, leaked]).toEqual([name, []]);
    }
    const expected = Object.entries(ACCESS).map(([name, row]) => [name, row[column]]);
    expect(statuses).toEqual(Object.fromEntries(expected));
    const tracking = { ...before.tracking, stale: expect.any(Boolean) };
    expect(await customer.read(id)).toEqual({ ...before, tracking });
  },
);

test("the photos of a deleted user are no longer served", async () => {
  const { provider } = await makeJob(server, "completed");
  const { photoUrl, vehicle } = await provider.call("me");
  await provider.call("requestDeletion");
  await server.advance(DAY_MS);
  for (const url of [photoUrl, vehicle.photoUrl]) {
    expect((await server.guest.request(url)).status).toBe(404);
  }
});
