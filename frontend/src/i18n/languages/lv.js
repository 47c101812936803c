export { default as texts } from "@campfern/common/locales/lv.json";
export { lv as dateLocale } from "date-fns/locale/lv";
export { default as countryNames } from "i18n-iso-countries/langs/lv.json";
