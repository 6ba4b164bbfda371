import { defineConfig } from "vitest/config";

const postgres = process.env.TEST_DATABASE_URL;

const common = {
  // Generous: many tests build a region or two, which takes a while on a busy machine.
  testTimeout: 120_000,
  hookTimeout: 120_000,
  setupFiles: ["__tests__/support/setup.ts"],
  // Files share their processes: loading the server takes longer than most of them run.
  isolate: false,
  unstubEnvs: true,
};

const SAME_ON_ANY_DATABASE = [
  "__tests__/{geo,demo}/**",
  "__tests__/{backup,certificate,closureDates,gzip,http,mail,map,matchIndex}.test.ts",
  "__tests__/{reconnecting,restore,running,settings,uploads}.test.ts",
  "__tests__/faults/{postgresRestart,rates}.test.ts",
];

const onSqlite = { name: "sqlite", include: ["__tests__/**/*.test.ts"] };

const onPostgres = {
  ...onSqlite,
  name: "postgres",
  exclude: SAME_ON_ANY_DATABASE,
  env: { POSTGRES_UNDER_TEST: postgres },
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    globalSetup: "__tests__/support/bundlePrograms.ts",
    projects: [onSqlite, ...(postgres ? [onPostgres] : [])].map((test) => ({
      test: { ...common, ...test },
    })),
  },
});
