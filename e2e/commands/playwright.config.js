import { defineConfig } from "@playwright/test";

import tests from "../playwright.config.js";

// These bundle the whole app several times over, so .ci/run runs them and `npm test` does not.
export default defineConfig(tests, {
  testDir: ".",
  globalSetup: undefined,
  workers: 1,
  timeout: 900_000,
  expect: { timeout: 120_000 },
});
