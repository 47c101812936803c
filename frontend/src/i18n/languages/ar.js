export { default as texts } from "@campfern/common/locales/ar.json";
export { ar as dateLocale } from "date-fns/locale/ar";
export { default as countryNames } from "i18n-iso-countries/langs/ar.json";
