import { join } from "node:path";
import { bundleServer, DEPENDENCIES } from "../../../../scripts/build/bundleServer";

/** Hundreds of small modules, which would be a third of each program's start. */
const INLINED = ["kysely", "zod", "fastify-type-provider-zod"];

const QUICKER = {
  external: [...DEPENDENCIES.filter((name) => !INLINED.includes(name)), "@fastify/error"],
  alias: { "@node-rs/argon2": join(import.meta.dirname, "cheapArgon2.ts") },
};

/** For what tests start in a process or a thread, which takes seconds each time from source. */
export const bundleForTests = (programs: string[], folder: string) =>
  bundleServer(
    programs.map((path) => join(import.meta.dirname, path)),
    folder,
    QUICKER,
  );
