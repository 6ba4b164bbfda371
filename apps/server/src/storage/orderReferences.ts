import { randomInt } from "node:crypto";
import type { Db } from "./tables";

/** No vowels, so that none spells a word, and nothing that looks like 0 or 1. */
const CHARACTERS = "23456789BCDFGHJKMNPQRSTVWXZ";
const LENGTH = 6;

export const newReference = () =>
  Array.from({ length: LENGTH }, () => CHARACTERS[randomInt(CHARACTERS.length)]).join("");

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

export async function unusedReference(db: Db): Promise<string> {
  const reference = newReference();
  return (await findOrderIdByReference(db, reference)) ? unusedReference(db) : reference;
}
