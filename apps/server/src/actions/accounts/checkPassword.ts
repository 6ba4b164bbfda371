import { WRONG_PASSWORDS } from "../../limits";
import { tooManyTries } from "../../refusal";
import { hashPassword, passwordMatches } from "../../services/passwords";
import { digest } from "../../services/secrets";
import { addAttempt, findAttempts } from "../../storage/attempts";
import type { Account } from "../../storage/users";
import type { Context } from "../context";

/** Who sent a request that holds a password. */
export interface Sender {
  /** The network address. */
  address: string;
  /** The request's Idempotency-Key. */
  key?: string;
}

function countersOf(email: string, { address }: Sender) {
  return WRONG_PASSWORDS.map(({ from, max, windowMs }) => {
    const key = digest(`wrongPassword ${email} ${windowMs} ${from === "all" ? from : address}`);
    return { key, emailHash: digest(email), max, windowMs };
  });
}

/** Whether the password is right. Wrong ones count against the e-mail address, known or not. */
export async function checkPassword(
  { db, clock, settings }: Context,
  { email, passwordHash }: { email: string; passwordHash?: string },
  password: string,
  sender: Sender,
) {
  const counters = settings.rateLimits ? countersOf(email, sender) : [];

  async function refuseIfUsedUp() {
    let waitMs = 0;
    for (const counter of counters) {
      const now = clock.now();
      const attempts = await findAttempts(db, counter, now);
      if (attempts && attempts.count >= counter.max)
        waitMs = Math.max(waitMs, attempts.endsAt - now);
    }
    if (waitMs > 0) throw tooManyTries(waitMs);
  }

  /** Stops at the first limit passed, so one address can't use up the limit of all. */
  async function countWrongTry() {
    for (const counter of counters) {
      const now = clock.now();
      const { count, endsAt } = await addAttempt(db, counter, now);
      if (count > counter.max) throw tooManyTries(endsAt - now);
    }
  }

  await refuseIfUsedUp();
  const right = await passwordMatches(passwordHash, password);
  // Again, so that guesses sent all at once learn no more than guesses sent in turn.
  await (right ? refuseIfUsedUp() : countWrongTry());
  return right;
}

/** What an account keeps of a new password, and of the request that set it. */
export const toStoredPassword = async (password: string, { key }: Sender) => ({
  passwordHash: await hashPassword(password),
  passwordRequestHash: key ? digest(key) : null,
});

/** Whether this very request has already set the password, and its reply was lost. */
export async function isPasswordRetry(
  context: Context,
  account: Account | undefined,
  password: string,
  sender: Sender,
) {
  if (!sender.key || account?.passwordRequestHash !== digest(sender.key)) return false;
  return checkPassword(context, account, password, sender);
}
