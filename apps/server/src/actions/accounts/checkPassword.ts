import { ACCOUNT_RATES } from "../../limits";
import { Refusal } from "../../refusal";
import { passwordMatches } from "../../services/passwords";
import { digest } from "../../services/secrets";
import { addAttempt, countAttempts } from "../../storage/attempts";
import type { Context } from "../context";

/** Whether the password is right. Wrong ones count against the address, known or not. */
export async function checkPassword(
  { db, clock, settings }: Context,
  email: string,
  storedHash: string | undefined,
  password: string,
) {
  if (!settings.rateLimits) return passwordMatches(storedHash, password);
  const { max, windowMs } = ACCOUNT_RATES.wrongPassword;
  const key = digest(`wrongPassword ${email}`);
  const refuseAfter = (earlierFailures: number) => {
    if (earlierFailures >= max) throw new Refusal("rate_limited", { retryAfterMs: windowMs });
  };

  refuseAfter(await countAttempts(db, key, clock.now()));
  const right = await passwordMatches(storedHash, password);
  // Again, so that guesses sent all at once learn no more than guesses sent in turn.
  refuseAfter(
    right
      ? await countAttempts(db, key, clock.now())
      : (await addAttempt(db, key, clock.now(), windowMs)) - 1,
  );
  return right;
}
