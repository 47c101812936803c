import { useLocale } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import { useReducedMotion } from "../components/motion/movingValue";

/**
 * Keeps the `chosen` one of a line of options in view. Spread `strip` on their horizontal
 * ScrollView, and `option(value)` on each of them.
 */
export default function useChosenInView(chosen) {
  const ref = useRef(null);
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [middles, setMiddles] = useState({});
  const middle = middles[chosen];
  // Phones count from the left in any language. A browser counts from where the line starts.
  const fromRight = useLocale().direction === "rtl" && Platform.OS === "web";

  useEffect(() => {
    const hidden = contentWidth - width;
    if (!width || hidden <= 0 || middle === undefined) return;
    const x = Math.min(Math.max(middle - width / 2, 0), hidden);
    ref.current.scrollTo({ x: fromRight ? x - hidden : x, animated });
  }, [middle, width, contentWidth, fromRight, animated]);

  return {
    strip: {
      ref,
      onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
      onContentSizeChange: (total) => setContentWidth(total),
    },
    option: (value) => ({
      onLayout: ({ nativeEvent: { layout } }) =>
        setMiddles((known) => ({ ...known, [value]: layout.x + layout.width / 2 })),
    }),
  };
}
