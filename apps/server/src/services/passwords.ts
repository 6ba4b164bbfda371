import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in whether "é" is one character or two.
const normalised = (password: string) => password.normalize("NFKC");

export const hashPassword = (password: string) => hash(normalised(password));

/** Takes as long without a stored hash as with one, so the time doesn't tell who has an account. */
export async function passwordMatches(stored: string | undefined, password: string) {
  if (stored) return verify(stored, normalised(password));
  await hashPassword(password);
  return false;
}
