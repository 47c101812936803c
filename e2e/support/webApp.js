import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { prepareExpoProject } from "@campfern/dev/expoProject.js";
import { glob } from "tinyglobby";

const ROOT = path.join(import.meta.dirname, "../..");
const SOURCES = ["package-lock.json", "{common,frontend}/**", "dev/*", "dev/app/**"];
const NOT_SOURCES = ["**/{node_modules,dist,generated,tests}/**"];

export const WEB_APP_FOLDER = path.join(ROOT, "e2e/dist");

async function hashSources() {
  const hash = createHash("sha1");
  const files = await glob(SOURCES, { cwd: ROOT, ignore: NOT_SOURCES, absolute: true });
  for (const file of files.sort()) hash.update(file).update(await readFile(file));
  return hash.digest("hex");
}

/** Exports the dev entry, unless the last finished export was of the same sources. */
export default async function exportWebApp() {
  const stamp = path.join(WEB_APP_FOLDER, `.${await hashSources()}`);
  if (existsSync(stamp)) return;
  console.log("Exporting the app…");
  const { exportWeb } = await import("@campfern/frontend/scripts/exportWeb.mjs");
  const project = await prepareExpoProject({ EXPO_PUBLIC_API_URL: "", EXPO_PUBLIC_API_PORT: "" });
  await exportWeb(WEB_APP_FOLDER, { ...project, quick: true });
  await writeFile(stamp, "");
}
