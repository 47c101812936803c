import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import { useColors } from "../../theme/themed";
import { radius, space, tones } from "../../theme/tokens";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

const ICONS = {
  neutral: "circle-info",
  accent: "circle-info",
  success: "circle-check",
  warning: "triangle-exclamation",
  danger: "circle-exclamation",
};

export default function Notice({ tone = "accent", icon = ICONS[tone], text, action, style }) {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  const urgent = tone === "danger";
  useAnnouncement(urgent && text);

  return (
    <View role={urgent ? "alert" : "status"} style={[styles.notice, { backgroundColor }, style]}>
      <View style={styles.message}>
        <Icon name={icon} color={ink} />
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button variant="quiet" compact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.sm,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: "row",
    gap: 10,
    paddingVertical: space.sm,
  },
  text: { flexShrink: 1 },
  action: { flexShrink: 1, paddingHorizontal: space.xxs },
});
