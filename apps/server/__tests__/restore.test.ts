import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rm, stat, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@ride-cargo/core";
import Sqlite from "better-sqlite3";
import { beforeEach, describe, expect, test } from "vitest";
import { tryDatabaseLock } from "../src/storage/database";
import { SQLITE_FILE } from "../src/storage/sqlite";
import { POSTGRES } from "./support/database";
import * as make from "./support/makers";
import { freshEnv, operate, scratchFolder, startReal } from "./support/realServer";

const alter = (statement) => (file) => new Sqlite(file).exec(statement).close();

describe.skipIf(POSTGRES)("restoring to SQLite", () => {
  let env, server, database;
  beforeEach(async () => {
    env = await freshEnv();
    database = join(env.DATA_DIR, SQLITE_FILE);
    server = await startReal(env);
  });

  async function backUp() {
    const file = join(await scratchFolder(), "backup.sqlite");
    await operate(env, "backup", file);
    return file;
  }

  async function restore(file) {
    await server.close();
    const printed = await operate(env, "restore", file);
    server = await startReal(env);
    return printed;
  }

  const me = (person) => make.actAs(server, person).send("me");
  const signIn = (email, password = make.PASSWORD) =>
    server.guest.send("signIn", { body: { email, password } });
  const change = (person, body) =>
    person.call("changeMe", { body: { ...body, currentPassword: make.PASSWORD } });
  const keptFile = (printed) => /kept as (.*)/.exec(printed)[1];

  test("brings the data back, but no revoked token, password or address", async () => {
    const [loyal, leaving, changing] = await Promise.all(
      ["a", "b", "c"].map((name) => make.makeCustomer(server, { email: `${name}@example.com` })),
    );
    const backup = await backUp();
    const bytes = await readFile(backup);
    await change(loyal, { name: "Renamed Later" });
    await change(changing, { email: "d@example.com", password: "another 2" });
    await change(leaving, { email: "c@example.com" });
    await leaving.call("signOut");

    const kept = keptFile(await restore(backup));
    expect((await me(loyal)).result.name).toBe("Test Customer");
    expect((await me(leaving)).status).toBe(401);
    expect((await signIn("c@example.com")).result.user.id).toBe(leaving.id);
    expect((await signIn("d@example.com")).status).toBe(401);
    expect((await signIn("d@example.com", "another 2")).status).toBe(200);
    expect((await readFile(backup)).equals(bytes)).toBe(true);
    expect((await stat(database)).mode & 0o777).toBe(0o600);

    await restore(kept);
    expect((await me(loyal)).result.name).toBe("Renamed Later");
  });

  test("carries over deletions and blocks, and ends those accounts' orders", async () => {
    const deleted = await make.makeJob(server);
    const blocked = await make.makeJob(server);
    const backup = await backUp();
    await deleted.customer.step(deleted.id, "cancelled");
    await deleted.customer.call("requestDeletion");
    await operate(env, "block", blocked.provider.user.email);
    alter(`update users set deletionRequestedAt = deletionRequestedAt - ${DAY_MS}`)(database);

    await restore(backup);
    expect((await me(deleted.customer)).accountDeleted).toBe(true);
    expect((await signIn(deleted.customer.user.email)).status).toBe(401);
    expect(await make.actAs(server, deleted.provider).read(deleted.id)).toMatchObject({
      status: "cancelled",
      customer: { name: "Deleted user" },
      pickup: null,
    });
    expect((await me(blocked.provider)).status).toBe(401);
    expect((await signIn(blocked.provider.user.email)).status).toBe(403);
    expect((await make.actAs(server, blocked.customer).read(blocked.id)).status).toBe("open");
  });

  test("remembers them for accounts that the backup lacks", async () => {
    const older = await backUp();
    const [deleted, blocked] = [await make.makeCustomer(server), await make.makeProvider(server)];
    const newer = await backUp();
    await deleted.call("requestDeletion");
    await operate(env, "block", blocked.user.email);
    for (const backup of [older, newer]) {
      await restore(backup);
      expect((await signIn(deleted.user.email)).status).toBe(401);
      expect((await signIn(blocked.user.email)).status).toBe(403);
    }
  });

  test("keeps a backup's blocks and passwords if it is newer than what it replaces", async () => {
    const [blocked, changing] = [await make.makeCustomer(server), await make.makeCustomer(server)];
    const standby = await backUp();
    await operate(env, "block", blocked.user.email);
    await change(changing, { password: "another 2" });
    const backup = await backUp();
    await server.close();
    await writeFile(database, await readFile(standby));

    await restore(backup);
    expect((await signIn(blocked.user.email)).status).toBe(403);
    expect((await signIn(changing.user.email)).status).toBe(401);
  });

  test("revives no password when an older backup, which lacks the account, was restored first", async () => {
    await make.makeCustomer(server);
    const older = await backUp();
    const changing = await make.makeCustomer(server);
    const newer = await backUp();
    await change(changing, { password: "another 2" });

    await restore(older);
    await restore(newer);
    expect((await signIn(changing.user.email)).status).toBe(401);
    expect((await signIn(changing.user.email, "another 2")).status).toBe(200);
  });

  test("keeps the later change of access when a backup of a lost database turns up", async () => {
    const [blocked, changing] = [await make.makeCustomer(server), await make.makeCustomer(server)];
    const older = await backUp();
    for (const name of ["First Name", "Second Name"]) await change(blocked, { name });
    await change(changing, { password: "another 2" });
    const newer = await backUp();
    await server.close();
    await truncate(database, 5000);

    const damaged = keptFile(await restore(older));
    await operate(env, "block", blocked.user.email);
    const session = (await signIn(changing.user.email)).result;
    await change(make.actAs(server, session), { name: "Renamed Later" });

    expect(await restore(newer)).toContain(`${damaged} can't be read, and is left out`);
    expect((await signIn(blocked.user.email)).status).toBe(403);
    expect((await signIn(changing.user.email, "another 2")).status).toBe(200);
  });

  test("leaves a backup alone that lies in a folder of the data folder", async () => {
    await mkdir(join(env.DATA_DIR, "restoring"));
    const backup = join(env.DATA_DIR, "restoring", "backup.sqlite");
    await operate(env, "backup", backup);
    await restore(backup);
    expect(existsSync(backup)).toBe(true);
  });

  test("gives a job that has gone back a step a time that phones take as newer", async () => {
    const { provider, id } = await make.makeJob(server);
    const backup = await backUp();
    const held = (await provider.step(id, "arrived")).result;
    await restore(backup);
    const { status, updatedAt } = await make.actAs(server, provider).read(id);
    expect([status, updatedAt > held.updatedAt]).toEqual(["accepted", true]);
  });

  test.each([
    ["missing", () => rm(database)],
    ["empty", () => truncate(database)],
    ["cut off", () => truncate(database, 5000)],
    [
      "overwritten",
      () => Promise.all(["", "-wal"].map((end) => writeFile(database + end, "junk"))),
    ],
  ])("says so and signs everyone out if the database is %s", async (_, damage) => {
    const customer = await make.makeCustomer(server);
    const backup = await backUp();
    await server.close();
    await damage();
    const existed = existsSync(database);
    const printed = await restore(backup);
    expect(printed).toContain("can't be read, so everyone is signed out");
    expect(printed.includes("kept as")).toBe(existed);
    expect((await me(customer)).status).toBe(401);
    expect((await signIn(customer.user.email)).status).toBe(200);
  });

  test("is refused while the database is in use, and keeps a server out while it runs", async () => {
    const backup = await backUp();
    await expect(operate(env, "restore", backup)).rejects.toThrow("in use by a running server");
    await server.close();
    const otherProgram = new Sqlite(database);
    otherProgram.exec("select 1 from users");
    await expect(operate(env, "restore", backup)).rejects.toThrow("or another program");
    otherProgram.close();

    const restoring = tryDatabaseLock(env.DATA_DIR, "exclusive");
    await expect(startReal(env)).rejects.toThrow("A restore is under way");
    restoring.release();
  });

  test.each([
    ["is missing", (file) => rm(file), "There is no file at"],
    ["is empty", (file) => truncate(file), "holds no Ride Cargo data"],
    ["is text", (file) => writeFile(file, "-- PostgreSQL dump"), "not a database"],
    ["is cut off", (file) => truncate(file, 50_000), "malformed"],
    [
      "lacks a row",
      alter("pragma foreign_keys = off; insert into sessions values ('a', 'b', 0, 0)"),
      "damaged",
    ],
    ["is too new", alter("insert into kysely_migration values ('999-later', '')"), "newer version"],
  ])("is refused, and changes nothing, if the backup %s", async (_, damage, cause) => {
    const backup = await backUp();
    await server.close();
    await damage(backup);
    const before = await readFile(database);
    await expect(operate(env, "restore", backup)).rejects.toThrow(cause);
    expect((await readFile(database)).equals(before)).toBe(true);
    const files = (await readdir(env.DATA_DIR)).filter((name) => !name.endsWith(".lock"));
    expect(files).toEqual([SQLITE_FILE]);
  });
});
