/** The checks that read the code without running it. */
import { join } from "node:path";
import { ROOT } from "../support/paths";
import { run, start } from "../support/processes";

function tally(exitCodes: number[]) {
  const passed = exitCodes.filter((code) => code === 0).length;
  return { passed, failed: exitCodes.length - passed };
}

/** Side by side, as ESLint's own threads would each work out the types of both. */
const HALVES = [["apps/mobile"], [".", "--ignore-pattern=apps/mobile"]];

export const lint = () =>
  Promise.all(HALVES.map((half) => start("eslint", [...half, "--max-warnings=0"]).ended)).then(
    tally,
  );

export const format = () => run("prettier", ["--check", "--cache", "."]);

/** TypeScript 7, several times faster than the 6 that ESLint and Expo need. Both offer a `tsc`. */
const TSC = join(ROOT, "node_modules/@typescript/native/bin/tsc");

/** The root's project takes in the server's and the demo's, which have the same options. */
const PROJECTS = [".", "packages/core", "apps/mobile", "e2e"];

export async function types() {
  const codes = [];
  for (const project of PROJECTS)
    codes.push(await start(TSC, ["-p", project, "--singleThreaded"]).ended);
  return tally(codes);
}
