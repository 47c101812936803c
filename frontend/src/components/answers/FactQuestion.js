import { choicesFor, NOT_SURE } from "@campfern/common/answers";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { FACT_ICONS } from "../campsite/factIcons";
import { valueText } from "../proposals/factWords";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

// Widths do not follow the labels, or the tick would shift the choices under the thumb.
function widthOf(value) {
  if (value === NOT_SURE) return 104;
  return typeof value === "boolean" ? 64 : 120;
}

export default function FactQuestion({ fact, answers, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const question = t(`answers.questions.${fact}`);
  const labelOf = (value) =>
    value === NOT_SURE ? t("answers.notSure") : valueText(fact, value, { t, format });

  return (
    <View style={[styles.question, style]}>
      <View style={styles.heading}>
        <Icon name={FACT_ICONS[fact]} color="primary" />
        <Text variant="strong" style={styles.words}>
          {question}
        </Text>
      </View>
      <View role="radiogroup" aria-label={question} style={styles.choices}>
        {choicesFor(fact).map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={labelOf(value)}
            selected={answers.mine[fact] === value}
            onPress={() => answers.answer(fact, value)}
            style={[styles.choice, { flexBasis: widthOf(value) * fontScale }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flex: 1 },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  choice: { flexGrow: 1 },
});
