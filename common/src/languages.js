/** The interface languages, each under its own name. */
export const LANGUAGE_NAMES = {
  ar: "العربية",
  bg: "Български",
  cs: "Čeština",
  da: "Dansk",
  de: "Deutsch",
  el: "Ελληνικά",
  en: "English",
  es: "Español",
  et: "Eesti",
  fi: "Suomi",
  fr: "Français",
  hr: "Hrvatski",
  hu: "Magyar",
  it: "Italiano",
  ja: "日本語",
  ko: "한국어",
  lt: "Lietuvių",
  lv: "Latviešu",
  nb: "Norsk bokmål",
  nl: "Nederlands",
  pl: "Polski",
  pt: "Português",
  ro: "Română",
  ru: "Русский",
  sk: "Slovenčina",
  sl: "Slovenščina",
  sv: "Svenska",
  tr: "Türkçe",
  uk: "Українська",
  zh: "中文",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = "en";

const READ_AS = { no: "nb", nn: "nb" };

/** Our code for any language tag, such as `zh` for `zh-Hans`. */
export function baseLanguage(tag) {
  const [base] = tag.toLowerCase().split(/[-_]/);
  return READ_AS[base] ?? base;
}

/** The first of a device's language tags that we have, such as `pt` for `pt-BR`. */
export function closestLanguage(tags) {
  const wanted = tags.map(baseLanguage);
  return wanted.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

export const isRightToLeft = (language) => language === "ar";
