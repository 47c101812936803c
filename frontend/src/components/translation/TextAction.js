import { StyleSheet } from "react-native";

import { space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

/** A button that lines up with the text above it, in a `color` that suits that text's ground. */
export default function TextAction({ icon, label, color, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.action}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: "row", alignItems: "center", gap: space.xs, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
