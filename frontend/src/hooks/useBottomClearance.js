import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How much of the screen's bottom edge the floating tab bar, or else the home bar, covers. */
export default function useBottomClearance() {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? insets.bottom;
}
