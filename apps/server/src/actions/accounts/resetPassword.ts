import { setTimeout as pause } from "node:timers/promises";
import { MINUTE_MS, type ParsedCall } from "@ride-cargo/core";
import { ACCOUNT_RATES, RESET_CODE } from "../../limits";
import { invalidField, Refusal } from "../../refusal";
import { hashPassword, passwordMatches } from "../../services/passwords";
import { digest, newResetCode } from "../../services/secrets";
import { addAttempt } from "../../storage/attempts";
import { deleteResetCodesOf, saveResetCode, spendTry } from "../../storage/resetCodes";
import { deleteSessionsOf } from "../../storage/sessions";
import { findAccountByEmail, lockAccount, updateUser } from "../../storage/users";
import type { Context } from "../context";
import { markOffline } from "../tracking/reportPresence";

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
  const { max, windowMs } = ACCOUNT_RATES.resetMail;
  if ((await addAttempt(db, digest(`resetMail ${email}`), clock.now(), windowMs)) > max) {
    const message = `Too many codes were asked for. Use the last one, or wait ${windowMs / MINUTE_MS} minutes`;
    throw new Refusal("rate_limited", { message, retryAfterMs: windowMs });
  }
}

/** Does the same work for an unknown address, and never waits for the mail server. */
export async function mailResetCode(context: Context, email: string) {
  const { db, clock, mailer } = context;
  if (!mailer) throw new Refusal("mail_unavailable");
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

const wrongCode = () =>
  invalidField("code", "That code is wrong or has expired. Check it, or ask for a new one");

export async function resetPassword(
  { db, clock }: Context,
  { email, code, password }: ParsedCall<"resetPassword">["body"],
) {
  const issued = await spendTry(db, digest(email), clock.now());
  const right = await passwordMatches(issued?.codeHash, code);
  if (!right || !issued?.userId) throw wrongCode();

  const { userId } = issued;
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    const unused = await deleteResetCodesOf(trx, userId);
    if (!unused.some(({ codeHash }) => codeHash === issued.codeHash)) throw wrongCode();
    await updateUser(trx, userId, { passwordHash });
    await deleteSessionsOf(trx, userId);
    await markOffline(trx, userId, clock.now());
  });
}
