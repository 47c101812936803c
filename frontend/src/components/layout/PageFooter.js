import { StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import { themed } from "../../theme/themed";
import { column, space } from "../../theme/tokens";

/** Keeps a screen's main action in reach of the thumb, however long the page is. */
export default function PageFooter({ children }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    footer: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
    content: { ...column, gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  }),
);
