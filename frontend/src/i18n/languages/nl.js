export { default as texts } from "@campfern/common/locales/nl.json";
export { nl as dateLocale } from "date-fns/locale/nl";
export { default as countryNames } from "i18n-iso-countries/langs/nl.json";
