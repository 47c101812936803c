import "intl-pluralrules";

import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import english from "@campfern/common/locales/en/index.js";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { [DEFAULT_LANGUAGE]: { translation: english } },
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export default i18next;
