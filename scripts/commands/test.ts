import { stat } from "node:fs/promises";
import { join } from "node:path";
import { glob } from "tinyglobby";
import { buildPhoneBundle, buildWeb } from "../build/app";
import { buildServer } from "../build/server";
import { provideChromium } from "../checks/chromium";
import { checkPackedFiles } from "../checks/packaged";
import { withPostgres } from "../checks/postgres";
import { runSteps } from "../checks/runSteps";
import { jest, playwright, vitest } from "../checks/suites";
import { ensureCompiled } from "../support/nativeModules";
import { ROOT } from "../support/paths";
import { extraArguments, run, start } from "../support/processes";

const ANDROID_LIMIT_MB = 6;

async function checkTypes() {
  const projects = await glob("**/tsconfig.json", {
    cwd: ROOT,
    ignore: ["**/node_modules", "dist", "data"],
  });
  const codes = await Promise.all(projects.map((project) => start("tsc", ["-p", project]).ended));
  const failed = codes.filter((code) => code !== 0).length;
  return { passed: projects.length - failed, failed };
}

async function weighBundle(platform: "ios" | "android", limitMb = Infinity) {
  const cwd = await buildPhoneBundle(platform);
  const [bundle] = await glob(`_expo/static/js/${platform}/index-*`, { cwd, absolute: true });
  if (!bundle) throw new Error(`${cwd} holds no bundle.`);
  const megabytes = (await stat(bundle)).size / 1e6;
  const note = `${megabytes.toFixed(2)} MB`;
  if (megabytes >= limitMb) throw new Error(`The bundle is ${note}: keep it under ${limitMb} MB.`);
  return { passed: 1, failed: 0, note };
}

const testServer = () =>
  withPostgres(async (url) => ({
    ...(await vitest(join(ROOT, "apps/server"), { TEST_DATABASE_URL: url })),
    note: url
      ? "on SQLite and PostgreSQL"
      : "skipped the PostgreSQL tests: install PostgreSQL or set TEST_DATABASE_URL",
  }));

async function testInBrowser() {
  const chromium = await provideChromium();
  await buildServer();
  await buildWeb();
  return playwright(chromium);
}

process.exitCode = await runSteps(
  {
    compile: ensureCompiled,
    lint: () => run("eslint", [".", "--max-warnings=0"]),
    format: () => run("prettier", ["--check", "."]),
    types: checkTypes,
    core: () => jest("packages/core"),
    server: testServer,
    app: () => jest("apps/mobile"),
    scripts: () => vitest(join(ROOT, "scripts")),
    android: () => weighBundle("android", ANDROID_LIMIT_MB),
    ios: () => weighBundle("ios"),
    e2e: testInBrowser,
    package: checkPackedFiles,
  },
  extraArguments,
);
