import { firstProfile } from "@campfern/common/schemas/account";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useSchemaForm from "../../hooks/useSchemaForm";
import { space } from "../../theme/tokens";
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
    >
      <DisplayNameField form={form} />
      <View>
        <CheckField form={form} name="acceptTerms" label={t("signIn.newcomer.acceptTerms")} />
        <Button
          variant="quiet"
          compact
          icon="file-lines"
          label={t("signIn.newcomer.readTerms")}
          onPress={openTerms}
          style={styles.terms}
        />
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  // Lines its icon up with the box above, and its words with the box's label.
  terms: { alignSelf: "flex-start", gap: space.md, paddingHorizontal: space.xs },
});
