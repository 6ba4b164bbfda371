import type { ParsedCall, Session } from "@ride-cargo/core";
import { toAsciiEmail } from "../../services/emailAddress";
import { hashPassword } from "../../services/passwords";
import { newId } from "../../services/secrets";
import { insertUser } from "../../storage/users";
import type { Context } from "../context";
import { attachPhoto } from "../photos";
import { readAccount } from "./readAccount";
import { openSession } from "./sessions";

export async function register(
  context: Context,
  { password, ...profile }: ParsedCall<"register">["body"],
): Promise<Session> {
  const id = newId();
  const passwordHash = await hashPassword(password);
  const now = context.clock.now();
  const token = await context.db.transaction().execute(async (trx) => {
    await insertUser(trx, {
      ...profile,
      id,
      email: toAsciiEmail(profile.email),
      passwordHash,
      mode: "customer",
      ratingSum: 0,
      ratingCount: 0,
      pushToken: null,
      createdAt: now,
      deletionRequestedAt: null,
      erasedAt: null,
    });
    await attachPhoto(trx, id, profile.photoUrl);
    return openSession(trx, id, now);
  });
  return { token, user: await readAccount(context, id) };
}
