import { phoneProblem, type Me, type ProfileChange } from "@ride-cargo/core";
import { invalidField, noVehicle } from "../../refusal";
import { hashPassword } from "../../services/passwords";
import { markForReview } from "../../storage/photos";
import { deleteResetCodesOf } from "../../storage/resetCodes";
import { deleteSessionsOf } from "../../storage/sessions";
import { getAccount, lockAccount, updateUser } from "../../storage/users";
import { checkPassword } from "./checkPassword";
import type { Context } from "../context";
import { attachPhoto } from "../photos";
import { readAccount } from "./readAccount";
import type { Caller } from "./sessions";

const wrongPassword = () => invalidField("currentPassword", "That isn't your current password");

/** Gives the hash that the password was checked against. */
async function confirmPassword(context: Context, userId: string, password: string) {
  const { email, passwordHash } = await getAccount(context.db, userId);
  if (!(await checkPassword(context, email, passwordHash, password))) throw wrongPassword();
  return passwordHash;
}

export async function changeAccount(
  context: Context,
  caller: Caller,
  { password, currentPassword, ...change }: ProfileChange,
): Promise<Me> {
  if (change.mode === "provider" && !caller.vehicle) throw noVehicle();
  const confirmed = currentPassword && (await confirmPassword(context, caller.id, currentPassword));
  const newHash = password && (await hashPassword(password));

  await context.db.transaction().execute(async (trx) => {
    const before = await lockAccount(trx, caller.id);
    if (confirmed && confirmed !== before.passwordHash) throw wrongPassword();
    const badPhone = change.phone && change.phone !== before.phone && phoneProblem(change.phone);
    if (badPhone) throw invalidField("phone", badPhone);
    await updateUser(trx, caller.id, { ...change, passwordHash: newHash ?? before.passwordHash });
    if (change.photoUrl && change.photoUrl !== before.photoUrl) {
      await attachPhoto(trx, caller.id, change.photoUrl);
      await markForReview(trx, before.photoUrl, context.clock.now());
    }
    if (change.email || password) await deleteResetCodesOf(trx, caller.id);
    if (password) await deleteSessionsOf(trx, caller.id, caller.tokenHash);
  });
  return readAccount(context, caller.id);
}
