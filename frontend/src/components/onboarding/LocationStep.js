import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { askForLocation, locate } from "../../services/location";
import { space } from "../../theme/tokens";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import StepHeading from "./StepHeading";

export default function LocationStep({ onBack, onDone }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  async function ask() {
    setAsking(true);
    const { status } = await askForLocation();
    // The map opens at once, and moves when the position comes.
    if (status === "granted") locate({ mayShowUserSettingsDialog: true });
    onDone();
  }

  return (
    <>
      <StepHeading
        step={2}
        title={t("onboarding.location.title")}
        text={t("onboarding.location.text")}
      />
      <Notice icon="lock" text={t("onboarding.location.privacy")} />
      <View style={styles.actions}>
        <Button
          icon="location-arrow"
          label={t("onboarding.location.allow")}
          busy={asking}
          onPress={ask}
        />
        <View style={styles.others}>
          <Button variant="quiet" compact icon="arrow-left" label={t("ui.back")} onPress={onBack} />
          <Button variant="quiet" compact label={t("onboarding.location.skip")} onPress={onDone} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.xs },
  others: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
