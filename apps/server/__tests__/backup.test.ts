import { execFile } from "node:child_process";
import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import Sqlite from "better-sqlite3";
import { describe, expect, test } from "vitest";
import { SQLITE_FILE } from "../src/storage/sqlite";
import { bundled } from "./support/bundled";
import { POSTGRES } from "./support/database";
import { actAs, driveTo, makeJob, makeOrder } from "./support/makers";
import { PLACES } from "./support/places";
import { freshEnv, operate, scratchFolder, startReal } from "./support/realServer";

describe.skipIf(POSTGRES)("a backup", () => {
  test("taken under writes restores every trip that was finished before it began", async () => {
    const env = { ...(await freshEnv()), RATE_LIMITS: "off" };
    const server = await startReal(env);
    const { customer, provider, id } = await makeJob(server, "completed");
    const finished = [id];
    const folder = await scratchFolder();
    const file = join(folder, "copy.sqlite");

    let writing = true;
    async function completeTrip() {
      const { id } = await makeOrder(customer, { offeredPrice: 20 });
      await provider.reportAt(PLACES.harbour);
      await driveTo(provider, id, "completed");
      finished.push(id);
    }
    for (let trip = 0; trip < 5; trip += 1) await completeTrip();
    const before = [...finished];
    const backup = promisify(execFile)(process.execPath, [bundled("cli.ts"), "backup", file], {
      env,
    }).finally(() => (writing = false));
    const writes = async () => {
      while (writing) await completeTrip();
    };
    await Promise.all([backup, writes()]);
    expect(finished.length).toBeGreaterThan(before.length);

    expect(await readdir(folder)).toEqual(["copy.sqlite"]);
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    const copy = new Sqlite(file, { readonly: true });
    expect(copy.pragma("integrity_check", { simple: true })).toBe("ok");
    expect(copy.pragma("foreign_key_check")).toEqual([]);
    copy.close();

    await server.close();
    await operate(env, "restore", file);
    const restored = actAs(await startReal(env), customer);
    for (const id of before) expect((await restored.read(id)).status).toBe("completed");
    expect((await restored.request(customer.user.photoUrl)).status).toBe(200);
    await restored.call("changeMe", { body: { name: "Restored Customer" } });
  });

  test.each([
    ["PostgreSQL", { DATABASE_URL: "postgres://localhost/rides" }, "copy", "pg_dump"],
    ["no database", { DATA_DIR: "nowhere" }, "copy", /There is no database at .*nowhere/],
    ["a file that exists", {}, SQLITE_FILE, "already exists"],
    ["a missing folder", {}, "missing/copy", "missing doesn't exist"],
    ["a damaged database", {}, "copy", "file is not a database"],
  ])("is refused with %s, and leaves nothing", async (_, settings, name, reason) => {
    const dataDir = await scratchFolder();
    await writeFile(join(dataDir, SQLITE_FILE), "damaged");

    const attempt = operate({ DATA_DIR: dataDir, ...settings }, "backup", join(dataDir, name));
    await expect(attempt).rejects.toThrow(reason);
    expect(await readdir(dataDir)).toEqual([SQLITE_FILE]);
    expect(await readFile(join(dataDir, SQLITE_FILE), "utf8")).toBe("damaged");
  });
});
