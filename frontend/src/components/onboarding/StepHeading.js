import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import useNarrowScreen from "../../hooks/useNarrowScreen";
import { space } from "../../theme/tokens";
import Mark from "../ui/Mark";
import Text from "../ui/Text";

const STEPS = 2;

export default function StepHeading({ step, title, text }) {
  const { t } = useTranslation();
  const narrow = useNarrowScreen();
  useAnnouncement(step > 1 && title);
  return (
    <View style={styles.heading}>
      <View style={styles.brand}>
        <Mark size={32} />
        <Text variant="heading" style={styles.name}>
          {t("tabs.appName")}
        </Text>
        <Text variant="label" color="textSoft">
          {t("onboarding.step", { step, steps: STEPS })}
        </Text>
      </View>
      <Text variant={narrow ? "title" : "display"} level={1}>
        {title}
      </Text>
      <Text color="textSoft">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, paddingHorizontal: space.xxs },
  brand: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.xs,
    marginBottom: space.xxs,
  },
  name: { flexGrow: 1 },
});
