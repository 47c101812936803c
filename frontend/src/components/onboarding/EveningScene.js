import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";

import { Defs, LinearGradient, Path, Rect, Stop, Svg } from "../ui/svg";
import { SHAPES, SKY } from "./evening";

const SKY_STOPS = [0, 0.4, 0.68, 0.88];

/** Fills its parent with the part of the picture's 600 by 600 that `viewBox` names. */
export function SceneLayer({ viewBox = "0 0 600 600", children }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMax slice">
        {children}
      </Svg>
    </View>
  );
}

function EveningScene({ viewBox }) {
  const skyId = useId();
  return (
    <SceneLayer viewBox={viewBox}>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          {SKY.map((color, index) => (
            <Stop key={color} offset={SKY_STOPS[index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={600} height={400} fill={`url(#${skyId})`} />
      {SHAPES.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </SceneLayer>
  );
}

export default memo(EveningScene);
