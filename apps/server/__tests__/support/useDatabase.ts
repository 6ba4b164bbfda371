import { afterAll } from "vitest";
import { createLog } from "../../src/services/log";
import { openPostgres } from "../../src/storage/postgres";
import { openSqlite } from "../../src/storage/sqlite";
import { createPostgresDatabase, POSTGRES } from "./database";

/** Emptied last, in this order, as other tables point at them. */
const REFERENCED = ["orders", "users"];

async function open() {
  const database = POSTGRES ? await createPostgresDatabase(POSTGRES) : null;
  const db = await (database ? openPostgres(database.url, createLog()) : openSqlite(":memory:"));
  const others = (await db.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => name !== "openList" && !REFERENCED.includes(name));
  return { db, database, tables: [...others, ...REFERENCED] };
}

/**
 * Gives the function that empties and lends the project's database. A file's tests share it, since
 * making one takes longer than most of them run, so a test that changes the schema must undo that.
 */
export function useDatabase() {
  let opened;
  afterAll(async () => {
    await opened?.db.destroy();
    await opened?.database?.drop();
  });
  return async () => {
    const { db, tables } = (opened ??= await open());
    for (const table of tables) await db.deleteFrom(table).execute();
    await db.updateTable("openList").set({ revision: 0 }).execute();
    return db;
  };
}
