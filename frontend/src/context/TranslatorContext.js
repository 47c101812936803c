import { createContext } from "react";

/**
 * The on-device Translator that the app's entry point hands in:
 * - `availability({ source, target })` resolves to "ready", "needsPack" or "unavailable".
 * - `download({ source, target })` fetches the language pack.
 * - `translate({ text, source, target })` resolves to the translated text.
 * - `maker`, if there is one, is the name to credit beside a translation.
 */
export const TranslatorContext = createContext(null);
