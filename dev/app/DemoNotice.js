import Text from "@campfern/frontend/src/components/ui/Text";
import { themed } from "@campfern/frontend/src/theme/themed";
import { space } from "@campfern/frontend/src/theme/tokens";
import { StyleSheet, View } from "react-native";

const NOTICE = process.env.EXPO_PUBLIC_REAL_REGION
  ? "Demo: real campsites, the rest is made up"
  : "Demo with made-up content";

export default function DemoNotice() {
  const styles = useStyles();
  return (
    <View role="complementary" aria-label="Demo" style={styles.notice}>
      <Text variant="caption" color="onAccent" center lang="en">
        {NOTICE}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    notice: { paddingHorizontal: space.xs, paddingVertical: 2, backgroundColor: colors.accent },
  }),
);
