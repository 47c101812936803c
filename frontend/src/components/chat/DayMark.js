import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { themed } from "../../theme/themed";
import { space } from "../../theme/tokens";
import Text from "../ui/Text";

export default function DayMark({ day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const name = (isToday(day) && t("chat.today")) || (isYesterday(day) && t("chat.yesterday"));
  return (
    <View style={styles.mark}>
      <View style={styles.rule} />
      <Text variant="label" color="textSoft" level={2}>
        {name || format.date(day)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    mark: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingTop: space.md,
    },
    rule: { flex: 1, height: 1, backgroundColor: colors.border },
  }),
);
