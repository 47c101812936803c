import { firstProfile } from "@campfern/common/schemas/account";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useSchemaForm from "../../hooks/useSchemaForm";
import CheckField from "../form/CheckField";
import DisplayNameField from "../profile/DisplayNameField";
import Button from "../ui/Button";
import StepPage from "./StepPage";

export default function NewcomerStep({ onSubmit, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(firstProfile, {
    defaultValues: { displayName: "", acceptTerms: false },
    onSubmit,
  });
  const openTerms = () => navigation.navigate("Terms");

  return (
    <StepPage
      icon="user-pen"
      title={t("signIn.newcomer.title")}
      text={t("signIn.newcomer.text")}
      form={form}
      submitLabel={t("signIn.newcomer.create")}
      onBack={onBack}
      below={
        <Button
          variant="quiet"
          icon="file-lines"
          label={t("signIn.newcomer.readTerms")}
          onPress={openTerms}
        />
      }
    >
      <DisplayNameField form={form} />
      <CheckField form={form} name="acceptTerms" label={t("signIn.newcomer.acceptTerms")} />
    </StepPage>
  );
}
