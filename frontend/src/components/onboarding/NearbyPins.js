import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { useColors } from "../../theme/themed";
import { glide, useMovingValue, useReducedMotion } from "../motion/movingValue";
import MovingView from "../motion/MovingView";
import { G, Path } from "../ui/svg";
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

const BETWEEN_DROPS_MS = 110;
const DROP_MS = 300;

function dropped(share) {
  "worklet";
  return { opacity: share, transform: [{ translateY: (share - 1) * 25 }] };
}

/** Pins that drop on the evening scene, one after another. */
export default function NearbyPins() {
  const between = useReducedMotion() ? 0 : BETWEEN_DROPS_MS;
  return PLACES.map((transform, index) => (
    <DroppingPin key={transform} transform={transform} delay={index * between} />
  ));
}

function DroppingPin({ transform, delay }) {
  const colors = useColors();
  const landed = useMovingValue(0);

  useEffect(() => {
    const timer = setTimeout(() => glide(landed, 1, DROP_MS), delay);
    return () => clearTimeout(timer);
  }, [landed, delay]);

  return (
    <MovingView follows={landed} styleAt={dropped} style={StyleSheet.absoluteFill}>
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
    </MovingView>
  );
}
