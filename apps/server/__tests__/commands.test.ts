import { readdir } from "node:fs/promises";
import { DAY_MS } from "@ride-cargo/core";
import { beforeEach, expect, test } from "vitest";
import * as make from "./support/makers";
import { freshEnv, openStored, operate, scratchFolder, startReal } from "./support/realServer";

let env, server;
beforeEach(async () => {
  env = { ...(await freshEnv()), SUPPORT_CONTACT: "help@example.com" };
  server = await startReal(env);
});

const run = (...words) => operate(env, ...words);
const signIn = ({ user }, password = make.PASSWORD) =>
  server.guest.send("signIn", { body: { email: user.email, password } });

test("status counts what goes on now, and what ended in the last 24 hours", async () => {
  const db = await openStored(env);
  const backdate = (id, times) =>
    db.updateTable("orders").set(times).where("id", "=", id).execute();
  const { customer, provider, id } = await make.makeJob(server, "completed");
  await backdate(id, { statusAt: Date.now() - DAY_MS });
  const order = async () => (await make.makeOrder(customer)).id;
  await make.driveTo(provider, await order(), "completed");
  for (let n = 0; n < 3; n++) await customer.step(await order(), "cancelled");
  await make.driveTo(provider, await order(), "arrived");
  await make.makeOrder(await make.makeProvider(server));
  const offline = await make.makeProvider(server, { at: null });
  await backdate((await make.makeOrder(offline)).id, { dueAt: Date.now() });

  expect((await run("status")).replace(/\s+/g, " ")).toBe(
    "Providers online: 2 Open orders: 1 Jobs under way: 1 " +
      "In the last 24 hours Completed: 1 Cancelled: 3 Expired: 1",
  );
});

test("order shows times, status and parties, with users' text as text", async () => {
  const customer = await make.makeCustomer(server, { name: "李娜\u001b[2J\u009b\u202e" });
  const [former, provider] = [await make.makeProvider(server), await make.makeProvider(server)];
  const order = await make.makeOrder(customer, { comment: "Hi\r\nStatus: completed\u0007" });
  await former.accept(order.id);
  await former.step(order.id, "cancelled", "Flat tyre");
  await provider.accept(order.id);

  const lines = (await run("order", `#${order.reference.toLowerCase()}`)).split("\n");
  expect(Object.fromEntries(lines.map((line) => line.split(/: +(.*)/)))).toMatchObject({
    Order: order.reference,
    Status: "accepted",
    Placed: order.createdAt,
    Price: `${order.offeredPrice.toFixed(2)} EUR`,
    Comment: String.raw`Hi\u000d\u000aStatus: completed\u0007`,
    Customer: `${customer.user.email}  +46701740605  李娜\\u001b[2J\\u009b\\u202e`,
    Provider: `${provider.user.email}  +46701740606  Test Driver`,
    Withdrew: expect.stringContaining(former.user.email),
  });
});

test("cancel-order ends a trip for both parties, once", async () => {
  const { customer, provider, id } = await make.makeJob(server, "in_progress");
  const { reference } = await customer.read(id);
  expect(await run("cancel-order", reference)).toBe(`Order ${reference} is cancelled.`);
  for (const party of [customer, provider]) {
    expect(await party.read(id)).toMatchObject({ status: "cancelled", cancelledBy: "system" });
  }
  await expect(run("cancel-order", reference)).rejects.toThrow("already cancelled");
});

test("a blocked customer is signed out, loses their order and is told whom to ask", async () => {
  const customer = await make.makeCustomer(server, { email: "ana@bücher.example" });
  const provider = await make.makeProvider(server);
  const { id, reference } = await make.makeOrder(customer);
  expect(await provider.list()).toHaveLength(1);

  expect(await run("block", " Ana@Bücher.example")).toContain(`${reference} is now cancelled`);
  expect(await provider.list()).toEqual([]);
  expect((await customer.send("me")).status).toBe(401);
  expect(await signIn(customer)).toMatchObject({
    status: 403,
    message: "This account is blocked. Contact help@example.com",
  });
  expect((await signIn(customer, "wrong 123")).code).toBe("wrong_credentials");
  await expect(run("block", customer.user.email)).rejects.toThrow("already blocked");

  await run("unblock", customer.user.email);
  expect((await customer.send("me")).status).toBe(401);
  const back = make.actAs(server, (await signIn(customer)).result);
  expect(await back.read(id)).toMatchObject({ status: "cancelled", cancelledBy: "system" });
  await expect(run("unblock", customer.user.email)).rejects.toThrow("not blocked");
});

test.each([
  ["arrived", { status: "open", provider: null }],
  ["in_progress", { status: "cancelled", cancelledBy: "system" }],
])("a provider blocked while %s leaves the order %j", async (status, after) => {
  const { customer, provider, id } = await make.makeJob(server, status);
  await run("block", provider.user.email);
  expect(await customer.read(id)).toMatchObject({ ...after, tracking: null });
  const presence = await (await openStored(env)).selectFrom("presence").selectAll().execute();
  expect(presence).toMatchObject([{ online: 0, lat: null }]);
});

test("a blocked person's data is deleted on request", async () => {
  const { customer, provider, id } = await make.makeJob(server);
  const { email } = customer.user;
  await expect(run("delete-account", email)).rejects.toThrow("has an active order");
  await run("block", email);
  await run("delete-account", email);
  expect((await signIn(customer)).code).toBe("wrong_credentials");
  expect(await run("order", (await provider.read(id)).reference)).toMatch(
    /Customer: +Deleted user/,
  );

  await run("delete-account", provider.user.email);
  expect((await provider.send("me")).accountDeleted).toBe(true);
});

test("a command that does nothing says why", async () => {
  await expect(run("order", "BBBBBB")).rejects.toThrow("No order has the reference BBBBBB");
  await expect(run("block", "nobody@example.com")).rejects.toThrow("No account has");
  for (const words of [["blokk", "a"], ["block"], ["status", "now"]]) {
    await expect(run(...words)).rejects.toThrow(/^Usage:/);
  }
  const DATA_DIR = await scratchFolder();
  await expect(operate({ DATA_DIR }, "status")).rejects.toThrow("There is no database at");
  expect(await readdir(DATA_DIR)).toEqual([]);
});
