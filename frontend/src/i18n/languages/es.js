export { default as texts } from "@campfern/common/locales/es.json";
export { es as dateLocale } from "date-fns/locale/es";
export { default as countryNames } from "i18n-iso-countries/langs/es.json";
