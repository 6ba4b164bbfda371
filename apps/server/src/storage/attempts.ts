import { TIMING } from "@ride-cargo/core";
import { sql } from "kysely";
import type { Db } from "./tables";

export interface Counter {
  key: string;
  /** Of the address that the attempts were for. */
  emailHash: string;
  windowMs: number;
}

/** A window that starts in the future was begun by a clock that has since been set back. */
const isRunning = (now: number) =>
  sql<boolean>`(attempts."endsAt" > ${now} and attempts."startedAt" <= ${now + TIMING.clockSkewMs})`;

export const findAttempts = (db: Db, { key }: Counter, now: number) =>
  db
    .selectFrom("attempts")
    .select(["count", "endsAt"])
    .where("key", "=", key)
    .where(isRunning(now))
    .executeTakeFirst();

/** Gives the count with this attempt. The first one starts the window. */
export function addAttempt(db: Db, { key, emailHash, windowMs }: Counter, now: number) {
  const keptOrNew = (column: string) =>
    sql<number>`case when ${isRunning(now)}
      then attempts.${sql.ref(column)} else excluded.${sql.ref(column)} end`;
  return db
    .insertInto("attempts")
    .values({ key, emailHash, count: 1, startedAt: now, endsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        count: sql`case when ${isRunning(now)} then attempts.count + 1 else 1 end`,
        startedAt: keptOrNew("startedAt"),
        endsAt: keptOrNew("endsAt"),
      }),
    )
    .returning(["count", "endsAt"])
    .executeTakeFirstOrThrow();
}

export const deleteAttemptsFor = (db: Db, emailHash: string) =>
  db.deleteFrom("attempts").where("emailHash", "=", emailHash).execute();

export const deleteOldAttempts = (db: Db, now: number) =>
  db
    .deleteFrom("attempts")
    .where((eb) => eb.not(isRunning(now)))
    .execute();
