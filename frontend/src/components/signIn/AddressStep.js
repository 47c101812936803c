import { codeRequest } from "@campfern/common/schemas/account";
import { use } from "react";
import { useTranslation } from "react-i18next";

import { SignInExtrasContext } from "../../context/SignInExtrasContext";
import useSchemaForm from "../../hooks/useSchemaForm";
import TextField from "../form/TextField";
import StepPage from "./StepPage";

export default function AddressStep({ email, onSubmit }) {
  const { t } = useTranslation();
  const extras = use(SignInExtrasContext);
  const form = useSchemaForm(codeRequest, { defaultValues: { email }, onSubmit });

  return (
    <StepPage
      icon="campground"
      title={t("signIn.address.title")}
      text={t("signIn.address.text")}
      form={form}
      submitLabel={t("signIn.address.send")}
      below={extras}
    >
      <TextField
        form={form}
        name="email"
        label={t("signIn.address.label")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </StepPage>
  );
}
