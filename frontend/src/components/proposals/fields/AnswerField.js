import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed, useColors } from "../../../theme/themed";
import { radius, shadow, space } from "../../../theme/tokens";
import { factWord } from "../../campsite/FactMark";
import Field from "../../form/Field";
import Icon from "../../ui/Icon";
import RoundButton from "../../ui/RoundButton";
import Text from "../../ui/Text";
import { factIcon } from "../factWords";

const ANSWERS = [
  { value: true, icon: "check", ground: "success", ink: "surface" },
  { value: false, icon: "xmark", ground: "danger", ink: "surface" },
  { value: null, icon: "question", ground: "surface", ink: "text" },
];

/** Yes, no or not known, as a row for `<Card rows>`. */
export default function AnswerField({ form, name, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { field, fieldState } = useController({ control: form.control, name });

  function renderAnswer({ value, icon, ground, ink }) {
    const chosen = value === field.value;
    return (
      <RoundButton
        key={icon}
        role="radio"
        aria-checked={chosen}
        variant="plain"
        icon={icon}
        color={chosen ? ink : "textSoft"}
        label={factWord(t, value)}
        onPress={() => field.onChange(value)}
        style={chosen && [styles.chosen, { backgroundColor: colors[ground] }]}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Field error={fieldState.error}>
        <View style={styles.line}>
          <View style={styles.fact}>
            <Icon name={factIcon(name)} color="primary" />
            <View style={styles.words}>
              <Text variant="smallStrong">{label}</Text>
              <Text aria-hidden variant="small" color="textSoft">
                {factWord(t, field.value)}
              </Text>
            </View>
          </View>
          <View role="radiogroup" aria-label={label} style={styles.answers}>
            {ANSWERS.map(renderAnswer)}
          </View>
        </View>
      </Field>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { padding: space.xs, paddingStart: space.md },
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xxs },
    fact: { flexDirection: "row", alignItems: "center", gap: 10, maxWidth: "100%" },
    words: { flexShrink: 1 },
    chosen: { borderWidth: 1, borderColor: colors.outline, ...shadow.raised },
    answers: {
      flexDirection: "row",
      marginStart: "auto",
      padding: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceSunken,
    },
  }),
);
