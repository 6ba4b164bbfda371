import { join } from "node:path";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";
import { POSTGRES } from "./support/database";
import * as make from "./support/makers";
import { freshEnv, openStored, operate, scratchFolder, startReal } from "./support/realServer";

/** Every row as text, by table. */
async function contents(env) {
  const db = await openStored(env);
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  await db.destroy();
  return tables;
}

describe.runIf(POSTGRES)("restoring into PostgreSQL", () => {
  const RUPIAH = { CURRENCY: "IDR", PRICE_SCALE: "1000000" };
  let sqlite, postgres, backup, job;
  beforeEach(async () => {
    sqlite = { PORT: "0", DATA_DIR: await scratchFolder(), ...RUPIAH };
    postgres = { ...(await freshEnv()), ...RUPIAH };
    backup = join(sqlite.DATA_DIR, "backup.sqlite");
    const server = await startReal(sqlite);
    // In hundredths, this price passes 32 bits.
    job = await make.makeJob(server, "in_progress", { offeredPrice: 25_000_000 });
    for (let n = 0; n < 9; n++) await make.uploadPhoto(server);
    await server.close();
    await operate(sqlite, "backup", backup);
  });

  test("copies every row, signs nobody out, and lets a job carry on", async () => {
    const printed = await operate(postgres, "restore", backup);
    expect(printed).toContain("Copied 10 of 12 rows of photos\nCopied 12 of 12 rows of photos");
    expect(await contents(postgres)).toEqual(await contents(sqlite));
    await expect(operate(postgres, "restore", backup)).rejects.toThrow("is not empty");

    const provider = make.actAs(await startReal(postgres), job.provider);
    expect((await provider.step(job.id, "completed")).result.offeredPrice).toBe(25_000_000);
    await expect(operate(postgres, "restore", backup)).rejects.toThrow("A server is using");
  });

  test("leaves nothing when it fails half-way", async () => {
    const db = await openStored(postgres);
    await sql`alter table orders add constraint no_room check (false)`.execute(db);
    await db.destroy();
    const empty = await contents(postgres);
    await expect(operate(postgres, "restore", backup)).rejects.toThrow("no_room");
    expect(await contents(postgres)).toEqual(empty);
  });
});
