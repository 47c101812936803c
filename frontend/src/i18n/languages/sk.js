export { default as texts } from "@campfern/common/locales/sk.json";
export { sk as dateLocale } from "date-fns/locale/sk";
export { default as countryNames } from "i18n-iso-countries/langs/sk.json";
