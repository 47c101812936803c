export { default as texts } from "@campfern/common/locales/it.json";
export { it as dateLocale } from "date-fns/locale/it";
export { default as countryNames } from "i18n-iso-countries/langs/it.json";
