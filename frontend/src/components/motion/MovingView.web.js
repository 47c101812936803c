import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

export default function MovingView({ follows, styleAt, style, ...props }) {
  const { at, duration } = useStore(follows.store);
  const view = useRef(null);

  // A view that glides in needs its first style worked out, or there is nothing to start from.
  useLayoutEffect(() => {
    getComputedStyle(view.current).getPropertyValue("opacity");
  }, []);

  const moved = { ...styleAt(at), transitionDuration: `${duration}ms` };
  return <View ref={view} style={[styles.eased, style, moved]} {...props} />;
}

const styles = StyleSheet.create({
  eased: {
    transitionProperty: "height, opacity, transform",
    transitionTimingFunction: "cubic-bezier(0.33, 1, 0.68, 1)",
  },
});
