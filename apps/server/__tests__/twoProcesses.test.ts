import { setTimeout as pause } from "node:timers/promises";
import pg from "pg";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { POSTGRES } from "./support/database";
import { actAs, makeCustomer, makeOrder, makeProvider, PASSWORD, RIDE } from "./support/makers";
import { freshEnv, spawnServer } from "./support/realServer";
import { outcomes } from "./support/useStandIn";

/** Two processes started at once on an empty database, so every test migrates concurrently. */
async function startPair(settings = {}) {
  const env = { ...(await freshEnv()), ...settings };
  const [a, b] = await Promise.all([spawnServer(env), spawnServer(env)]);
  const database = new pg.Client(env.DATABASE_URL);
  await database.connect();
  onTestFinished(() => database.end());
  const rows = async (query) => (await database.query(query)).rows;
  return { a, b, rows, onBoth: (person) => [actAs(a, person), actAs(b, person)] };
}

describe.runIf(POSTGRES)("two processes on one PostgreSQL database", () => {
  test("migrate once, and share sign-out and the count of failed sign-ins", async () => {
    const { a, b, rows, onBoth } = await startPair();
    expect(await rows('select revision from "openList"')).toHaveLength(1);

    const [onA, onB] = onBoth(await makeCustomer(a));
    expect((await onB.send("me")).status).toBe(200);
    await onA.call("signOut");
    expect((await onB.send("me")).status).toBe(401);

    const signIn = ({ guest }, password) =>
      guest.send("signIn", { body: { email: onA.user.email, password } });
    await Promise.all(Array.from({ length: 10 }, (_, n) => signIn(n % 2 ? a : b, "wrong 123")));
    for (const server of [a, b]) expect((await signIn(server, PASSWORD)).status).toBe(429);
  });

  test("give each race one winner, and keep both open lists right", async () => {
    const { a, b, onBoth } = await startPair();
    const providers = await Promise.all(
      Array.from({ length: 32 }, (_, n) => makeProvider(n % 2 ? a : b)),
    );
    const watchers = onBoth(await makeProvider(a));
    const lists = () => Promise.all(watchers.map(async (one) => (await one.list()).length));
    expect(await lists()).toEqual([0, 0]);

    const placing = onBoth(await makeCustomer(a)).map((customer) =>
      customer.send("placeOrder", { headers: {}, body: RIDE }),
    );
    const placed = await Promise.all(placing);
    expect(outcomes(placed)).toEqual(["201", "409 active_order"]);
    expect(await lists()).toEqual([1, 1]);

    const { id } = placed.find(({ result }) => result).result;
    const accepts = await Promise.all(providers.map((provider) => provider.accept(id)));
    expect(outcomes(accepts)).toEqual(["200", ...Array(31).fill("409 already_taken")]);
    expect(await lists()).toEqual([0, 0]);

    const two = [await makeOrder(await makeCustomer(a)), await makeOrder(await makeCustomer(b))];
    const greedy = await Promise.all(watchers.map((one, n) => one.accept(two[n].id)));
    expect(outcomes(greedy)).toEqual(["200", "409 active_job"]);
    expect(await lists()).toEqual([1, 1]);
    expect(a.output() + b.output()).not.toContain("failed");
  });

  test("expire an order whose own process is gone", async () => {
    const { a, b, rows } = await startPair({ ORDER_EXPIRY_SECONDS: "2" });
    const provider = await makeProvider(b);
    const { id, expiresAt } = await makeOrder(await makeCustomer(a));
    a.child.kill("SIGKILL");
    await pause(Date.parse(expiresAt) - Date.now() + 10);
    expect(await provider.list()).toEqual([]);
    const swept = async () => (await rows("select status from orders"))[0].status === "expired";
    await vi.waitUntil(swept, { timeout: 20_000, interval: 200 });
    expect((await provider.accept(id)).code).toBe("expired");
  });
});
