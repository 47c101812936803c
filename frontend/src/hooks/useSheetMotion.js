import { useEffect } from "react";
import { usePanGesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export const SLIDE_MS = 200;
const CLOSING_PULL = 90;
const CLOSING_SPEED = 900;

/** A modal sheet's slide and its pull to close. Reanimated skips the slide under reduced motion. */
export default function useSheetMotion({ visible, wide, onClose }) {
  const shown = useSharedValue(0);
  const pulled = useSharedValue(0);

  useEffect(() => {
    if (visible) pulled.set(0);
    shown.set(
      withTiming(Number(visible), { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [visible, shown, pulled]);

  const pull = usePanGesture({
    enabled: !wide,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      pulled.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSING_PULL || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      // The owner may keep it open, to ask about unsaved text for one.
      pulled.set(withTiming(0));
    },
  });

  const travel = wide ? 16 : 320;
  const scrimStyle = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, shown.get() * 2),
    transform: [{ translateY: (1 - shown.get()) * travel + pulled.get() }],
  }));
  return { pull, scrimStyle, sheetStyle };
}
