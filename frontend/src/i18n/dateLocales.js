import { DATE_LOCALE_LOADERS } from "./loaders";

const loaded = new Map();

export async function loadDateLocale(language) {
  // Each module exports its one locale under a name of its own.
  const locale = Object.values(await DATE_LOCALE_LOADERS[language]()).find(({ code }) => code);
  loaded.set(language, locale);
}

/** Undefined for English, which date-fns has built in. */
export const dateLocaleOf = (language) => loaded.get(language);
