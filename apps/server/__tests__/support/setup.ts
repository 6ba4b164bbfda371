/** Runs before each test file. */
import { afterAll, vi } from "vitest";
import { cleanUpAfterFile } from "./afterFile";
import { bundled } from "./bundled";

afterAll(cleanUpAfterFile);

// A thread or a process runs its worker's bundle, as in a release.
vi.mock(import("../../src/services/workerFile"), () => ({
  workerFile: (worker) => bundled(worker.pathname + ".ts"),
}));

vi.mock("@node-rs/argon2", () => import("./cheapArgon2"));
