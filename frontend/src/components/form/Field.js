import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import { space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

/** A control with its label above, and its hint or error below. An error's message is a text key. */
export default function Field({ label, hint, error, noteId, children }) {
  const { t } = useTranslation();
  const problem = error && t(error.message ?? "validation.invalid");
  useAnnouncement(problem);

  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="smallStrong" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
      {problem || hint ? (
        <View id={noteId} role={problem ? "alert" : undefined} style={styles.note}>
          {problem && (
            <Icon name="circle-exclamation" size={14} color="danger" style={styles.icon} />
          )}
          <Text variant="small" color={problem ? "danger" : "textSoft"} style={styles.words}>
            {problem ?? hint}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: space.xxs },
  note: { flexDirection: "row", gap: 6, paddingHorizontal: space.xxs },
  icon: { marginTop: 1 },
  words: { flex: 1 },
});
