import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import { dateLocaleOf } from "../i18n/dateLocales";
import { createFormats } from "../utils/format";

const byLanguage = new Map();

function formatsOf(i18n, language) {
  if (!byLanguage.has(language)) {
    const region = getLocales()[0].regionCode;
    const t = i18n.getFixedT(language);
    const dateLocale = dateLocaleOf(language);
    byLanguage.set(language, createFormats({ t, language, region, dateLocale }));
  }
  return byLanguage.get(language);
}

/** Numbers, distances and dates in the interface language and the units of the device's region. */
export default function useFormat() {
  const { i18n } = useTranslation();
  return formatsOf(i18n, i18n.language);
}
