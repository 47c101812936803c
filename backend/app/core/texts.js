import { createRequire } from "node:module";
import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import en from "@campfern/common/locales/en/index.js";
import { createInstance } from "i18next";

const require = createRequire(import.meta.url);
const i18n = createInstance();

await i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: DEFAULT_LANGUAGE,
  // Push text is plain, and the mail templates escape for themselves.
  interpolation: { escapeValue: false },
});

/** The `t` function for what the server writes to people: mail and push text. */
export function textsIn(language) {
  if (["de"].includes(language) && !i18n.hasResourceBundle(language, "translation")) {
    const texts = require(`@campfern/common/locales/${language}.json`);
    i18n.addResourceBundle(language, "translation", texts);
  }
  return i18n.getFixedT(language);
}
