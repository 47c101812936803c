import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import useOnline from "../../hooks/useOnline";
import { themed } from "../../theme/themed";
import Icon from "../ui/Icon";

/** An image in a frame that `style` sizes. One that fails is tried again when the signal changes. */
export default function Picture({ source, failed, label, resizeMode, fallback, style }) {
  const styles = useStyles();
  const attempt = `${source?.uri} ${useOnline()}`;
  const [lostAttempt, setLostAttempt] = useState(null);
  const lost = failed || lostAttempt === attempt;

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}
    >
      {lost && (fallback ?? <Icon name="image" size={22} color="outline" />)}
      {source && !lost && (
        <Image
          source={source}
          resizeMode={resizeMode}
          onError={() => setLostAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: colors.surfaceSunken,
    },
  }),
);
