import Animated, { useAnimatedStyle } from "react-native-reanimated";

/** A view that `follows` a moving value. The worklet `styleAt(number)` says how it looks there. */
export default function MovingView({ follows, styleAt, style, ...props }) {
  const moved = useAnimatedStyle(() => styleAt(follows.get()));
  return <Animated.View style={[style, moved]} {...props} />;
}
