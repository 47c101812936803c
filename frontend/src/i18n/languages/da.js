export { default as texts } from "@campfern/common/locales/da.json";
export { da as dateLocale } from "date-fns/locale/da";
export { default as countryNames } from "i18n-iso-countries/langs/da.json";
