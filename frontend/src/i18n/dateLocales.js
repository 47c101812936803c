const loaded = new Map();

export const addDateLocale = (language, locale) => loaded.set(language, locale);

/** Undefined for English, which date-fns has built in. */
export const dateLocaleOf = (language) => loaded.get(language);
