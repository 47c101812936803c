import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { radius, TOUCH } from "../../theme/tokens";
import InputBox from "../ui/InputBox";

/** Grows with its text. In a browser Enter calls `onEnter`, and Shift with Enter starts a line. */
export default function MessageInput({ onEnter, ...input }) {
  const { t } = useTranslation();

  function onKeyPress(event) {
    if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onEnter();
  }

  const inBrowsers = Platform.select({ web: { rows: 1, enterKeyHint: "send", onKeyPress } });

  return (
    <InputBox
      multiline
      aria-label={t("chat.message")}
      placeholder={t("chat.message")}
      style={styles.box}
      inputStyle={styles.input}
      {...inBrowsers}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignItems: "flex-end", minHeight: TOUCH, borderRadius: radius.lg },
  input: {
    minHeight: TOUCH,
    maxHeight: 112,
    paddingEnd: 0,
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
});
