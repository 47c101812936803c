import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import { textDirection } from "../../utils/textDirection";
import Text from "../ui/Text";

export default function ModeratorNote({ note }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!note) return null;
  return (
    <View style={styles.note}>
      <Text variant="caption" color="textSoft">
        {t("contributions.moderatorNote")}
      </Text>
      <Text variant="small" dir={textDirection(note)}>
        {note}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    note: {
      gap: 2,
      paddingHorizontal: space.sm,
      paddingVertical: 10,
      borderRadius: radius.sm,
      backgroundColor: colors.surfaceSunken,
    },
  }),
);
