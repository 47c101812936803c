import { Easing, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** A moving value is a number with `get()` and `set(next)`, which a `MovingView` follows. */
export { useSharedValue as useMovingValue, useReducedMotion } from "react-native-reanimated";

/**
 * Eases `value` out to `to`, or jumps there under reduced motion. `onArrival` is not called if
 * something else moves it first.
 */
export function glide(value, to, duration, onArrival) {
  value.set(
    withTiming(to, { duration, easing: Easing.out(Easing.cubic) }, (arrived) => {
      if (arrived && onArrival) scheduleOnRN(onArrival);
    }),
  );
}
