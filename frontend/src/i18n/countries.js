import { COUNTRIES } from "@campfern/common/countries";
import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import countries from "i18n-iso-countries";
import english from "i18n-iso-countries/langs/en.json";

// The library lists these first as, say, "Russian Federation", which is not what people look for.
const FORMALLY_NAMED = ["CN", "CZ", "FM", "GM", "IR", "MD", "MK", "PS", "RU", "SY", "TW", "TZ"];

countries.registerLocale(english);

export const addCountryNames = (names) => countries.registerLocale(names);

const namesOf = (code, language) => countries.getName(code, language, { select: "all" }) ?? [];

export function countryName(code, language) {
  const own = namesOf(code, language);
  const names = own.length > 0 ? own : namesOf(code, DEFAULT_LANGUAGE);
  if (!FORMALLY_NAMED.includes(code)) return names[0];
  const [shortest] = names.map((name) => name.split(",")[0]).sort((a, b) => a.length - b.length);
  return shortest;
}

/** Every country as a picker's option, in the language's alphabetical order. */
export function countryOptions(language) {
  const { compare } = new Intl.Collator(language);
  const options = COUNTRIES.map((code) => ({
    value: code,
    label: countryName(code, language),
    keywords: [...namesOf(code, language), ...namesOf(code, DEFAULT_LANGUAGE)],
  }));
  return options.sort((a, b) => compare(a.label, b.label));
}
