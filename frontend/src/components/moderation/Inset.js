import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";

/** Sets what a user wrote apart from the rest of a card. */
export default function Inset({ children }) {
  return <View style={useStyles().inset}>{children}</View>;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    inset: {
      gap: space.xs,
      padding: space.sm,
      borderRadius: radius.sm,
      backgroundColor: colors.background,
    },
  }),
);
