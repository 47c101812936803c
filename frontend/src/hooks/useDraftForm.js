import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import useDraft from "./useDraft";
import useSchemaForm from "./useSchemaForm";

/**
 * An editor's form, kept on the device under `draftName`. Leaving it unsent asks whether to keep the
 * draft. Once sent it goes back, or hands what `onSubmit` gave to `onSent`. `abandon()` just leaves.
 */
export default function useDraftForm(schema, { draftName, onSubmit, onSent, ...options }) {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  const navigation = useNavigation();
  const ended = useRef(false);
  const form = useSchemaForm(schema, { ...options, onSubmit: send });
  const forgetDraft = useDraft(form, draftName);

  function end() {
    ended.current = true;
    return forgetDraft();
  }

  async function send(values) {
    const outcome = await onSubmit(values);
    await end();
    if (onSent) onSent(outcome);
    else navigation.goBack();
  }

  async function mayLeave() {
    const answer = await choose({
      title: t("outbox.draftQuestion"),
      cancelLabel: t("validation.unsaved.keep"),
      options: [
        { value: "keep", label: t("outbox.keepDraft"), variant: "primary" },
        { value: "discard", label: t("outbox.discard"), variant: "danger" },
      ],
    });
    if (answer === "discard") await end();
    return answer !== null;
  }

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (ended.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  return { ...form, abandon: () => end().then(() => navigation.goBack()) };
}
