import { emailField } from "@ride-cargo/core";
import { blockAccount, unblockAccount } from "../actions/accounts/blockAccount";
import { closeAccount, closeBlockedAccount } from "../actions/accounts/closeAccount";
import type { DataContext } from "../actions/context";
import { currentActiveOrders, currentOrder } from "../actions/orders/currentOrder";
import { toAsciiEmail } from "../services/emailAddress";
import { findAccountByEmail } from "../storage/users";
import { databaseCommand } from "./command";

async function accountOf({ db }: DataContext, typed: string) {
  const email = emailField.safeParse(typed).data;
  const account = email && (await findAccountByEmail(db, toAsciiEmail(email)));
  if (!account) throw new Error(`No account has the e-mail address ${typed}.`);
  return account;
}

export const block = databaseCommand(async (context, typed) => {
  const { id, email, blockedAt } = await accountOf(context, typed);
  if (blockedAt !== null) throw new Error(`${email} is already blocked.`);
  const { order, job } = await blockAccount(context, id);
  const lines = [`${email} is blocked, and signed out everywhere.`];
  for (const released of [order, job]) {
    if (!released) continue;
    const { reference, status } = await currentOrder(context, released.id);
    lines.push(`Order ${reference} is now ${status}.`);
  }
  return lines;
});

export const unblock = databaseCommand(async (context, typed) => {
  const { id, email, blockedAt } = await accountOf(context, typed);
  if (blockedAt === null) throw new Error(`${email} is not blocked.`);
  await unblockAccount(context, id);
  return [`${email} can sign in again.`];
});

export const deleteOnRequest = databaseCommand(async (context, typed) => {
  const { id, email, blockedAt } = await accountOf(context, typed);
  const { order, job } = await currentActiveOrders(context, id);
  if (order ?? job) {
    throw new Error(`${email} has an active order or job. Wait for its end, or block the account.`);
  }
  await (blockedAt === null ? closeAccount : closeBlockedAccount)(context, id);
  return [`${email} is deleted. A day from now the server erases the rest of its data.`];
});
