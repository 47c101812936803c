export { default as texts } from "@campfern/common/locales/cs.json";
export { cs as dateLocale } from "date-fns/locale/cs";
export { default as countryNames } from "i18n-iso-countries/langs/cs.json";
