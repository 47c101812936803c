import { Text as NativeText, StyleSheet } from "react-native";

import { useColors } from "../../theme/themed";
import { type } from "../../theme/tokens";

/** `variant` names a type style and `color` a palette entry. A `level` makes it a heading. */
export default function Text({ variant = "body", color = "text", center, level, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      role={level && "heading"}
      aria-level={level}
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        center ? styles.center : styles.start,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  start: { textAlign: "start" },
  center: { textAlign: "center" },
});
