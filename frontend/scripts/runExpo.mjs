import { createRequire } from "node:module";
import { execa } from "execa";

const { resolve } = createRequire(import.meta.url);

// Metro and Expo's CLI call Promise.withResolvers, which Node 20 lacks.
const NODE_FLAGS = ["--require", resolve("core-js/actual/promise/with-resolvers")];

const EXPO_SETTINGS = {
  // No version check, account look-up or report, so that it works the same without internet.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** Runs Expo's CLI on the project in `cwd`. The options and the result are execa's. */
export const runExpo = (words, { env, ...options }) =>
  execa(process.execPath, [...NODE_FLAGS, resolve("expo/bin/cli"), ...words], {
    ...options,
    env: { ...EXPO_SETTINGS, ...env },
  });
