export { default as texts } from "@campfern/common/locales/lt.json";
export { lt as dateLocale } from "date-fns/locale/lt";
export { default as countryNames } from "i18n-iso-countries/langs/lt.json";
