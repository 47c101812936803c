export { default as texts } from "@campfern/common/locales/pt.json";
export { pt as dateLocale } from "date-fns/locale/pt";
export { default as countryNames } from "i18n-iso-countries/langs/pt.json";
