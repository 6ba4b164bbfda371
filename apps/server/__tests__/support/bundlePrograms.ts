import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import type { TestProject } from "vitest/node";
import { DIST } from "../../../../scripts/support/paths";
import { bundleForTests } from "./bundleForTests";

const PROGRAMS = [
  "serveStraight.ts",
  "serveStandIn.ts",
  "../../src/commands/main.ts",
  "../../src/commands/cli.ts",
  "../faults/dieWhileMigrating.ts",
  "../geo/support/child.ts",
];

export default async function setup(project: TestProject) {
  // Inside the project, where the dependencies can be found.
  await mkdir(DIST, { recursive: true });
  const folder = await mkdtemp(join(DIST, ".tests-"));
  await bundleForTests(PROGRAMS, folder);
  project.onTestsRerun(() => bundleForTests(PROGRAMS, folder));
  project.provide("bundles", folder);
  return () => rm(folder, { recursive: true });
}
