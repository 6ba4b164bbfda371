import { sql, type Kysely } from "kysely";
import { key, required, type ColumnTypes } from "./columns";

const ALPHABET = "23456789BCDFGHJKMNPQRSTVWXZ";
const LENGTH = 6;
/** Shares no factor with the number of references, so its multiples repeat none of them. */
const STRIDE = 239_439_029;

/** One statement for any number of orders, where random references would clash and need retries. */
function fillOrders(db: Kysely<unknown>) {
  const characters = Array.from({ length: LENGTH }, (_, place) => {
    const digit = sql.raw(`serial / ${ALPHABET.length ** place} % ${ALPHABET.length}`);
    return sql`substr(${sql.lit(ALPHABET)}, cast(${digit} as integer) + 1, 1)`;
  });
  return sql`
    update orders set reference = ${sql.join(characters, sql` || `)}, "statusAt" = "updatedAt"
    from (select id, row_number() over (order by "createdAt", id) * ${sql.lit(STRIDE)} as serial
      from orders) as numbered
    where numbered.id = orders.id`.execute(db);
}

export async function addOperating(db: Kysely<unknown>, types: ColumnTypes) {
  const { schema } = db;
  const add = (table: string, name: string, type: "text" | "integer" | "bigint") =>
    schema.alterTable(table).addColumn(name, type);
  // SQLite adds a required column only with a default.
  const addNumber = (table: string, name: string, initial = 0) =>
    schema
      .alterTable(table)
      .addColumn(name, "bigint", (column) => required(column).defaultTo(initial));
  const index = (name: string, table: string, columns: string[]) =>
    schema.createIndex(name).on(table).columns(columns);

  const columns = [
    add("users", "blockedAt", "bigint"),
    add("users", "passwordRequestHash", "text"),
    addNumber("users", "accessChangedAt"),
    // Idle days count from the upgrade, which therefore signs nobody out.
    addNumber("sessions", "usedAt", Date.now()),
    schema.createTable("deletedAccountTokens").addColumn("tokenHash", "text", key),
    add("attempts", "emailHash", "text"),
    addNumber("attempts", "startedAt"),
    add("presence", "heading", "integer"),
    add("orders", "reference", "text"),
    add("orders", "reopenReason", "text"),
    addNumber("orders", "statusAt"),
    addNumber("withdrawals", "updatedAt"),
    schema.dropIndex("takings"),
  ];
  for (const step of columns) await step.execute();

  // A price in rupiah, in hundredths, passes 32 bits.
  if (types.integerBits < 64) {
    await schema
      .alterTable("orders")
      .alterColumn("suggestedCents", (column) => column.setDataType("bigint"))
      .alterColumn("offeredCents", (column) => column.setDataType("bigint"))
      .execute();
  }
  await fillOrders(db);
  await sql`update withdrawals set "updatedAt" = "withdrawnAt"`.execute(db);

  const indexes = [
    index("sessions_by_use", "sessions", ["usedAt"]),
    index("one_order_a_reference", "orders", ["reference"]).unique(),
    index("takings", "orders", ["providerId", "statusAt"]).where(
      sql<boolean>`status = 'completed'`,
    ),
    index("orders_ended", "orders", ["statusAt"]).where(sql<boolean>`"dueAt" is null`),
    index("withdrawals_by_time", "withdrawals", ["providerId", "withdrawnAt"]),
  ];
  for (const step of indexes) await step.execute();
}
