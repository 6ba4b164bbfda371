import { randomBytes, randomInt } from "node:crypto";
import type { Db } from "./tables";

/** No vowels, so that none spells a word, and nothing that looks like 0 or 1. */
const CHARACTERS = "23456789BCDFGHJKMNPQRSTVWXZ";
const LENGTH = 6;

/**
 * The id begins with the reference, so that a provider's list, which carries fifty of each, pays for
 * those random characters once. It is no secret: every read checks who is asking.
 */
export function newIdAndReference() {
  const pick = () => CHARACTERS[randomInt(CHARACTERS.length)];
  const reference = Array.from({ length: LENGTH }, pick).join("");
  return { id: reference + randomBytes(3).toString("base64url"), reference };
}

/** Takes it as someone wrote it down: in either case, with any spaces or punctuation. */
export async function findOrderIdByReference(db: Db, typed: string) {
  const reference = typed
    .normalize("NFKC")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toUpperCase();
  const order = await db
    .selectFrom("orders")
    .select("id")
    .where("reference", "=", reference)
    .executeTakeFirst();
  return order?.id;
}
