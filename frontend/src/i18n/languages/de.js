export { default as texts } from "@campfern/common/locales/de.json";
export { de as dateLocale } from "date-fns/locale/de";
export { default as countryNames } from "i18n-iso-countries/langs/de.json";
