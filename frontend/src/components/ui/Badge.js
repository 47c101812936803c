import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Text from "./Text";

const LARGEST = 99;

/** How many things wait behind a tab or a row. */
export default function Badge({ count, style, ...props }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" color="onAccent" center {...props}>
        {count > LARGEST ? `${LARGEST}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    badge: {
      minWidth: 20,
      paddingHorizontal: space.xxs,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
  }),
);
