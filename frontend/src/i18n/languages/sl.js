export { default as texts } from "@campfern/common/locales/sl.json";
export { sl as dateLocale } from "date-fns/locale/sl";
export { default as countryNames } from "i18n-iso-countries/langs/sl.json";
