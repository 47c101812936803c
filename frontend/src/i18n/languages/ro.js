export { default as texts } from "@campfern/common/locales/ro.json";
export { ro as dateLocale } from "date-fns/locale/ro";
export { default as countryNames } from "i18n-iso-countries/langs/ro.json";
