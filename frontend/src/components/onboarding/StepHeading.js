import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import { space } from "../../theme/tokens";
import Text from "../ui/Text";

const STEPS = 2;

export default function StepHeading({ step, title, text }) {
  const { t } = useTranslation();
  useAnnouncement(step > 1 && title);
  return (
    <View style={styles.heading}>
      <Text variant="label" color="textSoft">
        {t("onboarding.step", { step, steps: STEPS })}
      </Text>
      <Text variant="display" level={1}>
        {title}
      </Text>
      <Text color="textSoft">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, paddingHorizontal: space.xxs },
});
