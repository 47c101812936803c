import { choicesFor, NOT_SURE } from "@campfern/common/answers";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { FACT_ICONS } from "../campsite/factIcons";
import { valueText } from "../proposals/factWords";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

export default function FactQuestion({ fact, answers, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = choicesFor(fact);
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
        {choices.map((value) => (
          <Chip
            key={String(value)}
            steady
            role="radio"
            label={labelOf(value)}
            selected={answers.mine[fact] === value}
            onPress={() => answers.answer(fact, value)}
            style={[styles.choice, choices.length > 3 && styles.paired]}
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
  paired: { minWidth: "45%" },
});
