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

// From this many characters on, a text needs more of the line than an action beside it may leave.
const LONG_TEXT = 60;

export default function Notice({
  tone = "accent",
  icon = ICONS[tone],
  title,
  text,
  action,
  style,
}) {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  const urgent = tone === "danger";
  useAnnouncement(urgent && text);

  return (
    <View role={urgent ? "alert" : "status"} style={[styles.notice, { backgroundColor }, style]}>
      <View style={[styles.message, text?.length >= LONG_TEXT && styles.long]}>
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          {title ? <Text variant="smallStrong">{title}</Text> : null}
          {text ? <Text variant="small">{text}</Text> : null}
        </View>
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
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 165, flexDirection: "row", gap: 10 },
  long: { flexBasis: 220 },
  words: { flexShrink: 1 },
  // The target is taller than its words, and borrows the space around them.
  action: { flexShrink: 1, marginVertical: -space.sm, paddingHorizontal: space.xxs },
});
