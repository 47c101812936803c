import { copyFile, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { generateSW } from "workbox-build";

const REGISTRATION = "registerServiceWorker.js";

// Metro names a chunk after its file, so this finds those of src/i18n/languages.
const LANGUAGE_CHUNK = /\/[a-z]{2}-[0-9a-f]{32}\.js$/;

const withoutLanguages = (files) => ({
  manifest: files.filter(({ url }) => !LANGUAGE_CHUNK.test(url)),
});

async function addRegistration(folder) {
  await copyFile(new URL(REGISTRATION, import.meta.url), path.join(folder, REGISTRATION));
  const page = path.join(folder, "index.html");
  const script = `<script src="/${REGISTRATION}" defer></script>`;
  await writeFile(page, (await readFile(page, "utf8")).replace("</body>", `${script}\n</body>`));
}

/** Lets the app in `folder` start offline. Of its languages, only those in use are kept. */
export async function addServiceWorker(folder) {
  await addRegistration(folder);
  await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: ["**/*.map", "metadata.json"],
    manifestTransforms: [withoutLanguages],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // Lets the worker take these from the browser's cache, and not download them a second time.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    runtimeCaching: [
      {
        urlPattern: LANGUAGE_CHUNK,
        handler: "CacheFirst",
        options: { cacheName: "languages", expiration: { maxEntries: 30 } },
      },
    ],
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(folder, "sw.js"),
  });
}
