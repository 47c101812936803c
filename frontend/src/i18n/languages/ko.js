export { default as texts } from "@campfern/common/locales/ko.json";
export { ko as dateLocale } from "date-fns/locale/ko";
export { default as countryNames } from "i18n-iso-countries/langs/ko.json";
