import { Text as NativeText, Platform, StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { type } from "../../theme/tokens";
import { inInterfaceDirection, textDirection } from "../../utils/textDirection";

// As in the phones' own apps, what is large already grows less with the text size setting.
const LARGEST_SCALES = { display: 1.3, title: 1.6 };

/**
 * `variant` names a type style and `color` a palette entry. A `level` makes it a heading. It runs
 * the interface's way, unless `dir` gives the direction of what someone wrote.
 */
export default function Text({
  variant = "body",
  color = "text",
  center,
  level,
  dir,
  style,
  children,
  ...props
}) {
  const inks = useInks();
  const words = typeof children === "string" ? children : "";
  return (
    <NativeText
      role={level && "heading"}
      aria-level={level}
      dir={dir}
      maxFontSizeMultiplier={LARGEST_SCALES[variant] ?? 2}
      style={[
        styles[variant],
        variant === "label" && textDirection(words) === "rtl" && styles.joinedUp,
        center ? styles.center : styles.start,
        // A browser takes the direction from `dir`, and refuses it as a style.
        dir && Platform.select({ native: { direction: dir, writingDirection: dir } }),
        inks[color],
        style,
      ]}
      {...props}
    >
      {words && !dir ? inInterfaceDirection(words) : children}
    </NativeText>
  );
}

// Not inline, which a browser would work out again for each text at each render.
const useInks = themed((colors) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  ),
);

const styles = StyleSheet.create({
  ...type,
  joinedUp: { letterSpacing: 0 },
  start: { textAlign: "start" },
  center: { textAlign: "center" },
});
