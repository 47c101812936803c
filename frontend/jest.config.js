const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// These are published as ES modules, so they join the packages that the preset compiles.
const ALSO_COMPILED = ["@shopify/flash-list", "p-limit", "p-timeout", "yocto-queue"];

// Jest puts each file in __mocks__/ in the place of the package that it is named after.
module.exports = {
  preset: "jest-expo",
  resolver: "react-native-reanimated/jest/resolver",
  globalSetup: "<rootDir>/scripts/makeIconFont.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
  transformIgnorePatterns: transformIgnorePatterns.map(
    (pattern) => `${pattern}(?!${ALSO_COMPILED.join("|")})`,
  ),
  testMatch: ["<rootDir>/src/tests/**/*.test.js"],
  testTimeout: 120_000,
  clearMocks: true,
};
