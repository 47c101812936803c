import { firstProfile } from "@campfern/common/schemas/account";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import DisplayNameField from "../../components/profile/DisplayNameField";
import useAccount from "../../hooks/useAccount";
import useDiscardQuestion from "../../hooks/useDiscardQuestion";
import useSchemaForm from "../../hooks/useSchemaForm";
import { updateProfile } from "../../services/account/session";

const nameChange = firstProfile.pick({ displayName: true });

export default function DisplayNameScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const form = useSchemaForm(nameChange, {
    defaultValues: { displayName: user.displayName },
    onSubmit: updateProfile,
  });
  const { isDirty, isSubmitSuccessful: saved } = form.formState;

  useDiscardQuestion(isDirty && !saved);
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <Page title={t("profile.changeName")}>
      <DisplayNameField form={form} />
      <SubmitButton form={form} label={t("ui.save")} />
    </Page>
  );
}
