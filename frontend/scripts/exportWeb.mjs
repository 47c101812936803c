import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { glob } from "tinyglobby";

import { addServiceWorker } from "./addServiceWorker.mjs";
import { runExpo } from "./runExpo.mjs";

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1", EXPO_UNSTABLE_TREE_SHAKING: "1" };

async function precompress(file, quick) {
  const bytes = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quick ? 1 : 11 };
  await writeFile(`${file}.br`, await brotli(bytes, { params }));
  await writeFile(`${file}.gz`, await gzip(bytes, { level: quick ? 1 : 9 }));
}

/**
 * Exports an Expo project's web app into `folder`, ready for the server: with a service worker,
 * and compressed ahead of time. `quick` saves time at the cost of size. Other options are runExpo's.
 */
export async function exportWeb(folder, { quick = false, env, ...options }) {
  const words = ["export", "--platform", "web", "--output-dir", folder];
  await runExpo(quick ? [...words, "--no-minify"] : words, {
    ...options,
    env: { ...TREE_SHAKING, ...env },
  });
  await addServiceWorker(folder);
  const files = await glob("**/*.{css,html,ico,js,json,svg,ttf}", { cwd: folder, absolute: true });
  await Promise.all(files.map((file) => precompress(file, quick)));
}
