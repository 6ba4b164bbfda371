/** Bundles what tests start in a process or a thread, which takes seconds each time from source. */
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import type { TestProject } from "vitest/node";
import { bundleServer, DEPENDENCIES } from "../../../../scripts/build/bundleServer";
import { DIST } from "../../../../scripts/support/paths";

const PROGRAMS = [
  "serveStraight.ts",
  "serveStandIn.ts",
  "../../src/commands/main.ts",
  "../../src/commands/cli.ts",
  "../faults/dieWhileMigrating.ts",
  "../geo/support/child.ts",
];

/** Hundreds of small modules, which would be a third of each program's start. */
const INLINED = ["kysely", "zod", "fastify-type-provider-zod"];
const EXTERNAL = [...DEPENDENCIES.filter((name) => !INLINED.includes(name)), "@fastify/error"];

export default async function setup(project: TestProject) {
  // Inside the project, where the dependencies can be found.
  await mkdir(DIST, { recursive: true });
  const folder = await mkdtemp(join(DIST, ".tests-"));
  const programs = PROGRAMS.map((path) => join(import.meta.dirname, path));
  await bundleServer(programs, folder, EXTERNAL);
  project.onTestsRerun(() => bundleServer(programs, folder, EXTERNAL));
  project.provide("bundles", folder);
  return () => rm(folder, { recursive: true });
}
