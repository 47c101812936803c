export { default as texts } from "@campfern/common/locales/et.json";
export { et as dateLocale } from "date-fns/locale/et";
export { default as countryNames } from "i18n-iso-countries/langs/et.json";
