export { default as texts } from "@campfern/common/locales/bg.json";
export { bg as dateLocale } from "date-fns/locale/bg";
export { default as countryNames } from "i18n-iso-countries/langs/bg.json";
