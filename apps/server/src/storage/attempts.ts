import { sql } from "kysely";
import type { Db } from "./tables";

export async function countAttempts(db: Db, key: string, now: number) {
  const row = await db
    .selectFrom("attempts")
    .select("count")
    .where("key", "=", key)
    .where("endsAt", ">", now)
    .executeTakeFirst();
  return row?.count ?? 0;
}

/** Gives the count with this attempt. The first one starts the window. */
export async function addAttempt(db: Db, key: string, now: number, windowMs: number) {
  const running = sql`attempts."endsAt" > ${now}`;
  const { count } = await db
    .insertInto("attempts")
    .values({ key, count: 1, endsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        count: sql`case when ${running} then attempts.count + 1 else 1 end`,
        endsAt: sql`case when ${running} then attempts."endsAt" else excluded."endsAt" end`,
      }),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  return count;
}

export const deleteOldAttempts = (db: Db, now: number) =>
  db.deleteFrom("attempts").where("endsAt", "<=", now).execute();
