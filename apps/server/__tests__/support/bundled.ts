import { basename, join } from "node:path";
import { inject } from "vitest";

declare module "vitest" {
  interface ProvidedContext {
    bundles: string;
  }
}

/** The bundle of a worker, or of a program that bundlePrograms.ts lists. */
export const bundled = (source: string) =>
  join(inject("bundles"), basename(source).replace(/\..*/, ".js"));
