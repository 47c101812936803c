import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Button from "./Button";
import ModalSheet from "./ModalSheet";
import Text from "./Text";

/** A dialog whose answer is an option's value, or null when it is dismissed. */
export default function Question({ visible, title, text, options, cancelLabel, onAnswer }) {
  const { t } = useTranslation();
  const dismiss = () => onAnswer(null);
  return (
    <ModalSheet visible={visible} title={title} onClose={dismiss}>
      {text ? <Text color="textSoft">{text}</Text> : null}
      <View style={styles.answers}>
        {options.map(({ value, variant = "secondary", ...button }) => (
          <Button
            key={String(value)}
            variant={variant}
            onPress={() => onAnswer(value)}
            {...button}
          />
        ))}
        <Button variant="quiet" label={cancelLabel ?? t("ui.cancel")} onPress={dismiss} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  answers: { gap: space.xs },
});
