import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { ROOT } from "../support/paths";
import { start } from "../support/processes";
import { inScratch } from "../support/scratch";

export interface Tally {
  passed: number;
  failed: number;
  /** Something that the summary must not leave out. */
  note?: string;
}

/** Vitest writes Jest's format. */
const reportSchema = z.union([
  z
    .object({ numPassedTests: z.number(), numFailedTests: z.number() })
    .transform((jest) => ({ passed: jest.numPassedTests, failed: jest.numFailedTests })),
  z
    .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
    .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected })),
]);

/** Counts from the runner's report. One that fails with no failed test counts as a failure. */
export const countTests = (runner: (reportFile: string) => Promise<number>) =>
  inScratch(async (folder): Promise<Tally> => {
    const file = join(folder, "report.json");
    const code = await runner(file);
    if (!existsSync(file)) return { passed: 0, failed: 1 };
    const { passed, failed } = reportSchema.parse(JSON.parse(await readFile(file, "utf8")));
    return { passed, failed: Math.max(failed, code === 0 ? 0 : 1) };
  });

// Whatever this shell has: under "production", React has no `act`.
const TESTING = { NODE_ENV: "test" };

export const jest = (workspace: string, ...options: string[]) =>
  countTests((file) => {
    const args = ["test", "-w", workspace, "--", "--json", `--outputFile=${file}`, ...options];
    return start("npm", args, { env: TESTING, detached: true }).ended;
  });

export const vitest = (folder: string, files: string[] = [], env?: NodeJS.ProcessEnv) =>
  countTests((file) => {
    const reporters = ["--reporter=default", "--reporter=json", `--outputFile.json=${file}`];
    return start("vitest", ["run", ...files, ...reporters], {
      cwd: join(ROOT, folder),
      env: { ...TESTING, ...env },
    }).ended;
  });

export const playwright = (chromiumPath: string) =>
  countTests((file) => {
    const env = { CHROMIUM_PATH: chromiumPath, PLAYWRIGHT_JSON_OUTPUT_FILE: file };
    return start("playwright", ["test", "-c", "e2e", "--reporter=list,json"], { env }).ended;
  });
