import { Migrator, type Migration } from "kysely";
import type { Db } from "../tables";
import { createAccounts } from "./001-accounts";
import { createOrders } from "./002-orders";
import { addOperating } from "./003-operating";
import type { ColumnTypes } from "./columns";

/** Safe to run from several processes at once: Kysely takes a lock. */
export async function migrate(db: Db, types: ColumnTypes) {
  const migrations: Record<string, Migration> = {
    "001-accounts": { up: (target) => createAccounts(target, types) },
    "002-orders": { up: (target) => createOrders(target, types) },
    "003-operating": { up: (target) => addOperating(target, types) },
  };
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
