import { COUNTRIES } from "@campfern/common/countries";
import { closestLanguage } from "@campfern/common/languages";
import { getLocales } from "expo-localization";

// For a device that names no region. Every other language shares its code with a country.
const LIKELY_COUNTRY = {
  ar: "EG",
  cs: "CZ",
  da: "DK",
  el: "GR",
  en: "GB",
  et: "EE",
  ja: "JP",
  ko: "KR",
  nb: "NO",
  sl: "SI",
  sv: "SE",
  uk: "UA",
  zh: "CN",
};

export const deviceLanguage = () =>
  closestLanguage(getLocales().map(({ languageTag }) => languageTag));

export function deviceCountry() {
  const regions = getLocales().map(({ regionCode }) => regionCode);
  const language = deviceLanguage();
  const likely = LIKELY_COUNTRY[language] ?? language.toUpperCase();
  return regions.find((region) => COUNTRIES.includes(region)) ?? likely;
}
