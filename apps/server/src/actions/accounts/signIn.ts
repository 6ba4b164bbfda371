import type { ParsedCall, Session } from "@ride-cargo/core";
import { accountBlocked, Refusal } from "../../refusal";
import { toAsciiEmail } from "../../services/emailAddress";
import { findAccountByEmail, lockAccount } from "../../storage/users";
import { checkPassword, type Sender } from "./checkPassword";
import type { Context } from "../context";
import { readAccount } from "./readAccount";
import { openSession } from "./sessions";

export async function signIn(
  context: Context,
  credentials: ParsedCall<"signIn">["body"],
  sender: Sender,
): Promise<Session> {
  const email = toAsciiEmail(credentials.email);
  const account = await findAccountByEmail(context.db, email);
  const right = await checkPassword(context, account ?? { email }, credentials.password, sender);
  if (!account || !right) throw new Refusal("wrong_credentials");
  if (account.blockedAt !== null) throw accountBlocked(context.settings.supportContact);

  const token = await context.db.transaction().execute(async (trx) => {
    // A reset during the check signed out every device, and that includes this one.
    const { passwordHash } = await lockAccount(trx, account.id);
    if (passwordHash !== account.passwordHash) throw new Refusal("wrong_credentials");
    return openSession(trx, account.id, context.clock.now());
  });
  return { token, user: await readAccount(context, account.id) };
}
