export { default as texts } from "@campfern/common/locales/ru.json";
export { ru as dateLocale } from "date-fns/locale/ru";
export { default as countryNames } from "i18n-iso-countries/langs/ru.json";
