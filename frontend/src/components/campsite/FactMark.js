import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const MARKS = {
  true: { icon: "circle-check", color: "success", word: "ui.yes", variant: "smallStrong" },
  false: { icon: "xmark", color: "danger", word: "ui.no", variant: "smallStrong" },
  null: { icon: "circle-question", color: "textSoft", word: "ui.notKnown", variant: "small" },
};

export const factWord = (t, value) => t(MARKS[value].word);

/** Yes, no or not known: each has its own shape, colour and word. */
export default function FactMark({ value, small }) {
  const { t } = useTranslation();
  const { icon, color, variant } = MARKS[value];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={small ? 11 : 13} color={color} outline={value === null} />
      <Text variant={small ? "caption" : variant} color={color} center style={styles.word}>
        {factWord(t, value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.xxs,
    maxWidth: "100%",
  },
  word: { flexShrink: 1 },
});
