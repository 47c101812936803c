const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Jest puts each file in __mocks__/ in the place of the package that it is named after.
module.exports = {
  preset: "jest-expo",
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
  // FlashList is published as ES modules, so it joins the packages that the preset compiles.
  transformIgnorePatterns: transformIgnorePatterns.map(
    (pattern) => `${pattern}(?!@shopify/flash-list)`,
  ),
  testMatch: ["<rootDir>/src/tests/**/*.test.js"],
  testTimeout: 120_000,
  clearMocks: true,
};
