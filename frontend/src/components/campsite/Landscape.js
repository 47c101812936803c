import { drawLandscape } from "@campfern/common/landscape/drawLandscape";
import { memo, useId } from "react";

import { Defs, LinearGradient, Path, Rect, Stop, Svg } from "../ui/svg";

// It takes the site's few fields one by one, so that fresh data for the same site redraws nothing.
function Landscape({ thumbnail, ...site }) {
  const skyId = useId();
  const { frame, sky, shapes } = drawLandscape(site, { thumbnail });
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={[frame.x, frame.y, frame.width, frame.height].join(" ")}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="0.6" stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect {...frame} fill={`url(#${skyId})`} />
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
}

export default memo(Landscape);
