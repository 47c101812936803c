import { defineConfig } from "@playwright/test";

import tests from "../../playwright.config.js";

export default defineConfig(tests, {
  testDir: ".",
  testMatch: "pictures.js",
  globalSetup: "../../support/webApp.js",
  timeout: 600_000,
  use: { deviceScaleFactor: 2 },
});
