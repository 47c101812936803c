export { default as texts } from "@campfern/common/locales/hu.json";
export { hu as dateLocale } from "date-fns/locale/hu";
export { default as countryNames } from "i18n-iso-countries/langs/hu.json";
