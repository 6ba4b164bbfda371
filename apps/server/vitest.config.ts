import { defineConfig } from "vitest/config";

const postgres = process.env.TEST_DATABASE_URL;
const patient = { testTimeout: 60_000, hookTimeout: 60_000 };

const onSqlite = { name: "sqlite", include: ["__tests__/**/*.test.ts"], ...patient };

const onPostgres = {
  name: "postgres",
  include: onSqlite.include,
  exclude: ["__tests__/{geo,demo}/**"],
  env: { POSTGRES_UNDER_TEST: postgres },
  ...patient,
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: (postgres ? [onSqlite, onPostgres] : [onSqlite]).map((test) => ({ test })),
  },
});
