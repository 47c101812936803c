import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../theme/tokens";
import Chip from "../ui/Chip";

/** One row, so that the conversation stays in view above an open keyboard. */
export default function MentionSuggestions({ people, onPick }) {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("chat.mention")}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.row}
    >
      {people.map((person) => (
        <Chip
          key={person.id}
          role="button"
          icon="at"
          label={person.displayName}
          onPress={() => onPick(person)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.md },
  row: { gap: space.xs, paddingHorizontal: space.md },
});
