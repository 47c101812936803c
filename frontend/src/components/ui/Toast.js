import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useAnnouncement from "../../hooks/useAnnouncement";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import Text from "./Text";
import TopLayer from "./TopLayer";

/** At the top, where neither the keyboard nor a sheet hides it, and it cannot hide the map's credit. */
export default function Toast({ text }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(text);
  return (
    <TopLayer>
      <View style={[styles.place, { top: insets.top + space.sm }]}>
        <View role="alert" style={styles.toast}>
          <Text variant="smallStrong" color="onAccent" center>
            {text}
          </Text>
        </View>
      </View>
    </TopLayer>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    place: {
      position: "absolute",
      start: space.md,
      end: space.md,
      alignItems: "center",
      pointerEvents: "none",
    },
    toast: {
      maxWidth: 420,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.lg,
      backgroundColor: colors.accent,
      ...shadow.floating,
    },
  }),
);
