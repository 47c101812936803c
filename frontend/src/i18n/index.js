import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import english from "@campfern/common/locales/en.json";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";

import { addCountryNames } from "./countries";
import { addDateLocale } from "./dateLocales";
import { LANGUAGE_LOADERS } from "./loaders";

// Hermes has no Intl.PluralRules. Browsers do, and Expo leaves this line out of their bundle.
if (Platform.OS !== "web") require("intl-pluralrules");

i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { [DEFAULT_LANGUAGE]: { translation: english } },
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

async function loadLanguage(language) {
  const { texts, countryNames, dateLocale } = await LANGUAGE_LOADERS[language]();
  i18next.addResourceBundle(language, "translation", texts);
  addCountryNames(countryNames);
  addDateLocale(language, dateLocale);
}

/** Loads all that a language needs, then switches the app to it. */
export async function applyLanguage(language) {
  if (language !== DEFAULT_LANGUAGE) await loadLanguage(language);
  await i18next.changeLanguage(language);
}

export default i18next;
