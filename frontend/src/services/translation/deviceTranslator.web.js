import pTimeout from "p-timeout";

import { TIME_LIMITS } from "./timeLimits";

const AVAILABILITY = { available: "ready", downloadable: "needsPack", downloading: "needsPack" };

const languages = ({ source, target }) => ({ sourceLanguage: source, targetLanguage: target });

async function withModel(pair, task) {
  const model = await globalThis.Translator.create(languages(pair));
  try {
    return await task?.(model);
  } finally {
    model.destroy();
  }
}

/** The browser's own Translator API, which Chrome has on desktops. */
export const deviceTranslator = {
  async availability(pair) {
    if (!globalThis.Translator) return "unavailable";
    const asked = globalThis.Translator.availability(languages(pair));
    return AVAILABILITY[await pTimeout(asked, TIME_LIMITS.check)] ?? "unavailable";
  },

  download: (pair) => pTimeout(withModel(pair), TIME_LIMITS.download),

  translate({ text, ...pair }) {
    const translated = withModel(pair, (model) => model.translate(text));
    return pTimeout(translated, TIME_LIMITS.translation);
  },
};
