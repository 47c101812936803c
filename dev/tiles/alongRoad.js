import { midpoint } from "../demo/world/plane.js";
import { pixelsBetween } from "./tile.js";

const REPEAT_PX = 280;
const SHIFTS_PX = [0, 20, -20, 40, -40, 60, -60];
const MOST_BOW_PX = 2.5;

/**
 * Where a name `width` long can be written along a line of `pixels`: `{ x, y, angle }` for straight
 * stretches at even steps, of those that `isWanted`. The steps run from the line's own start, so
 * every tile finds the same places.
 */
export function spotsAlong(pixels, width, isWanted) {
  const distances = [0];
  for (let i = 1; i < pixels.length; i++) {
    distances.push(distances[i - 1] + pixelsBetween(pixels[i - 1], pixels[i]));
  }
  const length = distances.at(-1);
  if (length <= width) return [];

  function pixelAt(distance) {
    const i = distances.findIndex((reached) => reached >= distance);
    const share = (distance - distances[i - 1]) / (distances[i] - distances[i - 1]);
    return midpoint(pixels[i - 1], pixels[i], share);
  }

  function spotAt(middle) {
    const start = middle - width / 2;
    if (start <= 0 || start + width >= length) return [];
    const [from, to] = [pixelAt(start), pixelAt(start + width)];
    const bow = (share) => pixelsBetween(pixelAt(start + share * width), midpoint(from, to, share));
    if ([0.25, 0.5, 0.75].some((share) => bow(share) > MOST_BOW_PX)) return [];
    const [x, y] = midpoint(midpoint(from, to), pixelAt(middle));
    return { x, y, angle: Math.atan((to[1] - from[1]) / (to[0] - from[0])) };
  }

  const count = Math.ceil(length / REPEAT_PX);
  return Array.from({ length: count }, (_, i) => ((i + 0.5) * length) / count)
    .filter((middle) => isWanted(pixelAt(middle)))
    .flatMap((middle) => SHIFTS_PX.flatMap((shift) => spotAt(middle + shift)).slice(0, 1));
}
