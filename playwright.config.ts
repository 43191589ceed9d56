import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "test",
  testMatch: "{browser,build}/*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    // Metric with a 12-hour clock, and far from every place in the tests.
    locale: "en-AU",
    timezoneId: "Pacific/Auckland",
  },
});
