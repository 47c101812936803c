import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { milestoneText } from "../../utils/routes/milestones";
import ChipStrip from "../filters/ChipStrip";
import Chip from "../ui/Chip";
import Text from "../ui/Text";

export default function Milestones({ milestones, chosen, onChoose }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ChipStrip role="radiogroup" aria-label={t("along.skipTo")}>
      <Text variant="label" color="textSoft" aria-hidden style={styles.label}>
        {t("along.skipTo")}
      </Text>
      {milestones.map((alongM) => (
        <Chip
          key={alongM}
          role="radio"
          label={milestoneText(t, format, alongM)}
          selected={alongM === chosen}
          onPress={() => onChoose(alongM)}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: "center", paddingHorizontal: space.xxs },
});
