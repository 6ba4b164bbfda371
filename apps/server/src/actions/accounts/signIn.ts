import type { ParsedCall, Session } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import { findAccountByEmail, lockAccount } from "../../storage/users";
import { checkPassword } from "./checkPassword";
import type { Context } from "../context";
import { readAccount } from "./readAccount";
import { openSession } from "./sessions";

export async function signIn(
  context: Context,
  { email, password }: ParsedCall<"signIn">["body"],
): Promise<Session> {
  const account = await findAccountByEmail(context.db, email);
  const right = await checkPassword(context, email, account?.passwordHash, password);
  if (!account || !right) throw new Refusal("wrong_credentials");

  const token = await context.db.transaction().execute(async (trx) => {
    // A reset during the check signed out every device, and that includes this one.
    const { passwordHash } = await lockAccount(trx, account.id);
    if (passwordHash !== account.passwordHash) throw new Refusal("wrong_credentials");
    return openSession(trx, account.id, context.clock.now());
  });
  return { token, user: await readAccount(context, account.id) };
}
