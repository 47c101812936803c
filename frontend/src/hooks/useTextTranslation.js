import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import {
  showOriginal,
  translationOf,
  translationsStore,
} from "../services/translation/translations";

/**
 * The `text` to show for a post, and its `language`. The `status` is "original", "downloading",
 * "translating", "translated" (with a `result`), "needsConnection" or "failed" (with an `error`).
 */
export default function useTextTranslation({ text, language }) {
  const { i18n } = useTranslation();
  const request = { text, source: language, target: i18n.language };
  const { status, result, error } = useStore(translationsStore, (all) =>
    translationOf(request, all),
  );
  const shown =
    status === "translated" ? { text: result.text, language: request.target } : { text, language };
  return { ...shown, status, result, error, showOriginal: () => showOriginal(request) };
}
