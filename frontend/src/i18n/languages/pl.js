export { default as texts } from "@campfern/common/locales/pl.json";
export { pl as dateLocale } from "date-fns/locale/pl";
export { default as countryNames } from "i18n-iso-countries/langs/pl.json";
