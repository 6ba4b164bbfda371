import { Migrator, type Migration } from "kysely";
import type { Db } from "../tables";
import { createAccounts } from "./001-accounts";
import { createOrders } from "./002-orders";
import { addOperating } from "./003-operating";
import type { ColumnTypes } from "./columns";

const MIGRATIONS = {
  "001-accounts": createAccounts,
  "002-orders": createOrders,
  "003-operating": addOperating,
};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

/** Safe to run from several processes at once: Kysely takes a lock. */
export async function migrate(db: Db, types: ColumnTypes) {
  const migrations: Record<string, Migration> = {};
  for (const [name, apply] of Object.entries(MIGRATIONS)) {
    migrations[name] = { up: (target) => apply(target, types) };
  }
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
