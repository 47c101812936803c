import { createRequire } from "node:module";
import { createInstance } from "i18next";

const require = createRequire(import.meta.url);
const i18n = createInstance();

// Push text is plain, and the mail templates escape for themselves.
await i18n.init({ interpolation: { escapeValue: false } });

/** The `t` function for what the server writes to people: mail and push text. */
export function textsIn(language) {
  if (!i18n.hasResourceBundle(language, "translation")) {
    const texts = require(`@campfern/common/locales/${language}.json`);
    i18n.addResourceBundle(language, "translation", texts);
  }
  return i18n.getFixedT(language);
}
