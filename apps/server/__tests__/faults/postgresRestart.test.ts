import { execFile } from "node:child_process";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { withPostgres } from "../../../../scripts/checks/postgres";
import { openStored, scratchFolder, spawnServer } from "../support/realServer";
import { createLoad, UNAVAILABLE } from "./load";

/** Runs pg_ctl on the cluster behind `db`, as the user who owns it. */
async function controlOf(db) {
  const { rows } = await sql`select setting as programs, current_setting('data_directory') as data
    from pg_config where name = 'BINDIR'`.execute(db);
  const [{ programs, data }] = rows;
  const { uid, gid } = await stat(data);
  const options = { uid, gid, cwd: data, env: { PGDATA: data, LC_ALL: "C" } };
  return (...args) => promisify(execFile)(join(programs, "pg_ctl"), args, options);
}

test("PostgreSQL restarts under load: 503 with a message, then recovery", async ({ skip }) => {
  // A cluster of this test's own, never the one that the other tests use.
  vi.stubEnv("TEST_DATABASE_URL", undefined);
  await withPostgres(async (DATABASE_URL) => {
    if (!DATABASE_URL) return skip("PostgreSQL's programs are missing");
    const env = { PORT: "0", DATA_DIR: await scratchFolder(), DATABASE_URL };
    const server = await spawnServer(env);
    const [load, db] = [await createLoad(server), await openStored(env)];
    const control = await controlOf(db);

    async function restartUnderLoad(mode) {
      const stopAfter = load.writes() + 20;
      const running = load.runTrips(server);
      await vi.waitUntil(() => load.writes() >= stopAfter, { timeout: 30_000, interval: 10 });
      await control("stop", `--mode=${mode}`);
      try {
        expect(await running).toMatchObject(load.allStoppedBy(UNAVAILABLE));
        expect(await server.guest.send("health")).toMatchObject(UNAVAILABLE);
      } finally {
        // Unlike "start", this keeps the options that the cluster last ran with.
        await control("restart", "--log=restart.log");
      }
      await load.expectStoredIn(db);
      expect(await load.runTrips(server, 20)).toEqual([]);
    }

    try {
      await restartUnderLoad("fast");
      // As after a crash: it has to replay its log.
      await restartUnderLoad("immediate");
    } finally {
      await control("stop", "--mode=immediate");
    }
    expect(server.output()).not.toContain('"status":500');
  });
});
