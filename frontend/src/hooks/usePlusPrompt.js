import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";

/** Gives the handler for a control that is locked without Plus. */
export default function usePlusPrompt() {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  return () =>
    choose({
      title: t("filters.plusPrompt.title"),
      text: t("filters.plusPrompt.text"),
      options: [],
      cancelLabel: t("ui.back"),
    });
}
