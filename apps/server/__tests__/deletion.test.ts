import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { DAY_MS } from "@ride-cargo/core";
import { expect, test } from "vitest";
import { createContext } from "../src/actions/context";
import { sweep } from "../src/actions/sweep";
import { POSTGRES } from "./support/database";
import * as make from "./support/makers";
import { PLACES } from "./support/places";
import { freshEnv, openStored, startReal } from "./support/realServer";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();
const DELETED = { name: "Deleted user", photoUrl: null, phone: null };

async function everythingStored() {
  const tables = await server.db.introspection.getTables();
  const rows = tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute());
  return JSON.stringify(await Promise.all(rows));
}

/** Checks that each trace is there before the deletion, and gone 30 days after it. */
async function expectErased(person, traces) {
  const tracesIn = (text) => traces.filter((trace) => text.includes(trace));
  expect(tracesIn(await everythingStored())).toEqual(traces);
  await person.call("requestDeletion");
  await server.advance(30 * DAY_MS);
  expect(tracesIn(await everythingStored())).toEqual([]);
}

test("deletion is refused during an active order in either role", async () => {
  const { customer, provider } = await make.makeJob(server);
  for (const party of [customer, provider]) {
    expect(await party.send("requestDeletion")).toMatchObject({
      status: 409,
      code: "active_order",
    });
  }
});

test("deletion flags the account, revokes every token and frees the address", async () => {
  const phone = await make.makeCustomer(server);
  const body = { email: phone.user.email, password: make.PASSWORD };
  const tablet = make.actAs(server, await server.guest.call("signIn", { body }));
  const { deletionRequestedAt } = await phone.call("requestDeletion");
  expect(await server.db.selectFrom("users").select("deletionRequestedAt").execute()).toEqual([
    { deletionRequestedAt: Date.parse(deletionRequestedAt) },
  ]);
  for (const device of [phone, tablet]) expect((await device.send("me")).status).toBe(401);
  expect((await server.guest.send("signIn", { body })).code).toBe("wrong_credentials");
  expect((await make.makeCustomer(server, body)).id).not.toBe(phone.id);
});

test("a retry and the other phones learn of the deletion, however late; other tokens don't", async () => {
  const phone = await make.makeCustomer(server);
  const body = { email: phone.user.email, password: make.PASSWORD };
  const signIn = async () => make.actAs(server, await server.guest.call("signIn", { body }));
  const [tablet, signedOut] = [await signIn(), await signIn()];
  await signedOut.call("signOut");
  await phone.call("requestDeletion");

  const deleted = { status: 401, code: "unauthorized", accountDeleted: true };
  expect(await phone.send("requestDeletion")).toMatchObject(deleted);
  await server.advance(365 * DAY_MS);
  expect(await tablet.send("me")).toMatchObject(deleted);
  expect(await signedOut.send("me")).not.toHaveProperty("accountDeleted");
});

test("a deletion and a new order sent at once never both succeed", async () => {
  const customers = await Promise.all([1, 2, 3, 4].map(() => make.makeCustomer(server)));
  for (const customer of customers) {
    const replies = await Promise.all([
      customer.send("placeOrder", { headers: {}, body: make.RIDE }),
      customer.send("requestDeletion"),
    ]);
    expect(replies.filter(({ code }) => !code)).toHaveLength(1);
  }
});

test("a customer's data is purged; the provider keeps date, price and status", async () => {
  const cargoPhotoUrl = await make.uploadPhoto(server);
  const { customer, provider, id } = await make.makeJob(server, "completed", {
    kind: "cargo",
    cargoWeightKg: 123.25,
    cargoDescription: "Grand piano",
    cargoPhotoUrl,
    comment: "Door code",
  });
  await customer.call("rateTrip", { body: { orderId: id, stars: 4, comment: "Careful hands" } });
  await customer.step((await make.makeOrder(customer)).id, "cancelled", "Felt unwell");
  await customer.call("changeMe", { body: { pushToken: "push token" } });
  const { createdAt, offeredPrice } = await provider.read(id);

  const { email, name, phone, photoUrl } = customer.user;
  await expectErased(customer, [
    ...[email, name, phone, photoUrl, cargoPhotoUrl, "push token"],
    ...["Grand piano", "123.25", "Door code", "Careful hands", "Felt unwell"],
    ...[PLACES.station.label, String(PLACES.airfield.lat)],
  ]);
  expect((await provider.call("history", { query: {} })).items).toMatchObject([
    { createdAt, offeredPrice, status: "completed", customer: DELETED, pickup: null },
  ]);
  expect((await provider.call("me")).ratingAvg).toBe(4);
  expect((await (await make.makeProvider(server)).accept(id)).code).toBe("already_taken");
});

test("a provider's data is purged; the customer keeps their own addresses", async () => {
  const { customer, provider, id } = await make.makeJob(server, "completed");
  const second = await make.makeOrder(customer);
  await provider.accept(second.id);
  await provider.step(second.id, "cancelled", "Flat tyre");

  const { email, name, phone, photoUrl, vehicle } = await provider.call("me");
  await expectErased(provider, [
    ...[email, name, phone, photoUrl, vehicle.photoUrl, vehicle.plate, vehicle.model],
    ...["Flat tyre", String(PLACES.harbour.lng)],
  ]);
  expect(await customer.read(id)).toMatchObject({
    pickup: PLACES.station,
    provider: { ...DELETED, vehicle: null },
  });
  expect((await customer.request(customer.user.photoUrl)).status).toBe(200);
});

test.skipIf(POSTGRES)(
  "purged data is in none of SQLite's files, however quiet the server",
  async () => {
    const env = await freshEnv();
    const { customer } = await make.makeJob(await startReal(env), "completed");
    const traces = [customer.user.email, customer.user.phone, PLACES.airfield.label];
    function tracesOnDisk() {
      const files = readdirSync(env.DATA_DIR).filter((name) => !name.endsWith("-shm"));
      // By another process: closing a file here would release this process's locks on it.
      const bytes = execFileSync("cat", files, { cwd: env.DATA_DIR, maxBuffer: Infinity });
      return traces.filter((trace) => bytes.includes(trace));
    }
    expect(tracesOnDisk()).toEqual(traces);
    await customer.call("requestDeletion");
    const db = await openStored(env);
    const clock = { now: () => Date.now() + 30 * DAY_MS };
    await sweep(createContext({ ...server.context, db, clock }));
    expect(tracesOnDisk()).toEqual([]);
  },
);
