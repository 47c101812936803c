import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

const ICON_SIZE = 14;
const GAP = 6;
const TICK_ROOM = ICON_SIZE * 1.25 + GAP;

/**
 * A checkbox in the shape of a pill, unless `role` makes it a radio or a button.
 * A `locked` chip can still be pressed, so that its screen can say how to unlock it.
 * A `steady` one is as wide without its tick as with it.
 */
export default function Chip({
  label,
  icon,
  selected = false,
  locked,
  floating,
  steady,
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
      style={[
        styles.chip,
        steady && (ticked ? styles.snug : styles.roomForTick),
        floating && styles.floating,
        selected && styles.selected,
        style,
      ]}
      {...props}
    >
      {shownIcon && (
        <Icon name={shownIcon} size={ICON_SIZE} color={selected ? "onPrimary" : "primary"} />
      )}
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
      gap: GAP,
      maxWidth: "100%",
      paddingHorizontal: space.sm,
      paddingVertical: space.xxs,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    snug: { paddingHorizontal: GAP },
    roomForTick: { paddingHorizontal: GAP + TICK_ROOM / 2 },
    floating: shadow.raised,
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  }),
);
