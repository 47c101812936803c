import { defineConfig } from "@playwright/test";

import tests from "../playwright.config.js";

const { looks, language, scheme, largeText, scale } = JSON.parse(process.env.SCREENSHOTS);

export default defineConfig(tests, {
  testDir: ".",
  testMatch: "photograph.js",
  globalSetup: "../support/webApp.js",
  reporter: "dot",
  metadata: { looks, largeText },
  use: {
    viewport: looks[0].viewport,
    language,
    colorScheme: scheme,
    deviceScaleFactor: Number(scale),
  },
});
