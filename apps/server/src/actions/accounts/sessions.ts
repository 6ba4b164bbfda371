import { isInFuture, type Capacity } from "@ride-cargo/core";
import { TOKEN } from "../../limits";
import { Refusal } from "../../refusal";
import { digest, newToken } from "../../services/secrets";
import { deleteResetCodesOf } from "../../storage/resetCodes";
import {
  deleteSession,
  deleteSessionsOf,
  findDeletedToken,
  findSession,
  insertSession,
  recordSessionUse,
} from "../../storage/sessions";
import type { Db } from "../../storage/tables";
import type { Context } from "../context";
import { markOffline } from "../tracking/reportPresence";

export interface Caller {
  id: string;
  tokenHash: string;
  /** When the token was found valid. The rest of the call may arrive much later. */
  calledAt: number;
  /** Null without an active vehicle. */
  vehicle: Capacity | null;
}

export async function identify(
  { db, clock, background }: Context,
  token: string,
): Promise<Caller | null> {
  const calledAt = clock.now();
  const tokenHash = digest(token);
  const session = await findSession(db, tokenHash);
  if (!session) return null;
  const idleMs = calledAt - session.usedAt;
  if (idleMs >= TOKEN.idleMs) return null;
  if (idleMs >= TOKEN.recordUseEveryMs || isInFuture(session.usedAt, calledAt)) {
    // Not awaited, so that reads go on while the database refuses writes.
    background.run("Recording a token's use", recordSessionUse(db, tokenHash, calledAt));
  }
  const { userId, seats, capacityKg } = session;
  const vehicle = seats === null || capacityKg === null ? null : { seats, capacityKg };
  return { id: userId, tokenHash, calledAt, vehicle };
}

/** For a token that identifies nobody. A deleted account's phone is told so, to wipe what it holds. */
export async function tokenRefusal({ db }: Context, token: string | undefined) {
  const deleted = token && (await findDeletedToken(db, digest(token)));
  return deleted
    ? new Refusal("unauthorized", { message: "This account was deleted", accountDeleted: true })
    : new Refusal("unauthorized");
}

export async function openSession(trx: Db, userId: string, now: number) {
  const token = newToken();
  await insertSession(trx, { tokenHash: digest(token), userId, createdAt: now, usedAt: now });
  return token;
}

export const signOut = ({ db, clock }: Context, caller: Caller) =>
  db.transaction().execute(async (trx) => {
    await deleteSession(trx, caller.tokenHash);
    if (caller.vehicle) await markOffline(trx, caller.id, clock.now());
  });

export async function signOutEverywhere(trx: Db, userId: string, now: number) {
  await deleteSessionsOf(trx, userId);
  await deleteResetCodesOf(trx, userId);
  await markOffline(trx, userId, now);
}
