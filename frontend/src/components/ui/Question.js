import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import { textDirection } from "../../utils/textDirection";
import Button from "./Button";
import ModalSheet from "./ModalSheet";
import Text from "./Text";

/**
 * A dialog whose answer is an option's value, or null when it is dismissed. `quote` is the text
 * that it asks about, and an option's `note` is its small print.
 */
export default function Question({ visible, title, text, quote, options, cancelLabel, onAnswer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dismiss = () => onAnswer(null);
  return (
    <ModalSheet visible={visible} title={title} onClose={dismiss}>
      {text ? <Text color="textSoft">{text}</Text> : null}
      {quote ? (
        <View style={styles.quote}>
          <Text dir={textDirection(quote)} numberOfLines={3}>
            {quote}
          </Text>
        </View>
      ) : null}
      <View style={styles.answers}>
        {options.map(({ value, variant = "secondary", note, ...button }) => (
          <View key={String(value)}>
            <Button variant={variant} onPress={() => onAnswer(value)} {...button} />
            {note && (
              <Text variant="small" color="textSoft" center style={styles.note}>
                {note}
              </Text>
            )}
          </View>
        ))}
        <Button variant="quiet" label={cancelLabel ?? t("ui.cancel")} onPress={dismiss} />
      </View>
    </ModalSheet>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    quote: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.background },
    answers: { gap: space.xs },
    note: { margin: space.xs },
  }),
);
