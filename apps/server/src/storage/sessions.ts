import { sharedLookup } from "./prepared";
import type { Db, SessionRow } from "./tables";

export const insertSession = (db: Db, session: SessionRow) =>
  db.insertInto("sessions").values(session).execute();

/** Read on every call, never cached, so that signing out holds at once in every process. */
export const findSession = sharedLookup(
  (db, tokenHashes) =>
    db
      .selectFrom("sessions")
      .leftJoin("vehicles", "vehicles.ownerId", "sessions.userId")
      .select(["tokenHash", "userId", "usedAt", "seats", "capacityKg"])
      .where("tokenHash", "in", tokenHashes),
  (session) => session.tokenHash,
  // Gathers the calls of one turn of the event loop, which then reach their next lookup together.
  setImmediate,
);

export const recordSessionUse = (db: Db, tokenHash: string, usedAt: number) =>
  db.updateTable("sessions").set({ usedAt }).where("tokenHash", "=", tokenHash).execute();

export const deleteIdleSessions = (db: Db, idleSince: number) =>
  db.deleteFrom("sessions").where("usedAt", "<=", idleSince).execute();

export const deleteSession = (db: Db, tokenHash: string) =>
  db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();

export const deleteSessionsOf = (db: Db, userId: string, keptTokenHash = "") =>
  db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("tokenHash", "!=", keptTokenHash)
    .execute();

export const rememberDeletedTokens = (trx: Db, userId: string) =>
  trx
    .insertInto("deletedAccountTokens")
    .columns(["tokenHash"])
    .expression(trx.selectFrom("sessions").select("tokenHash").where("userId", "=", userId))
    .execute();

export const findDeletedToken = (db: Db, tokenHash: string) =>
  db
    .selectFrom("deletedAccountTokens")
    .selectAll()
    .where("tokenHash", "=", tokenHash)
    .executeTakeFirst();
