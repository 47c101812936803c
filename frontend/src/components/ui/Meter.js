import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";
import { radius } from "../../theme/tokens";

/** A bar that is filled to `share`, from 0 to 1. */
export default function Meter({ share, color = "primary", style, ...props }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceSunken }, style]} {...props}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, overflow: "hidden", borderRadius: radius.pill },
});
