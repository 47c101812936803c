import { firstProfile } from "@campfern/common/schemas/account";
import { useTranslation } from "react-i18next";

import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import DisplayNameField from "../../components/profile/DisplayNameField";
import useAccount from "../../hooks/useAccount";
import useSettingForm from "../../hooks/useSettingForm";
import { updateProfile } from "../../services/account/session";

const nameChange = firstProfile.pick({ displayName: true });

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const form = useSettingForm(nameChange, {
    defaultValues: { displayName: user.displayName },
    onSubmit: updateProfile,
  });

  return (
    <Page title={t("profile.changeName")}>
      <DisplayNameField form={form} />
      <SubmitButton form={form} label={t("ui.save")} />
    </Page>
  );
}
