import { Pressable, StyleSheet } from "react-native";

import { TOUCH } from "../../theme/tokens";

// In browsers a Pressable answers the space bar only when its role is "button".
const ALSO_PRESSED_BY_SPACE = ["checkbox", "radio", "switch", "tab"];

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export default function Tappable({ role = "button", disabled, onPress, style, ...props }) {
  function pressOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!disabled && !event.repeat) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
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
