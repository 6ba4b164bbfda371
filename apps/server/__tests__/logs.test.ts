import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { makeCustomer, makeJob, PASSWORD, registration } from "./support/makers";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();
const takeLog = () => server.logged.splice(0).map((line) => JSON.parse(line));

test("successes and ordinary refusals are not logged", async () => {
  const { customer } = await makeJob(server, "completed");
  await customer.request("/nowhere?lat=57.7089");
  await customer.send("signIn", { body: { email: customer.user.email, password: "wrong 123" } });
  expect(takeLog()).toEqual([]);
});

test("a fault is logged by route and place in the code, without the query or its message", async () => {
  const customer = await makeCustomer(server);
  vi.spyOn(server.geo, "reverse").mockRejectedValue(new Error("Nothing\n    at 57.7089"));
  const reply = await customer.send("namePoint", { query: { lat: 57.7089, lng: 11.9733 } });
  expect(reply).toMatchObject({ status: 500, code: "internal" });
  const log = takeLog();
  expect(log).toMatchObject([{ route: "GET /places/reverse", err: { frames: expect.any(Array) } }]);
  for (const secret of ["57.7089", "11.9733", customer.token]) {
    expect(JSON.stringify([log, reply.message])).not.toContain(secret);
  }
});

test("a database error is logged without the row that caused it", async () => {
  await sql`alter table users add column broken integer check (broken is not null or name = '')`.execute(
    server.db,
  );
  onTestFinished(() => sql`alter table users drop column broken`.execute(server.db));
  const body = await registration(server);
  expect((await server.guest.send("register", { body })).status).toBe(500);
  const log = takeLog();
  expect(log[0].err.code).toMatch(/^(SQLITE_CONSTRAINT_CHECK|23514)$/);
  for (const secret of [body.email, body.phone, PASSWORD, "$argon2"]) {
    expect(JSON.stringify(log)).not.toContain(secret);
  }
});

test("performance reports go to the log, with no text but our own", async () => {
  const slow = { event: "slow_call", durationMs: 4000 };
  const samples = [
    { ...slow, call: "placeOrder" },
    { ...slow, call: "Somebody", email: "rider@example.com" },
  ];
  await server.guest.call("reportPerformance", { body: { platform: "ios", samples } });
  const [entry] = takeLog();
  expect([entry.platform, entry.samples]).toEqual(["ios", [samples[0], slow]]);
});
