import { collectionChanges } from "@campfern/common/schemas/collections";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import useDraft from "../../hooks/useDraft";
import useSchemaForm from "../../hooks/useSchemaForm";
import { SLIDE_MS } from "../../hooks/useSheetMotion";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";

/**
 * Asks, inside a sheet, for a new name for `collection`, or for the name of a new one. Closing the
 * sheet by mistake keeps what was typed.
 */
export default function NameForm({ collection: { id = "new", name = "" } = {}, onName }) {
  const { t } = useTranslation();
  const form = useSchemaForm(collectionChanges, {
    defaultValues: { name },
    onSubmit: send,
  });
  const forgetDraft = useDraft(form, `collection.${id}`);
  const { setFocus } = form;

  async function send(values) {
    await onName(values.name);
    await forgetDraft();
  }

  useEffect(() => {
    // A sheet takes the focus and closes the keyboard as it opens.
    const timer = setTimeout(setFocus, SLIDE_MS, "name");
    return () => clearTimeout(timer);
  }, [setFocus]);

  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("favourites.name")}
        autoComplete="off"
        enterKeyHint="done"
      />
      <SubmitButton form={form} label={name ? t("ui.save") : t("favourites.create")} />
    </>
  );
}
