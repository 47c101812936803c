import { Pressable, StyleSheet } from "react-native";

import { TOUCH } from "../../theme/tokens";

// In browsers a Pressable answers the space bar only when its role is "button".
const ALSO_PRESSED_BY_SPACE = ["checkbox", "radio", "switch", "tab"];

/**
 * The base of every control: large enough for a thumb, and dimmed while pressed or disabled.
 * While `busy` it ignores presses but is not disabled, so it keeps the keyboard's focus.
 */
export default function Tappable({ role = "button", disabled, busy, onPress, style, ...props }) {
  const press = busy ? undefined : onPress;

  function pressOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!disabled && !event.repeat) press?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-busy={busy}
      onPress={press}
      onKeyDown={ALSO_PRESSED_BY_SPACE.includes(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
