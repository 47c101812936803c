import { StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { CONTROL_HEIGHT, radius, space, TOUCH } from "../../theme/tokens";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Tappable from "./Tappable";
import Text from "./Text";

const INK = {
  primary: "onPrimary",
  secondary: "primary",
  accent: "onAccent",
  quiet: "primary",
  danger: "danger",
};

export default function Button({
  label,
  icon,
  variant = "primary",
  compact,
  busy,
  style,
  ...props
}) {
  const styles = useStyles();
  const ink = INK[variant];
  return (
    <Tappable
      busy={busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy ? (
        <Spinner aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={compact ? 14 : 16} color={ink} />
      )}
      <Text variant={compact ? "smallStrong" : "strong"} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.xs,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
      borderRadius: radius.md,
    },
    compact: { minHeight: TOUCH, paddingHorizontal: space.md, borderRadius: radius.lg },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.border },
    accent: { backgroundColor: colors.accent },
    danger: { backgroundColor: colors.dangerSoft },
  }),
);
