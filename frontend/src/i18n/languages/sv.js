export { default as texts } from "@campfern/common/locales/sv.json";
export { sv as dateLocale } from "date-fns/locale/sv";
export { default as countryNames } from "i18n-iso-countries/langs/sv.json";
