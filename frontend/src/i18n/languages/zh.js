export { default as texts } from "@campfern/common/locales/zh.json";
export { zhCN as dateLocale } from "date-fns/locale/zh-CN";
export { default as countryNames } from "i18n-iso-countries/langs/zh.json";
