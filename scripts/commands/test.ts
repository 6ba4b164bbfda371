import { buildWeb } from "../build/app";
import { buildServer } from "../build/server";
import { provideChromium } from "../checks/chromium";
import { checkPackedFiles } from "../checks/packaged";
import { android, ios } from "../checks/phoneBundles";
import { withPostgres } from "../checks/postgres";
import { runSteps } from "../checks/runSteps";
import { format, lint, types } from "../checks/source";
import { jest, playwright, vitest } from "../checks/suites";
import { ensureCompiled } from "../support/nativeModules";
import { extraArguments } from "../support/processes";

const testServer = () =>
  withPostgres(async (url) => ({
    ...(await vitest("apps/server", [], { TEST_DATABASE_URL: url })),
    note: url
      ? "on SQLite and PostgreSQL"
      : "skipped the PostgreSQL tests: install PostgreSQL or set TEST_DATABASE_URL",
  }));

async function testInBrowser() {
  const chromium = await provideChromium();
  await buildWeb();
  await buildServer();
  return playwright(chromium);
}

// The longest first, so that no core is left idle at the end.
process.exitCode = await runSteps(
  {
    e2e: testInBrowser,
    server: () => ensureCompiled().then(testServer),
    lint,
    app: () => ensureCompiled().then(() => jest("apps/mobile")),
    android,
    scripts: () => ensureCompiled().then(() => vitest("scripts")),
    ios,
    package: () => ensureCompiled().then(checkPackedFiles),
    format,
    types,
    core: () => jest("packages/core"),
  },
  extraArguments,
);
