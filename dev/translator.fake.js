import { languageOf } from "@campfern/backend/services/translation/languageOf";

/** Stands in for the LibreTranslate server. It translates nothing, and says so. */
export const fakeTranslator = {
  translate: async ({ text, target }) => ({
    text: `[Stand-in for online translation into ${target}] ${text}`,
    source: languageOf(text, { language: null }),
  }),
};
