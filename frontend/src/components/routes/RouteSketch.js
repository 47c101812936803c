import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";
import { radius } from "../../theme/tokens";
import { sketchPixels } from "../../utils/routes/sketchPixels";
import { Circle, Polyline, Svg } from "../ui/svg";

const SIZE = 72;
const MARGIN = 13;

/** A route's shape, by which it is told from the others at a glance. */
export default function RouteSketch({ points }) {
  const colors = useColors();
  const pixels = sketchPixels(points, SIZE - 2 * MARGIN);
  const dot = ([cx, cy], r, fill) => (
    <Circle {...{ cx, cy, r, fill }} stroke={colors.primary} strokeWidth={2} />
  );
  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: colors.successSoft }]}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}`}>
        <Polyline
          points={pixels.join(" ")}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {dot(pixels[0], 3, colors.surface)}
        {dot(pixels.at(-1), 4.5, colors.accent)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.sm },
});
