import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `active`, Android's back button calls `onBack` and does not leave the screen. */
export default function useBackPress(active, onBack) {
  const focused = useIsFocused();
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!active || !focused || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [active, focused]);
}
