import type { Db, ResetCodeRow } from "./tables";

export const saveResetCode = (db: Db, code: ResetCodeRow) =>
  db
    .insertInto("resetCodes")
    .values(code)
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(code))
    .execute();

/** Takes the try before the code is compared, so that tries made at once can't exceed the limit. */
export const spendTry = (db: Db, emailHash: string, now: number) =>
  db
    .updateTable("resetCodes")
    .set((eb) => ({ triesLeft: eb("triesLeft", "-", 1) }))
    .where("emailHash", "=", emailHash)
    .where("triesLeft", ">", 0)
    .where("expiresAt", ">", now)
    .returningAll()
    .executeTakeFirst();

export const deleteResetCodesOf = (db: Db, userId: string) =>
  db.deleteFrom("resetCodes").where("userId", "=", userId).returning("codeHash").execute();

export const deleteOldResetCodes = (db: Db, now: number) =>
  db.deleteFrom("resetCodes").where("expiresAt", "<=", now).execute();
