import { StyleSheet, View } from "react-native";

import useWideScreen from "../../hooks/useWideScreen";
import { themed } from "../../theme/themed";
import { shadow } from "../../theme/tokens";

export const PANEL_WIDTH = 400;

/** Lies over a map and lets touches through to it. On a wide screen it is a side panel. */
export default function OverMap({ children }) {
  const styles = useStyles();
  const wide = useWideScreen();
  return <View style={[styles.layer, wide && styles.panel]}>{children}</View>;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    layer: { flex: 1, zIndex: 1, pointerEvents: "box-none" },
    panel: {
      width: PANEL_WIDTH,
      pointerEvents: "auto",
      backgroundColor: colors.background,
      ...shadow.floating,
    },
  }),
);
