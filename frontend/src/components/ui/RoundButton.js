import { StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow, TOUCH } from "../../theme/tokens";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Tappable from "./Tappable";

const INK = {
  floating: "primary",
  plain: "textSoft",
  sunken: "text",
  onBrand: "onBrand",
  accent: "onAccent",
  primary: "onPrimary",
};

/** An icon alone. `label` is what a screen reader says. */
export default function RoundButton({
  icon,
  label,
  variant = "floating",
  color = INK[variant],
  outline,
  busy,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      busy={busy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {busy ? (
        <Spinner aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={17} color={color} outline={outline} />
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: {
      width: TOUCH,
      height: TOUCH,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
    },
    floating: { backgroundColor: colors.surface, ...shadow.floating },
    sunken: { backgroundColor: colors.surfaceSunken },
    onBrand: { backgroundColor: colors.brandRaised },
    accent: { backgroundColor: colors.accent },
    primary: { backgroundColor: colors.primary },
  }),
);
