import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

/**
 * A checkbox in the shape of a pill, unless `role` makes it a radio or a button.
 * A `locked` chip can still be pressed, so that its screen can say how to unlock it.
 */
export default function Chip({
  label,
  icon,
  selected = false,
  locked,
  floating,
  role = "checkbox",
  style,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ticked = selected && role !== "button";
  const shownIcon = ticked ? "check" : icon;
  return (
    <Tappable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      aria-label={locked ? t("ui.locked", { label }) : undefined}
      style={[styles.chip, floating && styles.floating, selected && styles.selected, style]}
      {...props}
    >
      {shownIcon && <Icon name={shownIcon} size={14} color={selected ? "onPrimary" : "primary"} />}
      <Text variant="smallStrong" color={selected ? "onPrimary" : "text"} style={styles.label}>
        {label}
      </Text>
      {locked && <Icon name="lock" size={11} color={selected ? "onPrimary" : "textSoft"} />}
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      maxWidth: "100%",
      paddingHorizontal: space.sm,
      paddingVertical: space.xxs,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    floating: shadow.raised,
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  }),
);
