import { defineConfig } from "vitest/config";

const postgres = process.env.TEST_DATABASE_URL;
const common = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  setupFiles: ["__tests__/support/setup.ts"],
};

/** These load native engines or set up their whole process, so each file gets a new one. */
const ISOLATED = ["__tests__/{geo,demo}/**/*.test.ts", "__tests__/faults/postgresRestart.test.ts"];

const SAME_ON_ANY_DATABASE = [
  "__tests__/{backup,certificate,http,mail,map,restore,running,settings}.test.ts",
  "__tests__/faults/rates.test.ts",
];

// The other files share their processes: loading the server takes longer than most of them run.
const onSqlite = {
  name: "sqlite",
  include: ["__tests__/**/*.test.ts"],
  exclude: ISOLATED,
  isolate: false,
};

const onPostgres = {
  ...onSqlite,
  name: "postgres",
  exclude: [...ISOLATED, ...SAME_ON_ANY_DATABASE],
  env: { POSTGRES_UNDER_TEST: postgres },
};

const projects = [
  { name: "isolated", include: ISOLATED },
  onSqlite,
  ...(postgres ? [onPostgres] : []),
];

export default defineConfig({
  test: {
    maxWorkers: 2,
    globalSetup: "__tests__/support/bundlePrograms.ts",
    projects: projects.map((test) => ({ test: { ...common, ...test } })),
  },
});
