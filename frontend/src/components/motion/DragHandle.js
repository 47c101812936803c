import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TAP_SLACK } from "../../theme/tokens";

/**
 * A view that is dragged up and down. It sets the moving value that it `moves` to what the worklet
 * `valueAt(grabbedAt, down)` gives. `onRelease` gets the speed downwards, in pixels a second.
 */
export default function DragHandle({
  moves,
  valueAt,
  enabled = true,
  onGrab,
  onRelease,
  ...props
}) {
  const grabbedAt = useSharedValue(0);
  const drag = usePanGesture({
    enabled,
    activeOffsetY: [-TAP_SLACK, TAP_SLACK],
    onActivate: () => {
      grabbedAt.set(moves.get());
      if (onGrab) scheduleOnRN(onGrab);
    },
    onUpdate: ({ translationY }) => {
      moves.set(valueAt(grabbedAt.get(), translationY));
    },
    onDeactivate: ({ velocityY }) => {
      scheduleOnRN(onRelease, velocityY);
    },
    testID: props.testID,
  });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
