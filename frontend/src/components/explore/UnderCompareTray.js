import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import { space } from "../../theme/tokens";
import CompareTray from "../compare/CompareTray";

/** Floats the tray above the tab bar, and has its children keep clear of both. */
export default function UnderCompareTray({ children }) {
  const tabBar = useBottomClearance();
  const [tray, setTray] = useState(0);
  return (
    <BottomTabBarHeightContext value={tabBar + tray}>
      {children}
      <View
        style={[styles.dock, { bottom: tabBar }]}
        onLayout={({ nativeEvent }) => setTray(nativeEvent.layout.height)}
      >
        <CompareTray style={styles.tray} />
      </View>
    </BottomTabBarHeightContext>
  );
}

const styles = StyleSheet.create({
  dock: { position: "absolute", start: space.md, end: space.md, pointerEvents: "box-none" },
  tray: { marginBottom: space.xs },
});
