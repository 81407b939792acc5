import { defineConfig } from "@playwright/test";
import { installedBrowser } from "./tests/journeys/support/browser";

export default defineConfig({
  testDir: "tests/journeys",
  testMatch: "*.spec.ts",
  globalSetup: "./tests/journeys/support/prepare.ts",
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The report names a journey that needed its second try as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    // It would hide requests from `page.route`. The journeys that need it allow it.
    serviceWorkers: "block",
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: installedBrowser(), args: ["--use-fake-device-for-media-stream"] },
  },
});
