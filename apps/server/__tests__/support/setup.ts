/** Runs before each test file. A server that a test spawns has neither of the two savings. */
import { afterAll, vi } from "vitest";
import { cleanUpAfterFile } from "./afterFile";
import { bundled } from "./bundled";

afterAll(cleanUpAfterFile);

// A thread or a process runs its worker's bundle, as in a release.
vi.mock(import("../../src/services/workerFile"), () => ({
  workerFile: (worker) => bundled(worker.pathname + ".ts"),
}));

// Real Argon2 at its lowest cost, since nearly every test registers several accounts.
vi.mock(import("@node-rs/argon2"), async (importOriginal) => {
  const library = await importOriginal();
  const hash: typeof library.hash = (password, options) =>
    library.hash(password, { memoryCost: 8, timeCost: 1, ...options });
  return { ...library, hash };
});
