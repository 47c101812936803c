const LANGUAGES_WITH_PACKS = ["de", "en", "es"];
const DOWNLOAD_MS = 1500;

const downloaded = new Set();

function usualAvailability(source) {
  return LANGUAGES_WITH_PACKS.includes(source) ? "needsPack" : "unavailable";
}

/**
 * Stands in for the device's Translator. It translates nothing, and says so. For every language, a
 * test can set `globalThis.fakeTranslator` to "ready", "needsPack", "unavailable" or "failing".
 */
export const fakeTranslator = {
  async availability({ source }) {
    const state = globalThis.fakeTranslator ?? usualAvailability(source);
    return state === "failing" || downloaded.has(source) ? "ready" : state;
  },

  async download({ source }) {
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_MS));
    downloaded.add(source);
  },

  async translate({ text, target }) {
    if (globalThis.fakeTranslator === "failing") throw new Error("The stand-in was set to fail");
    return `[Stand-in for on-device translation into ${target}] ${text}`;
  },
};
