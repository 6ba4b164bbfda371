import { setTimeout as pause } from "node:timers/promises";
import { MINUTE_MS, type ParsedCall } from "@ride-cargo/core";
import { RESET_CODE, RESET_MAILS } from "../../limits";
import { accountBlocked, invalidField, Refusal, tooManyTries } from "../../refusal";
import { toAsciiEmail } from "../../services/emailAddress";
import { hashPassword, passwordMatches } from "../../services/passwords";
import { digest, newResetCode } from "../../services/secrets";
import { addAttempt, deleteAttemptsFor } from "../../storage/attempts";
import { deleteResetCode, saveResetCode, spendTry } from "../../storage/resetCodes";
import { findAccountByEmail, lockAccount, updateAccess, type Account } from "../../storage/users";
import type { Context } from "../context";
import { isPasswordRetry, toStoredPassword, type Sender } from "./checkPassword";
import { signOutEverywhere } from "./sessions";

/** Covers the moment it takes to start a mail, which is spent only on known addresses. */
const REPLY_AFTER_MS = 100;

const resetMail = (to: string, code: string) => ({
  to,
  subject: "Your Ride Cargo reset code",
  text: [
    `Your code is ${code}`,
    `Enter it in the app within ${RESET_CODE.validMs / MINUTE_MS} minutes to choose a new password.`,
    "If you didn't ask for it, ignore this mail. Your password stays as it is.",
  ].join("\n\n"),
});

async function limitMails({ db, clock, settings }: Context, email: string) {
  if (!settings.rateLimits) return;
  const now = clock.now();
  const counter = { ...RESET_MAILS, key: digest(`resetMail ${email}`), emailHash: digest(email) };
  const { count, endsAt } = await addAttempt(db, counter, now);
  if (count > RESET_MAILS.max) {
    throw tooManyTries(
      endsAt - now,
      "Too many codes were asked for. Use the last one, or ask again",
    );
  }
}

/** Does the same work for an unknown address, and never waits for the mail server. */
export async function mailResetCode(context: Context, typedEmail: string) {
  const { db, clock, mailer } = context;
  if (!mailer) throw new Refusal("mail_unavailable");
  const email = toAsciiEmail(typedEmail);
  await limitMails(context, email);

  const code = newResetCode();
  const account = await findAccountByEmail(db, email);
  await saveResetCode(db, {
    emailHash: digest(email),
    userId: account?.id ?? null,
    codeHash: await hashPassword(code),
    triesLeft: RESET_CODE.tries,
    expiresAt: clock.now() + RESET_CODE.validMs,
  });
  const replyTime = pause(REPLY_AFTER_MS);
  if (account) context.background.run("Sending a reset code", mailer(resetMail(email, code)));
  await replyTime;
}

/** False if the code was used or replaced meanwhile. */
async function redeemCode(
  { db, clock, settings }: Context,
  account: Account,
  codeHash: string,
  newPassword: Awaited<ReturnType<typeof toStoredPassword>>,
) {
  if (account.blockedAt !== null) throw accountBlocked(settings.supportContact);
  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, account.id);
    const unused = await deleteResetCode(trx, account.id, codeHash);
    if (!unused) return false;
    await updateAccess(trx, account.id, newPassword, clock.now());
    await deleteAttemptsFor(trx, digest(account.email));
    await signOutEverywhere(trx, account.id, clock.now());
    return true;
  });
}

export async function resetPassword(
  context: Context,
  { code, password, ...typed }: ParsedCall<"resetPassword">["body"],
  sender: Sender,
) {
  const email = toAsciiEmail(typed.email);
  const issued = await spendTry(context.db, digest(email), context.clock.now());
  const codeHash = issued && issued.triesLeft >= 0 ? issued.codeHash : undefined;
  const right = await passwordMatches(codeHash, code);
  const account = await findAccountByEmail(context.db, email);

  const done =
    right && codeHash && account
      ? await redeemCode(context, account, codeHash, await toStoredPassword(password, sender))
      : await isPasswordRetry(context, account, password, sender);
  if (done) return;
  throw invalidField(
    "code",
    issued && issued.triesLeft <= 0
      ? "Too many wrong codes. Ask for a new one"
      : "That code is wrong or has expired. Check it, or ask for a new one",
  );
}
