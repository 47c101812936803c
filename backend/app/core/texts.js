import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import en from "@campfern/common/locales/en/index.js";
import { createInstance } from "i18next";

const i18n = createInstance();

await i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: DEFAULT_LANGUAGE,
  // Push text is plain, and the mail templates escape for themselves.
  interpolation: { escapeValue: false },
});

/** The `t` function for what the server writes to people: mail and push text. */
export const textsIn = (language) => i18n.getFixedT(language);
