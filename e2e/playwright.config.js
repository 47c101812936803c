import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium.js";
import { SIZES } from "./support/sizes.js";

export default defineConfig({
  testDir: "tests",
  globalSetup: "./support/webApp.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker is a server, a database and a browser.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...SIZES[390],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
