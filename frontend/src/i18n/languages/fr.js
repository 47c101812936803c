export { default as texts } from "@campfern/common/locales/fr.json";
export { fr as dateLocale } from "date-fns/locale/fr";
export { default as countryNames } from "i18n-iso-countries/langs/fr.json";
