import { sql, type NotNull, type Selectable } from "kysely";
import { emailTaken, Refusal } from "../refusal";
import { preparedLookup } from "./prepared";
import type { Db, Tables, UserRow } from "./tables";

type Filled = "email" | "passwordHash" | "phone" | "photoUrl";

type StoredUser = Selectable<Tables["users"]>;

/** A user whose account is not closed. */
export type Account = StoredUser & Record<Filled, string>;

export const openAccounts = (db: Db) =>
  db
    .selectFrom("users")
    .selectAll("users")
    .where("deletionRequestedAt", "is", null)
    .$narrowType<Record<Filled, NotNull>>();

const signedOut = () => new Refusal("unauthorized");

export const findAccountByEmail = (db: Db, email: string) =>
  openAccounts(db).where("email", "=", email).executeTakeFirst();

export const findAccount = preparedLookup((db, id) => openAccounts(db).where("id", "=", id));

export async function getAccount(db: Db, id: string) {
  const account = await findAccount(db, id);
  if (!account) throw signedOut();
  return account;
}

/**
 * Makes the account's other transactions wait for this one, in every process. An update that
 * changes nothing is the row lock that both databases understand. A call that was under way when
 * its account was closed or blocked ends here.
 */
export const lockAccount = (trx: Db, id: string) =>
  trx
    .updateTable("users")
    .set((eb) => ({ mode: eb.ref("mode") }))
    .where("id", "=", id)
    .where("deletionRequestedAt", "is", null)
    .where("blockedAt", "is", null)
    .returningAll()
    .$narrowType<Record<Filled, NotNull>>()
    .executeTakeFirstOrThrow(signedOut);

const UNIQUE_VIOLATIONS: unknown[] = ["SQLITE_CONSTRAINT_UNIQUE", "23505"];

function explainClash(error: unknown): never {
  const clash = error instanceof Error && "code" in error && UNIQUE_VIOLATIONS.includes(error.code);
  throw clash ? emailTaken() : error;
}

export const insertUser = (db: Db, user: UserRow) =>
  db.insertInto("users").values(user).execute().catch(explainClash);

type Profile = Pick<UserRow, "name" | "phone" | "photoUrl" | "mode" | "pushToken">;

export const updateUser = (db: Db, id: string, change: Partial<Profile>) =>
  db.updateTable("users").set(change).where("id", "=", id).execute();

/** For what a restore must not undo: a new address or password, a block or a deletion. */
export const updateAccess = (db: Db, id: string, change: Partial<StoredUser>, now: number) =>
  db
    .updateTable("users")
    .set({
      ...change,
      accessChangedAt: sql`case when "accessChangedAt" < ${now}
        then ${now} else "accessChangedAt" + 1 end`,
    })
    .where("id", "=", id)
    .execute()
    .catch(explainClash);
