import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import useSchemaForm from "./useSchemaForm";

/** The form of a screen that changes one setting. It goes back once saved, and asks before discarding. */
export default function useSettingForm(schema, options) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const form = useSchemaForm(schema, options);
  const { isDirty, isSubmitSuccessful: saved } = form.formState;

  usePreventRemove(isDirty && !saved, async ({ data }) => {
    const discard = await confirm({
      title: t("validation.unsaved.title"),
      confirmLabel: t("validation.unsaved.discard"),
      cancelLabel: t("validation.unsaved.keep"),
      danger: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return form;
}
