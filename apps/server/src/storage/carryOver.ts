/** Brings what the replaced SQLite database knew about access into a restored one. */
import { existsSync } from "node:fs";
import { sql } from "kysely";
import { openSqlite } from "./sqlite";
import type { Db } from "./tables";

/** The backup can be the newer of the two, as on a standby machine. No deletion is ever undone. */
const replacedKnowsBetter = sql`known.id = users.id and users."deletionRequestedAt" is null
  and (known."accessChangedAt" >= users."accessChangedAt" or known."deletionRequestedAt" is not null)`;

const ACCESS_STATEMENTS = [
  // Changed addresses are freed first, since one account may have taken over another's.
  sql`update main.users set email = null from replaced.users as known
    where ${replacedKnowsBetter} and known.email is not users.email and not exists (
      select 1 from main.users as other
      where other.email = known.email and other.id not in (select id from replaced.users))`,
  sql`update main.users set
      email = coalesce(users.email, known.email),
      "passwordHash" = known."passwordHash",
      "passwordRequestHash" = known."passwordRequestHash",
      "pushToken" = known."pushToken",
      "blockedAt" = known."blockedAt",
      "deletionRequestedAt" = known."deletionRequestedAt",
      "accessChangedAt" = known."accessChangedAt"
    from replaced.users as known where ${replacedKnowsBetter}`,
];

const STATEMENTS = [
  ...ACCESS_STATEMENTS,

  // Accounts that the backup lacks: a block must hold, and so must a deletion at the next restore.
  sql`create temporary table added as select id from replaced.users
    where ("blockedAt" is not null or "deletionRequestedAt" is not null)
      and id not in (select id from main.users)`,
  sql`insert into main.users select * from replaced.users where id in added
    on conflict (email) do update set "blockedAt" = excluded."blockedAt"`,
  ...["vehicles", "photos"].map(
    (
      table,
    ) => sql`insert or ignore into ${sql.id("main", table)} select * from ${sql.id("replaced", table)}
      where "ownerId" in added and "ownerId" in (select id from main.users)`,
  ),

  sql`insert or ignore into main."deletedAccountTokens" select * from replaced."deletedAccountTokens"`,
  sql`delete from main."resetCodes"`,
  sql`update main.sessions set "usedAt" = max(sessions."usedAt", known."usedAt")
    from replaced.sessions as known where known."tokenHash" = sessions."tokenHash"`,

  // A phone drops any answer about an order that is older than the one it holds.
  sql`update main.orders set "updatedAt" = known."updatedAt" + 1 from replaced.orders as known
    where orders."dueAt" is not null and known.id = orders.id and known."updatedAt" > orders."updatedAt"`,
];

const END_OTHER_SESSIONS = sql`delete from main.sessions
  where "tokenHash" not in (select "tokenHash" from replaced.sessions)`;

/** All or nothing. */
async function withReplaced<T>(restored: Db, replacedFile: string, work: (trx: Db) => Promise<T>) {
  if (!existsSync(replacedFile)) throw new Error("There is no such file");
  // Opening migrates it.
  await (await openSqlite(replacedFile)).destroy();
  await sql`attach ${replacedFile} as replaced`.execute(restored);
  try {
    return await restored.transaction().execute(work);
  } finally {
    await sql`detach replaced`.execute(restored);
  }
}

/** Gives the number of the backup's sessions that it ended. */
export const carryOver = (restored: Db, replacedFile: string) =>
  withReplaced(restored, replacedFile, async (trx) => {
    const accounts = await sql`select 1 from replaced.users limit 1`.execute(trx);
    if (accounts.rows.length === 0) throw new Error("It holds no accounts");
    for (const statement of STATEMENTS) await statement.execute(trx);
    return Number((await END_OTHER_SESSIONS.execute(trx)).numAffectedRows);
  });

/** A file that an earlier restore kept is the only record of the accounts which that one dropped. */
export const carryOverFromKept = (restored: Db, keptFile: string) =>
  withReplaced(restored, keptFile, async (trx) => {
    for (const statement of ACCESS_STATEMENTS) await statement.execute(trx);
  });

/** For when nothing says which of the backup's tokens and codes were revoked. */
export async function revokeAllTokens(restored: Db) {
  await restored.deleteFrom("sessions").execute();
  await restored.deleteFrom("resetCodes").execute();
}

export const blockedOrUnerasedAccounts = (db: Db) =>
  db
    .selectFrom("users")
    .select(["id", "deletionRequestedAt"])
    .where("erasedAt", "is", null)
    .where((eb) => eb("blockedAt", "is not", null).or("deletionRequestedAt", "is not", null))
    .execute();
