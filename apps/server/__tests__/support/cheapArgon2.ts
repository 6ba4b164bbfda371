/** Real Argon2 at its lowest cost, since nearly every test registers several accounts. */
import { createRequire } from "node:module";

// Required, as an import of it leads here.
const library = createRequire(import.meta.url)("@node-rs/argon2");

export const { verify } = library;
export const hash = (password: string) => library.hash(password, { memoryCost: 8, timeCost: 1 });
