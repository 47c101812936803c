export { default as texts } from "@campfern/common/locales/hr.json";
export { hr as dateLocale } from "date-fns/locale/hr";
export { default as countryNames } from "i18n-iso-countries/langs/hr.json";
