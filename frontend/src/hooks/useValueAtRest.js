import { useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useDebouncedCallback } from "use-debounce";

const STILL_FOR_MS = 100;

/** Where a `shared` value last came to rest, for a prop that is too costly to change in every frame. */
export default function useValueAtRest(shared) {
  const [resting, setResting] = useState();
  const settle = useDebouncedCallback(setResting, STILL_FOR_MS);
  useAnimatedReaction(
    () => shared?.get(),
    (value) => {
      if (value !== undefined) scheduleOnRN(settle, value);
    },
  );
  return shared ? resting : undefined;
}
