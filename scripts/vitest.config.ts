import { defineConfig } from "vitest/config";

export default defineConfig({
  cacheDir: "../node_modules/.vite/scripts",
  test: { maxWorkers: 2, testTimeout: 120_000, hookTimeout: 120_000 },
});
