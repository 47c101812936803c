import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { G, Path } from "react-native-svg";

import { useColors } from "../../theme/themed";
import { SceneLayer } from "./EveningScene";

const PIN = "M0 0C-7 -12 -24 -24 -24 -42a24 24 0 0 1 48 0C24 -24 7 -12 0 0Z";
const TENT = "M0 -56L14 -32H5L0 -43L-5 -32H-14Z";

// Nearest first: over the tent, over the caravan, and on two far hills.
const PLACES = [
  "translate(284 388) scale(1.25)",
  "translate(148 408) scale(0.95)",
  "translate(470 366) scale(0.72)",
  "translate(206 318) scale(0.56)",
];

/** Pins that drop on the evening scene, one after another. */
export default function NearbyPins() {
  const colors = useColors();
  return PLACES.map((transform, index) => (
    <Animated.View
      key={transform}
      entering={FadeInUp.delay(index * 110)}
      style={StyleSheet.absoluteFill}
    >
      <SceneLayer>
        <G transform={transform}>
          <Path
            d={PIN}
            fill={colors.brand}
            stroke={colors.onBrand}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Path d={TENT} fill={colors.accent} />
        </G>
      </SceneLayer>
    </Animated.View>
  ));
}
