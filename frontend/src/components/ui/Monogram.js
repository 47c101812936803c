import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius } from "../../theme/tokens";
import Icon from "./Icon";
import Text from "./Text";

/** A person's picture: the first letter of their name, or a figure where it has none. */
export default function Monogram({ name, size = 40 }) {
  const styles = useStyles();
  const letter = name?.match(/[\p{L}\p{N}]\p{M}*/u)?.[0].toUpperCase();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {letter ? (
        <Text
          variant="title"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {letter}
        </Text>
      ) : (
        <Icon name="user" size={size * 0.4} color="onAccent" />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    disc: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  }),
);
