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

const READING = [
  { icon: "file-lines", label: "signIn.newcomer.readTerms", screen: "Terms" },
  { icon: "user-shield", label: "legal.privacy.title", screen: "Privacy" },
];

export default function NewcomerStep({ onSubmit, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(firstProfile, {
    defaultValues: { displayName: "", acceptTerms: false },
    onSubmit,
  });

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
        {READING.map(({ icon, label, screen }) => (
          <Button
            key={screen}
            variant="quiet"
            compact
            icon={icon}
            label={t(label)}
            onPress={() => navigation.navigate(screen)}
            style={styles.reading}
          />
        ))}
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  // Lines its icon up with the box above, and its words with the box's label.
  reading: {
    alignSelf: "flex-start",
    gap: space.md,
    maxWidth: "100%",
    paddingHorizontal: space.xs,
  },
});
