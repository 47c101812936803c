import { cp } from "node:fs/promises";
import path from "node:path";

const PUBLIC_FOLDER = ".expo/public";

/** Readies the dev entry for Expo's CLI, and resolves to the options that runExpo needs for it. */
export async function prepareExpoProject(env) {
  const cwd = import.meta.dirname;
  // Expo refuses a public folder that lies outside the project.
  await cp(path.join(cwd, "../frontend/public"), path.join(cwd, PUBLIC_FOLDER), {
    recursive: true,
  });
  return { cwd, env: { EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER, ...env } };
}
