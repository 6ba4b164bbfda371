import { TIMING } from "@ride-cargo/core";
import { sql } from "kysely";
import { RESET_CODE } from "../limits";
import type { Db, ResetCodeRow } from "./tables";

/** A code with longer to run than a new one was issued by a clock that has since been set back. */
const isValid = (now: number) =>
  sql<boolean>`("expiresAt" > ${now} and "expiresAt" <= ${now + RESET_CODE.validMs + TIMING.clockSkewMs})`;

export const saveResetCode = (db: Db, code: ResetCodeRow) =>
  db
    .insertInto("resetCodes")
    .values(code)
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(code))
    .execute();

/**
 * Takes the try before the code is compared, so that tries made at once can't exceed the limit.
 * `triesLeft` is negative if there was none to take.
 */
export const spendTry = (db: Db, emailHash: string, now: number) =>
  db
    .updateTable("resetCodes")
    .set((eb) => ({ triesLeft: eb("triesLeft", "-", 1) }))
    .where("emailHash", "=", emailHash)
    .where(isValid(now))
    .returningAll()
    .executeTakeFirst();

/** Gives the code, if it was still there. */
export const deleteResetCode = (db: Db, userId: string, codeHash: string) =>
  db
    .deleteFrom("resetCodes")
    .where("userId", "=", userId)
    .where("codeHash", "=", codeHash)
    .returningAll()
    .executeTakeFirst();

export const deleteResetCodesOf = (db: Db, userId: string) =>
  db.deleteFrom("resetCodes").where("userId", "=", userId).execute();

export const deleteOldResetCodes = (db: Db, now: number) =>
  db
    .deleteFrom("resetCodes")
    .where((eb) => eb.not(isValid(now)))
    .execute();
