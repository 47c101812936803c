export { default as texts } from "@campfern/common/locales/fi.json";
export { fi as dateLocale } from "date-fns/locale/fi";
export { default as countryNames } from "i18n-iso-countries/langs/fi.json";
