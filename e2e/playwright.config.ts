import { defineConfig } from "@playwright/test";

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  // Generous: they only end a test that has failed, and say nothing about speed.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Software WebGL draws every frame of an animated map on the CPU.
    reducedMotion: "reduce",
    locale: "en-GB",
    timezoneId: "Europe/Stockholm",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        "--enable-unsafe-swiftshader",
        // A request to another host fails its test, and must not leave the machine either.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
});
