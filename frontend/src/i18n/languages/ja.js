export { default as texts } from "@campfern/common/locales/ja.json";
export { ja as dateLocale } from "date-fns/locale/ja";
export { default as countryNames } from "i18n-iso-countries/langs/ja.json";
