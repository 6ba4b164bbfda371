/** Two savings within a test's own process. A server that a test spawns has neither. */
import { vi } from "vitest";
import { bundled } from "./bundled";

// A thread runs its worker's bundle, as in a release.
vi.mock(import("piscina"), async (importOriginal) => {
  const library = await importOriginal();
  class Piscina extends library.Piscina {
    constructor({ filename, ...options }) {
      super({ ...options, filename: bundled(filename) });
    }
  }
  return { ...library, Piscina };
});

// Real Argon2 at its lowest cost, since nearly every test registers several accounts.
vi.mock(import("@node-rs/argon2"), async (importOriginal) => {
  const library = await importOriginal();
  const hash: typeof library.hash = (password, options) =>
    library.hash(password, { memoryCost: 8, timeCost: 1, ...options });
  return { ...library, hash };
});
