import { useTranslation } from "react-i18next";

import { errorText } from "../../utils/errorText";
import Notice from "../ui/Notice";

/** Why a form could not be sent, when no field is to blame. It belongs next to the submit button. */
export default function FormError({ form }) {
  const { t } = useTranslation();
  return form.failure ? <Notice tone="danger" text={errorText(t, form.failure)} /> : null;
}
