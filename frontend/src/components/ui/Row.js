import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import IconWell from "./IconWell";
import Text from "./Text";

/**
 * The layout that every row shares: an icon, a title with its small print, and `children` at the end.
 * A `level` makes the title a heading.
 */
export default function Row({
  icon,
  tone,
  overline,
  title,
  level,
  subtitle,
  danger,
  style,
  children,
}) {
  return (
    <View style={[styles.row, style]}>
      {icon && <IconWell icon={icon} tone={danger ? "danger" : tone} />}
      <View style={styles.words}>
        {overline && (
          <Text variant="small" color="textSoft">
            {overline}
          </Text>
        )}
        <Text
          variant={level ? "heading" : "strong"}
          level={level}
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
});
