export { default as texts } from "@campfern/common/locales/el.json";
export { el as dateLocale } from "date-fns/locale/el";
export { default as countryNames } from "i18n-iso-countries/langs/el.json";
