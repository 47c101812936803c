import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow } from "../../theme/tokens";
import SaveButton from "../favourites/SaveButton";

/** The heart for a card's small picture: its disc is smaller than its target. */
export default function CoverHeart({ site }) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.disc} />
      <SaveButton site={site} variant="plain" />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    disc: {
      position: "absolute",
      inset: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      ...shadow.raised,
    },
  }),
);
