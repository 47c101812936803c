import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import { clamp, Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };

/** A flick counts for as far as it would carry in this time. */
const COAST_SECONDS = 0.2;

/**
 * Keeps the shared value `height` at `heights[stop]`, and lets a drag move it to another stop.
 * `raised` is true from when the sheet leaves its lowest stop until it is back there.
 */
export default function useSheetDrag({ height, heights, stop, onStopChange }) {
  const [lowest, highest] = [Math.min, Math.max].map((pick) => pick(...Object.values(heights)));
  const resting = heights[stop];
  const grabbedAt = useSharedValue(0);
  const [dragging, setDragging] = useState(false);
  const [raised, setRaised] = useState(false);
  if (!raised && (dragging || resting > lowest)) setRaised(true);

  useEffect(() => {
    if (dragging) return;
    height.set(
      withTiming(resting, GLIDE, (arrived) => {
        if (arrived && resting === lowest) scheduleOnRN(setRaised, false);
      }),
    );
  }, [height, resting, lowest, dragging]);

  // A browser ends a mouse drag with a click on whichever control it began on.
  useEffect(() => {
    if (!dragging || Platform.OS !== "web") return;
    const swallow = (event) => event.stopPropagation();
    window.addEventListener("click", swallow, true);
    return () => setTimeout(() => window.removeEventListener("click", swallow, true));
  }, [dragging]);

  function release(reach) {
    const miss = (name) => Math.abs(heights[name] - reach);
    onStopChange(
      Object.keys(heights).reduce((best, name) => (miss(name) < miss(best) ? name : best)),
    );
    setDragging(false);
  }

  const drag = usePanGesture({
    activeOffsetY: [-8, 8],
    onActivate: () => {
      grabbedAt.set(height.get());
      scheduleOnRN(setDragging, true);
    },
    onUpdate: ({ translationY }) => {
      height.set(clamp(grabbedAt.get() - translationY, lowest, highest));
    },
    onDeactivate: ({ velocityY }) => {
      scheduleOnRN(release, height.get() - velocityY * COAST_SECONDS);
    },
  });

  return { drag, raised };
}
