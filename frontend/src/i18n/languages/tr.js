export { default as texts } from "@campfern/common/locales/tr.json";
export { tr as dateLocale } from "date-fns/locale/tr";
export { default as countryNames } from "i18n-iso-countries/langs/tr.json";
