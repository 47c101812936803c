import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";

/** While something typed is `unsaved`, leaving the screen by any means asks first. */
export default function useDiscardQuestion(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();

  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t("validation.unsaved.title"),
      confirmLabel: t("validation.unsaved.discard"),
      cancelLabel: t("validation.unsaved.keep"),
      danger: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
