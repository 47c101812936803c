import { useTranslation } from "react-i18next";

import Button from "../ui/Button";
import FormError from "./FormError";

/** Sends a form. After a failure it says why, and becomes the retry control. */
export default function SubmitButton({ form, label, ...props }) {
  const { t } = useTranslation();
  return (
    <>
      <FormError form={form} />
      <Button
        label={form.failure ? t("ui.retry") : label}
        busy={form.busy}
        onPress={form.submit}
        {...props}
      />
    </>
  );
}
