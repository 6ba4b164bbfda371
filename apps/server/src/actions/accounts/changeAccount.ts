import { phoneProblem, type Me, type ProfileChange } from "@ride-cargo/core";
import { invalidField, noVehicle } from "../../refusal";
import { toAsciiEmail } from "../../services/emailAddress";
import { markForReview } from "../../storage/photos";
import { deleteResetCodesOf } from "../../storage/resetCodes";
import { deleteSessionsOf } from "../../storage/sessions";
import { getAccount, lockAccount, updateAccess, updateUser } from "../../storage/users";
import { checkPassword, isPasswordRetry, toStoredPassword, type Sender } from "./checkPassword";
import type { Context } from "../context";
import { attachPhoto } from "../photos";
import { readAccount } from "./readAccount";
import type { Caller } from "./sessions";

const wrongPassword = () => invalidField("currentPassword", "That isn't your current password");

/** Gives the hash that the password was checked against, and whether the new one is already set. */
async function confirmPassword(
  context: Context,
  caller: Caller,
  { password, currentPassword }: ProfileChange,
  sender: Sender,
) {
  if (!currentPassword) return null;
  const account = await getAccount(context.db, caller.id);
  const isRetry = password && (await isPasswordRetry(context, account, password, sender));
  const right = isRetry || (await checkPassword(context, account, currentPassword, sender));
  if (!right) throw wrongPassword();
  return { hash: account.passwordHash, isRetry };
}

export async function changeAccount(
  context: Context,
  caller: Caller,
  { email: typedEmail, password, currentPassword, ...change }: ProfileChange,
  sender: Sender,
): Promise<Me> {
  if (change.mode === "provider" && !caller.vehicle) throw noVehicle();
  const email = typedEmail && toAsciiEmail(typedEmail);
  const confirmed = await confirmPassword(context, caller, { password, currentPassword }, sender);
  const newPassword =
    password && !confirmed?.isRetry ? await toStoredPassword(password, sender) : null;

  await context.db.transaction().execute(async (trx) => {
    const before = await lockAccount(trx, caller.id);
    if (confirmed && confirmed.hash !== before.passwordHash) throw wrongPassword();
    const badPhone = change.phone && change.phone !== before.phone && phoneProblem(change.phone);
    if (badPhone) throw invalidField("phone", badPhone);
    if (email || newPassword) {
      await updateAccess(trx, caller.id, { email, ...newPassword }, context.clock.now());
      await deleteResetCodesOf(trx, caller.id);
    }
    if (Object.keys(change).length > 0) await updateUser(trx, caller.id, change);
    if (change.photoUrl && change.photoUrl !== before.photoUrl) {
      await attachPhoto(trx, caller.id, change.photoUrl);
      await markForReview(trx, before.photoUrl, context.clock.now());
    }
    if (newPassword) await deleteSessionsOf(trx, caller.id, caller.tokenHash);
  });
  return readAccount(context, caller.id);
}
