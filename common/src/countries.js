import countries from "i18n-iso-countries";

export const COUNTRIES = Object.keys(countries.getAlpha2Codes());
