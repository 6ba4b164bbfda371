import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { POSTGRES } from "../support/database";
import { actAs, makeCustomer, makeJob, makeOrder } from "../support/makers";
import { freshEnv, openStored, spawnProcess, spawnServer, startReal } from "../support/realServer";
import { createLoad } from "./load";

const PATIENTLY = { timeout: 30_000, interval: 10 };

test(
  "kill -9 under write load, ten times, loses nothing acknowledged",
  { timeout: 180_000 },
  async () => {
    const env = { ...(await freshEnv()), ORDER_EXPIRY_SECONDS: "1", RATE_LIMITS: "off" };
    let server = await spawnServer(env);
    const [load, unserved] = [await createLoad(server), await makeCustomer(server)];

    for (let round = 1; round <= 10; round++) {
      const killAfter = load.writes() + 4 + round;
      const running = load.runTrips(server);
      await vi.waitUntil(() => load.writes() >= killAfter, PATIENTLY);
      const { id } = await makeOrder(actAs(server, unserved));
      server.child.kill("SIGKILL");
      expect(await running).toEqual(load.allStoppedBy(expect.any(TypeError)));
      await server.exited;

      server = await spawnServer(env);
      // Opened for a moment only, so that each restart has to recover the files by itself.
      const db = await openStored(env);
      await load.expectStoredIn(db);
      const overdue = db.selectFrom("orders").select("status").where("id", "=", id);
      await expect.poll(() => overdue.execute(), PATIENTLY).toEqual([{ status: "expired" }]);
      await db.destroy();
    }
  },
);

// A killed process leaves the system's cache intact, so the test above would pass without it.
test.skipIf(POSTGRES)("SQLite syncs each commit to disk", async () => {
  const FULL = 2;
  const { rows } = await sql`pragma synchronous`.execute(await openStored(await freshEnv()));
  expect(rows).toEqual([{ synchronous: FULL }]);
});

test.each([
  'insert into "kysely_migration_lock"',
  'create table "photos"',
  'insert into "kysely_migration" .*002',
])("kill -9 during the first start, at %s, leaves a database that starts", async (DIE_AT) => {
  const env = await freshEnv();
  const { child, exited } = spawnProcess({ ...env, DIE_AT }, "../faults/dieWhileMigrating.ts");
  await exited;
  expect(child.signalCode).toBe("SIGKILL");
  const { customer, id } = await makeJob(await startReal(env), "completed");
  expect((await customer.read(id)).status).toBe("completed");
});
