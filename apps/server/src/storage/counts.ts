import { TIMING } from "@ride-cargo/core";
import { sql } from "kysely";
import type { Db } from "./tables";

const count = sql<number>`count(*)`.as("count");

/** The active orders, and those that have ended since a time. */
export function countOrdersByStatus(db: Db, endedSince: number) {
  const counts = db.selectFrom("orders").select(["status", count]).groupBy("status");
  return counts
    .where("dueAt", "is not", null)
    .unionAll(counts.where("dueAt", "is", null).where("statusAt", ">", endedSince))
    .execute();
}

/** Those who can be matched: online, with a recent position. */
export async function countProvidersOnline(db: Db, now: number) {
  const online = await db
    .selectFrom("presence")
    .select(count)
    .where("online", "=", 1)
    .where("recordedAt", ">", now - TIMING.unavailableAfterMs)
    .where("recordedAt", "<=", now + TIMING.clockSkewMs)
    .executeTakeFirstOrThrow();
  return online.count;
}
