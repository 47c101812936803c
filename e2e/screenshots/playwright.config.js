import { defineConfig } from "@playwright/test";

import tests from "../playwright.config.js";
import { SIZES } from "../support/sizes.js";

const { folder, size, language, dark } = JSON.parse(process.env.SCREENSHOTS);

export default defineConfig(tests, {
  testDir: ".",
  testMatch: "photograph.js",
  globalSetup: "../support/webApp.js",
  metadata: { folder },
  use: {
    ...SIZES[size],
    language,
    colorScheme: dark ? "dark" : "light",
    deviceScaleFactor: size === "wide" ? 1 : 2,
  },
});
