import { COUNTRIES } from "@campfern/common/countries";
import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import countries from "i18n-iso-countries";
import english from "i18n-iso-countries/langs/en.json";

import { COUNTRY_NAME_LOADERS } from "./loaders";

countries.registerLocale(english);

export async function loadCountryNames(language) {
  countries.registerLocale(await COUNTRY_NAME_LOADERS[language]());
}

export const countryName = (code, language) =>
  countries.getName(code, language) ?? countries.getName(code, DEFAULT_LANGUAGE);

/** Every country as `{ value, label }`, in the language's alphabetical order. */
export function countryOptions(language) {
  const { compare } = new Intl.Collator(language);
  const options = COUNTRIES.map((code) => ({ value: code, label: countryName(code, language) }));
  return options.sort((a, b) => compare(a.label, b.label));
}
