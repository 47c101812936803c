import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow } from "../../theme/tokens";
import Icon from "../ui/Icon";

const POINT = 10;

/** Stays over the middle of its parent, while the map moves beneath it. */
export default function CentrePin({ faint }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, faint && styles.faint]}>
      <View style={styles.head}>
        <Icon name="campground" size={18} color="onAccent" />
      </View>
      <View style={styles.stem} />
      <View style={styles.point} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pin: {
      position: "absolute",
      bottom: "50%",
      alignSelf: "center",
      alignItems: "center",
      marginBottom: -POINT / 2,
      pointerEvents: "none",
    },
    faint: { opacity: 0.5 },
    head: {
      width: 46,
      height: 46,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.onAccent,
      backgroundColor: colors.accent,
      ...shadow.floating,
    },
    stem: { width: 3, height: 14, backgroundColor: colors.onAccent },
    point: {
      width: POINT,
      height: POINT,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.onAccent,
      backgroundColor: colors.onPin,
    },
  }),
);
