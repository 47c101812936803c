import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { followPointer } from "./followPointer";

export default function DragHandle({
  moves,
  valueAt,
  enabled = true,
  onGrab,
  onRelease,
  style,
  ...props
}) {
  const release = useLatestCallback(onRelease);

  function follow({ nativeEvent: press, currentTarget }) {
    // React also passes up the presses in a sheet that opens from here.
    if (!enabled || !currentTarget.contains(press.target)) return;
    const grabbedAt = moves.get();
    followPointer(press, {
      onGrab,
      onDrag: (down) => moves.set(valueAt(grabbedAt, down)),
      onRelease: release,
    });
  }

  return <View onPointerDown={follow} style={[enabled && styles.handle, style]} {...props} />;
}

const styles = StyleSheet.create({
  handle: { touchAction: "none", userSelect: "none" },
});
