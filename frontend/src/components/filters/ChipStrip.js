import { ScrollView, StyleSheet } from "react-native";

import useWideScreen from "../../hooks/useWideScreen";
import { space } from "../../theme/tokens";

/** One line of chips that scrolls from edge to edge of the screen. */
export default function ChipStrip(props) {
  const wide = useWideScreen();
  return (
    <ScrollView
      // A mouse cannot swipe, so in the side panel they wrap.
      horizontal={!wide}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.chips, wide && styles.wrapped]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, alignSelf: "flex-start", maxWidth: "100%" },
  chips: { gap: 6, paddingHorizontal: space.md, paddingVertical: space.xs },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
});
