import { collectionChanges } from "@campfern/common/schemas/collections";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import useSchemaForm from "../../hooks/useSchemaForm";
import { SLIDE_MS } from "../../hooks/useSheetMotion";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";

/** Asks, inside a sheet, for the name of a new collection, or for a change to its `name`. */
export default function NameForm({ name = "", onName }) {
  const { t } = useTranslation();
  const form = useSchemaForm(collectionChanges, {
    defaultValues: { name },
    onSubmit: (values) => onName(values.name),
  });
  const { setFocus } = form;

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
