import { ScrollView, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/**
 * Not a Modal, because a view controller presents one thing at a time: a dialog over a sheet, or a
 * photo picker opened while a sheet closes, would never appear. Overlays stack in the order they open.
 */
export default function TopLayer({ onClose, children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={Boolean(onClose)}>
      <View collapsable={false} onAccessibilityEscape={onClose} style={styles.layer}>
        {/* As in a Modal, a list in here is not nested in the page that opened it. */}
        <ScrollView.Context value={null}>{children}</ScrollView.Context>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
});
