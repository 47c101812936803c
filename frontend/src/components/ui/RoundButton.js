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
};

/** An icon alone. `label` is what a screen reader says. */
export default function RoundButton({ icon, label, variant = "floating", busy, style, ...props }) {
  const styles = useStyles();
  const ink = INK[variant];
  return (
    <Tappable
      aria-label={label}
      busy={busy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {busy ? <Spinner aria-hidden color={ink} /> : <Icon name={icon} size={17} color={ink} />}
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
  }),
);
