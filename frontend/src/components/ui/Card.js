import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";

/** With `rows`, its children run from edge to edge with a hairline between them. */
export default function Card({ rows, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !rows && styles.padded, style]} {...props}>
      {rows
        ? Children.toArray(children).map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))
        : children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      ...shadow.card,
    },
    padded: { gap: space.sm, padding: space.md },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
