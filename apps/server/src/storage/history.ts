import type { HistoryQuery } from "@ride-cargo/core";
import { sql } from "kysely";
import type { Db } from "./tables";

export interface HistoryKey {
  createdAt: number;
  id: string;
}

const newestFirst = (a: HistoryKey, b: HistoryKey) =>
  b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);

/** Each source reads at most one page from its own index, however long the history is. */
export async function historyKeys(
  db: Db,
  userId: string,
  { role, status }: HistoryQuery,
  after: HistoryKey | null,
  limit: number,
): Promise<HistoryKey[]> {
  const isOlder = (idColumn: string) =>
    after
      ? sql<boolean>`("createdAt", ${sql.ref(idColumn)}) < (${after.createdAt}, ${after.id})`
      : sql.lit(true);

  const ordersAs = (party: "customerId" | "providerId") =>
    db
      .selectFrom("orders")
      .select(["createdAt", "id"])
      .where((eb) => eb.and({ [party]: userId, status }))
      .where(isOlder("id"))
      .orderBy("createdAt", "desc")
      .orderBy("id", "desc")
      .limit(limit)
      .execute();

  const withdrawals = () =>
    db
      .selectFrom("withdrawals")
      .select(["createdAt", "orderId as id"])
      .where("providerId", "=", userId)
      .where(isOlder("orderId"))
      .orderBy("createdAt", "desc")
      .orderBy("orderId", "desc")
      .limit(limit)
      .execute();

  const sources = await Promise.all([
    role !== "provider" ? ordersAs("customerId") : [],
    role !== "customer" ? ordersAs("providerId") : [],
    role !== "customer" && (!status || status === "cancelled") ? withdrawals() : [],
  ]);
  // A job given up between two of these reads would come from both.
  const distinct = new Map(sources.flat().map((key) => [key.id, key]));
  return [...distinct.values()].sort(newestFirst).slice(0, limit);
}
