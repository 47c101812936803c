import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";
import { radius, space, tones } from "../../theme/tokens";
import Icon from "./Icon";
import Text from "./Text";

export default function Tag({ label, icon, tone = "neutral", style }) {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={11} color={ink} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xxs,
    maxWidth: "100%",
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
