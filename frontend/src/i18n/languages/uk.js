export { default as texts } from "@campfern/common/locales/uk.json";
export { uk as dateLocale } from "date-fns/locale/uk";
export { default as countryNames } from "i18n-iso-countries/langs/uk.json";
