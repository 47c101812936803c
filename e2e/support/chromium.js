import which from "which";

// The headless shell comes first because it opens a page with far less work.
const USUAL_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function findChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new Error("Chromium was not found: put it on PATH, or set CHROMIUM_PATH to it.");
  return found;
}
