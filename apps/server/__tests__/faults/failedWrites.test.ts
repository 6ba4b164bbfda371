import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { POSTGRES } from "../support/database";
import { TINY_JPEG } from "../support/photo";
import { freshEnv, openStored, spawnServer, startReal } from "../support/realServer";
import { createLoad, UNAVAILABLE } from "./load";

async function expectRefused(load, server) {
  const refused = load.allStoppedBy(UNAVAILABLE);
  expect(await load.runTrips(server)).toMatchObject(refused);
  // These share commits, so each one must hear of its batch's failure.
  expect(await load.runPresence(server)).toMatchObject(refused);
  const body = { email: "rider@example.com" };
  expect(await server.guest.send("forgotPassword", { body })).toMatchObject(UNAVAILABLE);
  expect((await server.guest.upload(TINY_JPEG)).status).toBe(503);
  const [customer] = load.pairs[0];
  const change = await customer.send("changeMe", { body: { name: "Never Saved" } });
  expect(change).toMatchObject(UNAVAILABLE);
  expect((await customer.call("me")).name).toBe(customer.user.name);
}

describe.skipIf(POSTGRES)("when SQLite's files can't grow", () => {
  // 2 MB in POSIX's blocks of 512 bytes.
  const LIMITED = ["sh", "-c", 'ulimit -f 4000 && exec "$@"', "sh"];

  test("writes get 503, reads go on, and what was acknowledged is kept", async () => {
    const env = await freshEnv();
    const server = await spawnServer(env, undefined, LIMITED);
    const load = await createLoad(server);
    // A log on the same disk fails too, which must not end the process.
    server.child.stdout.destroy();
    await expectRefused(load, server);
    server.child.kill("SIGKILL");
    await server.exited;

    const withRoom = await startReal(env);
    await load.expectStoredIn(await openStored(env));
    expect(await load.runTrips(withRoom, 20)).toEqual([]);
  });
});

describe.runIf(POSTGRES)("when PostgreSQL's commits fail with a full disk", () => {
  test("writes get 503, and work again once there is room", async () => {
    const env = await freshEnv();
    const server = await startReal(env);
    const [load, db] = [await createLoad(server), await openStored(env)];
    expect(await load.runTrips(server, 20)).toEqual([]);
    const fail = "begin raise disk_full; end";
    await sql
      .raw(`create function fail() returns trigger language plpgsql as '${fail}'`)
      .execute(db);
    for (const { name } of await db.introspection.getTables()) {
      await sql`create constraint trigger at_commit after insert or update on ${sql.table(name)}
        initially deferred for each row execute function fail()`.execute(db);
    }
    await expectRefused(load, server);
    await load.expectStoredIn(db);

    await sql`drop function fail cascade`.execute(db);
    expect(await load.runTrips(server, 20)).toEqual([]);
  });
});
