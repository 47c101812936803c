import { useTranslation } from "react-i18next";

import TextField from "../form/TextField";

export default function DisplayNameField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="displayName"
      label={t("profile.displayName")}
      hint={t("profile.displayNameHint")}
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
      enterKeyHint="done"
    />
  );
}
