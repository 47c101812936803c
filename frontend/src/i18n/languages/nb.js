export { default as texts } from "@campfern/common/locales/nb.json";
export { nb as dateLocale } from "date-fns/locale/nb";
export { default as countryNames } from "i18n-iso-countries/langs/nb.json";
