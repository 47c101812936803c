import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import IconWell from "./IconWell";
import Text from "./Text";

/**
 * The layout that every row shares: an icon, a title with its small print, and `children` at the end.
 * A `level` makes the title a heading. A `value` goes beside the title, or beneath one that needs the room.
 */
export default function Row({
  icon,
  tone,
  overline,
  title,
  titleLines,
  level,
  subtitle,
  value,
  danger,
  style,
  children,
}) {
  const words = (
    <View style={value == null ? styles.words : styles.beforeValue}>
      {overline && (
        <Text variant="small" color="textSoft">
          {overline}
        </Text>
      )}
      <Text
        variant={level ? "heading" : "strong"}
        level={level}
        numberOfLines={titleLines}
        color={danger ? "danger" : "text"}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="textSoft">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <View style={[styles.row, style]}>
      {icon && <IconWell icon={icon} tone={danger ? "danger" : tone} />}
      {value == null ? (
        words
      ) : (
        <View style={styles.line}>
          {words}
          <Text variant="small" color="textSoft" style={styles.value}>
            {value}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  line: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  beforeValue: { flexGrow: 1, maxWidth: "100%" },
  value: { maxWidth: "100%" },
});
